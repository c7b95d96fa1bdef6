<resources>
  <string name="app_name">Dotleaf</string>
  <string name="expo_splash_screen_resize_mode" translatable="false">contain</string>
  <string name="ExpoLocalization_supportsRTL" translatable="false">true</string>
</resources>
