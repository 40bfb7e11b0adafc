<resources>
    <string name="app_name">Rankline</string>
    <string name="alert_channel_name">Alerts</string>
    <string name="alert_channel_description">Traffic drops and spikes, new number ones, and summaries</string>
    <string name="widget_small_name">Search traffic</string>
    <string name="widget_medium_name">Search traffic with chart</string>
    <string name="widget_description">Clicks and impressions for the last 7 days</string>
</resources>
