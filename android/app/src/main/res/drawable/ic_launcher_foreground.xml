<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from src/assets/icon.svg by "npm run generate:icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:translateX="0"
        android:translateY="0">
        <path
            android:fillColor="#00000000"
            android:pathData="M54,37.5 A20,20 0 0 1 54,77.5 A20,20 0 0 1 54,37.5"
            android:strokeColor="#2B4480"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="6" />
        <path
            android:fillColor="#00000000"
            android:pathData="M54,37.5 A20,20 0 1 1 35.21,50.66"
            android:strokeColor="#60A5FA"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="6" />
        <path
            android:fillColor="#F59E0B"
            android:pathData="M54,57.5 L54,46.5 A11,11 0 0 1 63.53,63 Z"
            android:strokeColor="#F59E0B"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3" />
        <path
            android:fillColor="#00000000"
            android:pathData="M49,29.5 L59,29.5"
            android:strokeColor="#F9FAFB"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4.5" />
    </group>
</vector>
