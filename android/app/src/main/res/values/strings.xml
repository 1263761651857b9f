<resources>
    <string name="app_name">Sunisle</string>
</resources>
