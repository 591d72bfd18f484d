<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Colors the text cursor, the selection and its handles. -->
        <item name="colorAccent">@color/accent</item>
        <!-- Text fields draw their own background, without an underline. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:windowBackground">@color/window_background</item>
    </style>

    <style name="BootTheme" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/logo_background</item>
        <item name="bootSplashLogo">@drawable/logo</item>
        <item name="darkContentBarsStyle">false</item>
        <item name="postBootSplashTheme">@style/AppTheme</item>
    </style>
</resources>
