<resources>
    <string name="app_name">เกวียน สหกรณ์</string>
</resources>
