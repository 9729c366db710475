<!-- The logo as an Android vector drawable. The status bar uses only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
  <path
      android:pathData="M12,3 a9,9 0 0,0 0,18 a9,9 0 0,0 0,-18 z"
      android:strokeColor="#FFFFFFFF"
      android:strokeWidth="2" />
  <path
      android:fillColor="#FFFFFFFF"
      android:pathData="M12,6 a6,6 0 0,0 0,12 a6,6 0 0,0 0,-12 z" />
</vector>
