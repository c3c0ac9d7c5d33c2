<resources>
    <string name="app_name">Uručeno</string>
</resources>
