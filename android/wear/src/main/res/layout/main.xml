<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@android:color/black"
    android:focusable="true"
    android:focusableInTouchMode="true">

    <!-- The focused view receives the crown's rotation. -->
    <requestFocus />

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="vertical"
        android:paddingHorizontal="16dp"
        android:paddingVertical="40dp">

        <TextView
            android:id="@+id/delivery_status"
            style="@style/Message"
            android:accessibilityLiveRegion="polite" />

        <TextView
            android:id="@+id/check_in_prompt"
            style="@style/Message" />

        <Button
            android:id="@+id/confirm_button"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_marginBottom="8dp"
            android:backgroundTint="@color/primary"
            android:gravity="center"
            android:minHeight="52dp"
            android:text="@string/confirm_check_in"
            android:textAllCaps="false"
            android:textColor="@android:color/black"
            android:visibility="gone" />

        <FrameLayout
            android:id="@+id/sos_button"
            android:layout_width="match_parent"
            android:layout_height="60dp"
            android:focusable="true"
            android:visibility="gone">

            <ProgressBar
                android:id="@+id/sos_progress"
                style="?android:attr/progressBarStyleHorizontal"
                android:layout_width="match_parent"
                android:layout_height="match_parent"
                android:importantForAccessibility="no"
                android:max="1000"
                android:progressDrawable="@drawable/sos_progress" />

            <TextView
                android:layout_width="match_parent"
                android:layout_height="match_parent"
                android:gravity="center"
                android:text="@string/hold_for_sos"
                android:textColor="@android:color/white"
                android:textSize="16sp"
                android:textStyle="bold" />
        </FrameLayout>

        <LinearLayout
            android:id="@+id/rows"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:orientation="vertical" />
    </LinearLayout>
</ScrollView>
