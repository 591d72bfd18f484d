<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Pingtone</string>
    <string name="session_channel_name">Current session</string>
    <string name="session_channel_description">Latency, loss and controls while you ping a host</string>
</resources>
