<resources>
    <style name="Line">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:textColor">@color/text</item>
        <item name="android:textSize">14sp</item>
    </style>

    <style name="Message" parent="Line">
        <item name="android:layout_marginBottom">8dp</item>
        <item name="android:gravity">center</item>
    </style>
</resources>
