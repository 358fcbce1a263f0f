<!-- The status bar uses only the shape. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="96"
  android:viewportHeight="96">
  <path
    android:pathData="M74,26.1 A34,34 0 1 0 74,69.9"
    android:strokeColor="#FFFFFF"
    android:strokeLineCap="round"
    android:strokeWidth="13" />
  <path
    android:fillColor="#FFFFFF"
    android:pathData="M37,48 a11,11 0 1 0 22,0 a11,11 0 1 0 -22,0 Z" />
  <path
    android:fillColor="#FFFFFF"
    android:pathData="M74.5,48 a7.5,7.5 0 1 0 15,0 a7.5,7.5 0 1 0 -15,0 Z" />
</vector>
