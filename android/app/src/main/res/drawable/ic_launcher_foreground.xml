<!-- assets/mark.svg, inside the adaptive icon's 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group
    android:scaleX="0.68"
    android:scaleY="0.68"
    android:translateX="20.3"
    android:translateY="22.7">
    <path
      android:fillColor="#FFFFFF"
      android:pathData="M15,30 a7,7 0 1,0 14,0 a7,7 0 1,0 -14,0 Z M36,30 Q56,10 84,30 Q56,50 36,30 Z M32,64 a6,6 0 1,0 12,0 a6,6 0 1,0 -12,0 Z" />
    <path
      android:fillAlpha="0.6"
      android:fillColor="#FFFFFF"
      android:pathData="M51,64 Q65,48 84,64 Q65,80 51,64 Z" />
  </group>
</vector>
