<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="50"
  android:viewportHeight="50">
  <group android:translateX="-7" android:translateY="-8">
    <path
      android:pathData="M12,36h7l24,-18h9M24,33v16M40,21v20"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="5" />
  </group>
</vector>
