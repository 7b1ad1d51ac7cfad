<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="colorAccent">@color/accent</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <item name="android:windowBackground">@color/launch_background</item>
    <item name="android:textViewStyle">@style/AppTextView</item>
    <item name="android:useBoundsForWidth" tools:targetApi="35">false</item>
  </style>

  <!-- Android 15 breaks lines by glyph bounds while React Native measures by advances, which can
       push the last word onto a line that is never drawn. -->
  <style name="AppTextView" parent="Widget.AppCompat.TextView">
    <item name="android:useBoundsForWidth" tools:targetApi="35">false</item>
  </style>

  <!-- From Android 12, the system draws the launcher icon on windowSplashScreenBackground. -->
  <style name="AppTheme.Launch">
    <item name="android:windowBackground">@drawable/launch_screen</item>
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/launch_background</item>
  </style>
</resources>
