<resources>
  <string name="app_name">نبرة</string>
</resources>
