<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#111111</color>
    <color name="window_background">#f4f4f4</color>
    <color name="logo_background">#000000</color>
    <color name="logo_dot">#10b981</color>
    <color name="logo_arcs">#f2f2f2</color>
</resources>
