<resources>
    <color name="page_background">#0A0A0B</color>
</resources>
