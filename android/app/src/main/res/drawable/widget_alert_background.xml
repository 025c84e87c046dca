<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="@color/danger_tint" />
    <corners android:radius="8dp" />
</shape>
