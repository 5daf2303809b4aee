<resources>
  <string name="app_name">Handrail</string>
</resources>