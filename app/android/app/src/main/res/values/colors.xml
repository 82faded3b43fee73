<resources>
    <color name="page">#FFFFFF</color>
    <color name="primary">#0000FF</color>
</resources>
