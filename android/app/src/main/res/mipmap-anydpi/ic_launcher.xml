<!-- Android 7 has no adaptive icons. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item>
    <shape>
      <size android:width="48dp" android:height="48dp" />
      <solid android:color="@color/primary" />
      <corners android:radius="12dp" />
    </shape>
  </item>
  <item>
    <inset android:drawable="@drawable/ic_bell" android:inset="7dp" />
  </item>
</layer-list>
