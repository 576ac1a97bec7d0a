<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="200"
  android:viewportHeight="200">
  <group android:translateX="50" android:translateY="51">
    <path
      android:fillColor="#62C268"
      android:fillType="evenOdd"
      android:pathData="@string/logo_path" />
  </group>
</vector>
