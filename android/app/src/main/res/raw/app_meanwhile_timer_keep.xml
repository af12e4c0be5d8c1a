<?xml version="1.0" encoding="utf-8"?>
<!--
  These resources are looked up by name, so the resource shrinker finds no reference to them.
  The file name is qualified because React Native's bundler generates raw/keep.xml.
-->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@raw/tone_*,@drawable/ic_notification" />
