<!-- The bell of src/assets/logo.svg. Also the notification icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="68"
  android:viewportHeight="68">
  <group android:translateX="-14" android:translateY="-14">
    <path
      android:fillColor="#FFFFFF"
      android:pathData="M48 18a5 5 0 0 1 5 5v2.7C61.5 28 66 35 66 45c0 9 2 14 6.5 18.5 1.7 1.7 0.5 4.5 -1.9 4.5H25.4c-2.4 0 -3.6 -2.8 -1.9 -4.5C28 59 30 54 30 45c0 -10 4.5 -17 13 -19.3V23a5 5 0 0 1 5 -5ZM40 72h16a8 8 0 0 1 -16 0Z" />
    <path
      android:pathData="M19 42c0.5 -7.5 3.5 -14 9 -18.5M77 42c-0.5 -7.5 -3.5 -14 -9 -18.5"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeWidth="4.5" />
  </group>
</vector>
