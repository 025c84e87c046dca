<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:id="@android:id/background">
        <shape>
            <solid android:color="@color/sos" />
            <corners android:radius="30dp" />
        </shape>
    </item>
    <item android:id="@android:id/progress">
        <clip>
            <shape>
                <solid android:color="@color/danger_tint" />
                <corners android:radius="30dp" />
            </shape>
        </clip>
    </item>
</layer-list>
