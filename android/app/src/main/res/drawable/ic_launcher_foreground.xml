<!-- The door of AppLogo.tsx, inside the 66 dp safe zone. The knob is a hole, so the monochrome icon keeps it. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.125"
        android:scaleY="1.125"
        android:translateX="18"
        android:translateY="18">
        <path
            android:fillColor="@color/amber"
            android:fillType="evenOdd"
            android:pathData="M18.5,49V28.5a13.5,13.5 0,0 1,27 0V49zM36.2,36a2.4,2.4 0,1 0,4.8 0a2.4,2.4 0,1 0,-4.8 0z" />
    </group>
</vector>
