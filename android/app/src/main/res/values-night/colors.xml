<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#f2f2f2</color>
    <color name="window_background">#0d0d0d</color>
</resources>
