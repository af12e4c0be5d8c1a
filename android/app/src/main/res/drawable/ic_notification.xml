<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from src/assets/icon.svg by "npm run generate:icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="58"
    android:viewportHeight="58">
    <group
        android:translateX="-25"
        android:translateY="-25">
        <path
            android:fillColor="#00000000"
            android:pathData="M54,37.5 A20,20 0 1 1 35.21,50.66"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="6" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M54,57.5 L54,46.5 A11,11 0 0 1 63.53,63 Z"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3" />
        <path
            android:fillColor="#00000000"
            android:pathData="M49,29.5 L59,29.5"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4.5" />
    </group>
</vector>
