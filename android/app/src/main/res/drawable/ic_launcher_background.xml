<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from src/assets/icon.svg by "npm run generate:icons". -->
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="#172554" />
</shape>
