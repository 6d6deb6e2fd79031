<resources>
    <string name="app_name">Top Up</string>
</resources>
