package testserver

import (
	"context"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/dev/fake"
	"porchlight.app/server/internal/mail"
)

// StartSMTPServer listens on a loopback port until the test ends and records each email in inbox.
func StartSMTPServer(t testing.TB) (address string, inbox *fake.MailSender) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	inbox = &fake.MailSender{}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{inbox: inbox}, nil
	}))
	go func() { _ = server.Serve(listener) }() // Returns when the server is closed.
	t.Cleanup(func() { server.Close() })
	return listener.Addr().String(), inbox
}

type smtpSession struct {
	inbox     *fake.MailSender
	recipient string
}

func (*smtpSession) Reset()                               {}
func (*smtpSession) Logout() error                        { return nil }
func (*smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(content io.Reader) error {
	message, err := netmail.ReadMessage(content)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	return s.inbox.Send(context.Background(), mail.Message{To: s.recipient, Subject: subject, Body: string(body)})
}
