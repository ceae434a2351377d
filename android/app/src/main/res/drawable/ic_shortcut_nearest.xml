<!-- src/services/native/quickAction.ts refers to this drawable by name. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="@color/navy"
        android:pathData="M2,24a22,22 0,1 0,44 0a22,22 0,1 0,-44 0z" />
    <path
        android:fillColor="@color/amber"
        android:pathData="M13,23.5L33,15L24.5,35L22.5,25.5z" />
</vector>
