<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Meanwhile</string>
    <string name="alert_group_name">Timer alerts</string>
    <string name="alert_channel_name_vibration_on">%1$s, with vibration</string>
    <string name="alert_channel_name_vibration_off">%1$s, no vibration</string>
    <string name="alert_channel_description">When a timer with this tone runs out</string>
    <string name="notice_channel_name">Auto-starts and reminders</string>
    <string name="notice_channel_description">When a timer starts by itself, or Meanwhile needs you to open it</string>
</resources>
