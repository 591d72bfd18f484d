<?xml version="1.0" encoding="utf-8"?>
<!-- src/assets/logo.svg in white; the system tints it. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#ffffff"
        android:pathData="M3 12a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0 -5 0z" />
    <path
        android:pathData="M12 7.5a7 7 0 0 1 0 9M17 3.5a13 13 0 0 1 0 17"
        android:strokeColor="#ffffff"
        android:strokeLineCap="round"
        android:strokeWidth="2.2" />
</vector>
