// Command devserver runs the production wiring with fakes, demo data and the /dev endpoints that
// the browser preview and the e2e tests use. Those endpoints need no sign-in, so it listens on the
// loopback interface only.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"os/signal"
	"syscall"

	"porchlight.app/server/dev/devdatabase"
)

type options struct {
	port             int
	isDisposable     bool
	hasDemoFamily    bool
	previewDirectory string

	databaseURL     string
	redisURL        string // Empty selects miniredis.
	uploadDirectory string
}

func main() {
	var flags options
	flag.IntVar(&flags.port, "port", 8080, "TCP port; 0 selects a free one")
	flag.BoolVar(&flags.isDisposable, "disposable", false, "use temporary storage, and exit when standard input closes")
	flag.BoolVar(&flags.hasDemoFamily, "demo-family", true, "seed and move the demo family")
	flag.StringVar(&flags.previewDirectory, "preview-directory", "", "a build of the preview to serve at /dev/preview")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, flags)
	stop()
	if err != nil && !errors.Is(err, context.Canceled) {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, settings options) (err error) {
	if settings.databaseURL, err = devdatabase.Prepare(ctx); err != nil {
		return err
	}
	if settings.isDisposable {
		return runDisposableServer(ctx, settings)
	}
	settings.redisURL, settings.uploadDirectory = os.Getenv("REDIS_URL"), "uploads"
	return runServer(ctx, settings)
}

func runDisposableServer(ctx context.Context, settings options) (err error) {
	// Standard input also closes when the parent process is killed, which sends no signal here.
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	go func() {
		_, _ = io.Copy(io.Discard, os.Stdin)
		cancel()
	}()

	if settings.uploadDirectory, err = os.MkdirTemp("", "porchlight-uploads-"); err != nil {
		return err
	}
	defer os.RemoveAll(settings.uploadDirectory)
	schema, err := devdatabase.CreateSchema(ctx, settings.databaseURL)
	if err != nil {
		return err
	}
	settings.databaseURL = schema.URL
	return errors.Join(runServer(ctx, settings), schema.Drop(ctx))
}
