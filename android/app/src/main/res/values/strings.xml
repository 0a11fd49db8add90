<resources>
    <string name="app_name">Tabaway</string>
</resources>
