<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/background" />
  <item android:width="96dp" android:height="96dp" android:gravity="center">
    <shape>
      <solid android:color="@color/primary" />
      <corners android:radius="24dp" />
    </shape>
  </item>
  <item
    android:width="68dp"
    android:height="68dp"
    android:drawable="@drawable/ic_bell"
    android:gravity="center" />
</layer-list>
