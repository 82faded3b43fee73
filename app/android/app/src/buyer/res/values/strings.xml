<resources>
    <string name="app_name">Kwian</string>
</resources>
