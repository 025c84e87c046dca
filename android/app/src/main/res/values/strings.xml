<resources>
    <string name="app_name">Porchlight</string>
    <string name="tracking_channel">Background protection</string>
    <string name="tracking_title">Porchlight is on</string>
    <string name="tracking_text">Using your location for crash detection and the sharing you chose.</string>
    <string name="widget_name">Family</string>
    <string name="widget_description">See how your family is doing, and the Worry Score around you.</string>
    <string name="widget_signed_out">Open Porchlight and sign in to see your family.</string>
</resources>
