<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:layout_marginTop="6dp"
    android:background="@drawable/row_background"
    android:orientation="vertical"
    android:paddingHorizontal="14dp"
    android:paddingVertical="8dp"
    android:screenReaderFocusable="true">

    <TextView
        android:id="@+id/title"
        style="@style/Line"
        android:textStyle="bold" />

    <TextView
        android:id="@+id/status"
        style="@style/Line" />

    <TextView
        android:id="@+id/age"
        style="@style/Line"
        android:textColor="@color/muted"
        android:textSize="12sp" />
</LinearLayout>
