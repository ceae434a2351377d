<resources>
    <string name="app_name">Alcove</string>
</resources>
