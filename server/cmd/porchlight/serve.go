package main

import (
	"context"
	"fmt"
	"net"

	"github.com/jonboulle/clockwork"
	"github.com/spf13/cobra"

	"porchlight.app/server/internal/app"
	"porchlight.app/server/internal/config"
	"porchlight.app/server/internal/mail"
	"porchlight.app/server/internal/notification"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Run the API and its background jobs",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return runServer(command.Context()) },
	}
}

func runServer(ctx context.Context) error {
	settings, err := config.Load()
	if err != nil {
		return err
	}
	mailSender, err := mail.NewSMTPSender(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return err
	}
	logger := installLogger(settings.LogLevel)
	server, err := app.New(ctx, settings, app.Dependencies{
		Clock:      clockwork.NewRealClock(),
		Logger:     logger,
		MailSender: mailSender,
		PushSender: notification.NewWebhookSender(settings.PushWebhookURL, settings.PushWebhookSecret),
	})
	if err != nil {
		return err
	}
	defer server.Close()

	listener, err := net.Listen("tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("LISTEN_ADDRESS: %w", err)
	}
	logger.Info("listening", "address", listener.Addr().String())
	return server.Serve(ctx, listener)
}
