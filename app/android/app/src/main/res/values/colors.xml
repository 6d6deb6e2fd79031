<resources>
    <color name="page">#1a1a1a</color>
    <color name="accent">#81b0ff</color>
</resources>
