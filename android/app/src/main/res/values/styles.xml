<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="colorAccent">@color/accent</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <!-- Shown until JavaScript draws. Android 12 and later show their own splash screen before it. -->
    <item name="android:windowBackground">@drawable/splash</item>
    <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/splash_emblem</item>
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/page</item>
  </style>
</resources>
