<resources>
    <style name="SplashTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/brand_start</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/mark</item>
    </style>
</resources>
