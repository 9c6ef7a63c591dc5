<resources>
    <string name="app_name">SenseGrade</string>
</resources>
