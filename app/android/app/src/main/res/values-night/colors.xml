<resources>
    <color name="page">#0B1020</color>
    <color name="primary">#9C9CFF</color>
</resources>
