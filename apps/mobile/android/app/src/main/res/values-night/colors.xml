<resources>
    <color name="page">#1E1915</color>
    <color name="ink">#F3EADF</color>
    <color name="clay">#E6A07C</color>
    <bool name="page_is_light">false</bool>
</resources>
