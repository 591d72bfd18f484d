<resources>
    <string name="app_name">Pingtone</string>
</resources>
