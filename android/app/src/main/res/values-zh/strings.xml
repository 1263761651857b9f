<resources>
    <string name="app_name">晴嶼</string>
</resources>
