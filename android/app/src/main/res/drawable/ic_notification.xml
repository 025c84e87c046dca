<!-- The lantern of src/components/Logo.tsx, as a silhouette. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group
        android:translateX="-12"
        android:translateY="-12">
        <path
            android:pathData="M43.5,20a4.5,4.5 0 1,0 9,0a4.5,4.5 0 1,0 -9,0z"
            android:strokeWidth="3"
            android:strokeColor="@android:color/white" />
        <path
            android:fillColor="@android:color/white"
            android:fillType="evenOdd"
            android:pathData="M43,25h10l14,12H29z M32,40h32l-6,31H38z M48,46c4,5 6,8.5 6,12a6,6 0 0,1 -12,0c0,-3.5 2,-7 6,-12z M38,74h20a2,2 0 0,1 0,4H38a2,2 0 0,1 0,-4z" />
    </group>
</vector>
