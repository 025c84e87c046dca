<resources>
    <string name="app_name">Porchlight</string>
    <string name="hold_for_sos">Hold for SOS</string>
    <string name="send_sos">Send SOS</string>
    <string name="confirm_sos">Send an SOS to your contacts?</string>
    <string name="confirm_check_in">I\'m OK</string>
    <string name="signed_out">Open Porchlight on your phone and sign in.</string>
    <string name="sending">Sending to your phone…</string>
    <string name="send_failed">Not sent. Try again, or use your phone.</string>
    <string name="phone_unreachable">Not sent yet: your phone is out of reach. It sends when they reconnect. If you are in danger, call emergency services.</string>
</resources>
