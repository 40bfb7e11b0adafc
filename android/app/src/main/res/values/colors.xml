<resources>
    <color name="brand">#4f46e5</color>
    <color name="accent">#4f46e5</color>
    <color name="launch_background">#4f46e5</color>
    <color name="window_background">#f9fafb</color>
</resources>
