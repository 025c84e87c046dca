<!-- The lantern of src/components/Logo.tsx, at its size in LaunchView. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:translateX="96"
        android:translateY="96">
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
