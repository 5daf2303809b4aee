<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="96"
  android:viewportHeight="96">
  <group android:translateX="16" android:translateY="15">
    <path
      android:pathData="M12,36h7l24,-18h9M24,33v16M40,21v20"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="5" />
  </group>
</vector>
