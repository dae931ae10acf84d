<?xml version="1.0" encoding="utf-8"?>
<!-- The key of mark.svg, heavier and without its percent sign, to stay legible in the status bar. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="60"
  android:viewportHeight="60">
  <group android:pivotX="50" android:pivotY="50" android:rotation="-45" android:translateX="-22" android:translateY="-20">
    <path
      android:pathData="M50,50 a14,14 0 1,1 28,0 a14,14 0 1,1 -28,0 H22 M24.5,50 v8 M33,50 v6"
      android:strokeColor="#FFFFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="5.5" />
  </group>
</vector>
