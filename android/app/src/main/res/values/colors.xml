<resources>
    <color name="accent">#0063F8</color>
    <color name="page_background">#F4F4F5</color>
</resources>
