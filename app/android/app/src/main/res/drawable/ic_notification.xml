<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="44"
    android:viewportHeight="44">
    <group android:translateX="-10" android:translateY="-11">
        <path
            android:fillColor="@android:color/white"
            android:pathData="M17.5,31a14.5,14.5 0,0 1,29 0zM14.5,35h35a2.5,2.5 0,0 1,0 5h-35a2.5,2.5 0,0 1,0 -5zM22.5,44h19a2.5,2.5 0,0 1,0 5h-19a2.5,2.5 0,0 1,0 -5z" />
    </group>
</vector>
