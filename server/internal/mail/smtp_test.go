package mail_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/mail"
	"porchlight.app/server/internal/testserver"
)

func TestSMTPSenderPreservesNonASCIIText(t *testing.T) {
	address, inbox := testserver.StartSMTPServer(t)
	sender, err := mail.NewSMTPSender("smtp://"+address, "hello@example.com")
	require.NoError(t, err)
	expected := mail.Message{To: "ruth@example.com", Subject: "José needs help", Body: "Near Städtle, Vaduz.\r\n"}

	require.NoError(t, sender.Send(t.Context(), expected))

	require.Equal(t, []mail.Message{expected}, inbox.Messages())
}

func TestInvalidSMTPURLIsReportedWithoutItsPassword(t *testing.T) {
	_, err := mail.NewSMTPSender("smtp://mailer:secret@localhost:port", "hello@example.com")

	require.EqualError(t, err, "SMTP_URL must have the form smtp[s]://user:password@host:port")
}
