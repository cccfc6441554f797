<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="Theme.Potli" parent="Theme.AppCompat.Light.NoActionBar">
    <item name="colorAccent">@color/accent</item>
    <!-- Text fields draw their own border, and AppCompat's drawable can crash TextInput. -->
    <item name="editTextBackground">@android:color/transparent</item>
    <item name="android:editTextBackground">@android:color/transparent</item>
    <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:windowBackground">@color/background</item>
    <item name="android:windowLightStatusBar">true</item>
  </style>

  <!-- Android 12 and later ignore a windowBackground drawable and use windowSplashScreen*. -->
  <style name="Theme.Potli.Launch">
    <item name="android:windowBackground">@drawable/launch_screen</item>
    <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/launch_mark</item>
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/background</item>
  </style>
</resources>
