<resources>
    <string name="app_name">Guard Attendance</string>
</resources>
