<!-- The lantern of src/components/Logo.tsx, inside an adaptive icon's safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="136"
    android:viewportHeight="136">
    <group
        android:translateX="20"
        android:translateY="20">
        <path
            android:fillAlpha="0.14"
            android:fillColor="@color/amber"
            android:pathData="M14,51a34,34 0 1,0 68,0a34,34 0 1,0 -68,0z" />
        <path
            android:pathData="M43.5,20a4.5,4.5 0 1,0 9,0a4.5,4.5 0 1,0 -9,0z"
            android:strokeWidth="3"
            android:strokeColor="@color/amber" />
        <path
            android:fillColor="@color/amber"
            android:fillType="evenOdd"
            android:pathData="M43,25h10l14,12H29z M32,40h32l-6,31H38z M48,46c4,5 6,8.5 6,12a6,6 0 0,1 -12,0c0,-3.5 2,-7 6,-12z M38,74h20a2,2 0 0,1 0,4H38a2,2 0 0,1 0,-4z" />
    </group>
</vector>
