<!-- The emblem at 96dp, as the app's first screen draws it, on the canvas that Android 12 expects. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="288dp"
  android:height="288dp"
  android:viewportWidth="288"
  android:viewportHeight="288">
  <group android:translateX="96" android:translateY="96">
    <path
      android:pathData="M74,26.1 A34,34 0 1 0 74,69.9"
      android:strokeColor="#5C7AEA"
      android:strokeLineCap="round"
      android:strokeWidth="13" />
    <path
      android:fillColor="#FFFFFF"
      android:pathData="M37,48 a11,11 0 1 0 22,0 a11,11 0 1 0 -22,0 Z" />
    <path
      android:fillColor="#3DDC97"
      android:pathData="M74.5,48 a7.5,7.5 0 1 0 15,0 a7.5,7.5 0 1 0 -15,0 Z" />
  </group>
</vector>
