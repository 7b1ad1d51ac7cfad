<resources>
  <string name="app_name">Nabra</string>
</resources>