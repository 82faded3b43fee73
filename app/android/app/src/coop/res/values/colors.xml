<resources>
    <color name="brand_start">#21357C</color>
    <color name="brand_end">#0B1020</color>
</resources>
