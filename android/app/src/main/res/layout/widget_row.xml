<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/row"
    android:layout_width="match_parent"
    android:layout_height="0dp"
    android:layout_weight="1"
    android:gravity="center_vertical"
    android:orientation="horizontal"
    android:paddingHorizontal="8dp">

    <TextView
        android:id="@+id/title"
        style="@style/WidgetText"
        android:layout_width="0dp"
        android:layout_weight="2"
        android:textStyle="bold" />

    <TextView
        android:id="@+id/status"
        style="@style/WidgetText"
        android:layout_width="0dp"
        android:layout_marginHorizontal="8dp"
        android:layout_weight="3" />

    <TextView
        android:id="@+id/time"
        style="@style/WidgetText"
        android:layout_width="wrap_content"
        android:gravity="end"
        android:minWidth="56dp"
        android:textColor="@color/muted"
        android:textSize="12sp" />
</LinearLayout>
