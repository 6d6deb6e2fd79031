<resources>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/page</item>
    </style>

</resources>
