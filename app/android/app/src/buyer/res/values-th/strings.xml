<resources>
    <string name="app_name">เกวียน</string>
</resources>
