<resources>
    <color name="accent">#a5b4fc</color>
    <color name="launch_background">#1e1b4b</color>
    <color name="window_background">#0b0f19</color>
</resources>
