<!-- assets/mark.svg, 120 dp wide in the splash screen's 288 dp icon area. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="288dp"
  android:height="288dp"
  android:viewportWidth="288"
  android:viewportHeight="288">
  <group
    android:scaleX="1.25"
    android:scaleY="1.25"
    android:translateX="84"
    android:translateY="84">
    <path
      android:fillColor="@color/primary"
      android:pathData="M15,30 a7,7 0 1,0 14,0 a7,7 0 1,0 -14,0 Z M36,30 Q56,10 84,30 Q56,50 36,30 Z M32,64 a6,6 0 1,0 12,0 a6,6 0 1,0 -12,0 Z" />
    <path
      android:fillAlpha="0.6"
      android:fillColor="@color/primary"
      android:pathData="M51,64 Q65,48 84,64 Q65,80 51,64 Z" />
  </group>
</vector>
