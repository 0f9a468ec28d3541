<resources>
  <string name="app_name" translatable="false">Tocsin</string>
</resources>
