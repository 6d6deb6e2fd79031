<resources>
    <color name="page">#1a1a1a</color>
    <color name="accent">#81b0ff</color>
    <!-- The accent, thin enough for white text to be read on it. -->
    <color name="selection">#6681b0ff</color>
</resources>
