<!-- For Android 7, which has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path
        android:fillColor="@color/navy"
        android:pathData="M17,0H47a17,17 0,0 1,17 17V47a17,17 0,0 1,-17 17H17a17,17 0,0 1,-17 -17V17a17,17 0,0 1,17 -17z" />
    <path
        android:fillColor="@color/amber"
        android:fillType="evenOdd"
        android:pathData="M18.5,49V28.5a13.5,13.5 0,0 1,27 0V49zM36.2,36a2.4,2.4 0,1 0,4.8 0a2.4,2.4 0,1 0,-4.8 0z" />
</vector>
