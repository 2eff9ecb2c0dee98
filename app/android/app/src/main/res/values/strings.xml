<resources>
    <string name="app_name">Rotalight</string>
</resources>
