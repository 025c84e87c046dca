package mail

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/url"
	"strconv"

	gomail "github.com/wneessen/go-mail"
)

// SMTPSender is the production Sender.
type SMTPSender struct {
	client *gomail.Client
	from   string
}

// NewSMTPSender accepts smtp://[user:password@]host[:port], which requires STARTTLS unless the
// host is loopback, and smtps:// for implicit TLS.
func NewSMTPSender(smtpURL, from string) (*SMTPSender, error) {
	address, err := url.Parse(smtpURL)
	if err != nil || (address.Scheme != "smtp" && address.Scheme != "smtps") {
		// The parser's error quotes the URL, password included.
		return nil, errors.New("SMTP_URL must have the form smtp[s]://user:password@host:port")
	}
	if err := gomail.NewMsg().From(from); err != nil {
		return nil, fmt.Errorf("MAIL_FROM: %w", err)
	}
	client, err := gomail.NewClient(address.Hostname(), buildClientOptions(address)...)
	if err != nil {
		return nil, fmt.Errorf("SMTP_URL: %w", err)
	}
	return &SMTPSender{client: client, from: from}, nil
}

func buildClientOptions(address *url.URL) []gomail.Option {
	options := []gomail.Option{gomail.WithPort(gomail.DefaultPortTLS)}
	authType := gomail.SMTPAuthAutoDiscover
	if address.Scheme == "smtps" {
		options = append(options, gomail.WithSSL(), gomail.WithPort(gomail.DefaultPortSSL))
	} else if address.Hostname() == "localhost" || net.ParseIP(address.Hostname()).IsLoopback() {
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		authType = gomail.SMTPAuthPlainNoEnc
	}
	if port, err := strconv.Atoi(address.Port()); err == nil {
		options = append(options, gomail.WithPort(port))
	}
	if password, ok := address.User.Password(); ok {
		options = append(options, gomail.WithSMTPAuth(authType), gomail.WithUsername(address.User.Username()), gomail.WithPassword(password))
	}
	return options
}

// Send opens a connection and delivers message.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	encoded := gomail.NewMsg()
	if err := errors.Join(encoded.From(s.from), encoded.To(message.To)); err != nil {
		return err
	}
	encoded.Subject(message.Subject)
	encoded.SetBodyString(gomail.TypeTextPlain, message.Body)
	return s.client.DialAndSendWithContext(ctx, encoded)
}
