<resources>
    <string name="app_name">Rankline</string>
</resources>
