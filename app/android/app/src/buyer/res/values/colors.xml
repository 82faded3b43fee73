<resources>
    <color name="brand_start">#2B4BFF</color>
    <color name="brand_end">#6B2FFF</color>
</resources>
