<?xml version="1.0" encoding="utf-8"?>
<!-- src/assets/logo.svg, inside the safe zone of the adaptive icon and the splash screen. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="2.25"
        android:scaleY="2.25"
        android:translateX="27"
        android:translateY="27">
        <path
            android:fillColor="@color/logo_dot"
            android:pathData="M3 12a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0 -5 0z" />
        <path
            android:pathData="M12 7.5a7 7 0 0 1 0 9M17 3.5a13 13 0 0 1 0 17"
            android:strokeColor="@color/logo_arcs"
            android:strokeLineCap="round"
            android:strokeWidth="2.2" />
    </group>
</vector>
