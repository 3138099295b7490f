<resources>
    <string name="app_name">Yearpost</string>
</resources>
