<resources>
    <string name="app_name">Kwian Co-op</string>
</resources>
