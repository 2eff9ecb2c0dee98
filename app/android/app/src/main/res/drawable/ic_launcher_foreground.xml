<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="22" android:translateY="22">
        <path
            android:fillColor="@color/rotalight_sun"
            android:pathData="M17.5,31a14.5,14.5 0,0 1,29 0z" />
        <path
            android:fillColor="@android:color/white"
            android:pathData="M14.5,35h35a2.5,2.5 0,0 1,0 5h-35a2.5,2.5 0,0 1,0 -5z" />
        <path
            android:fillColor="@color/rotalight_light"
            android:pathData="M22.5,44h19a2.5,2.5 0,0 1,0 5h-19a2.5,2.5 0,0 1,0 -5z" />
    </group>
</vector>
