<resources>
    <string name="app_name">Cordon</string>
</resources>
