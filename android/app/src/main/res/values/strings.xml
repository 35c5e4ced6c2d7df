<resources>
    <string name="app_name">Rehearsa</string>
</resources>
