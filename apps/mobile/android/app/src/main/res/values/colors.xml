<resources>
    <color name="page">#F6EEE2</color>
    <color name="ink">#33281F</color>
    <color name="clay">#9A4728</color>
    <bool name="page_is_light">true</bool>
</resources>
