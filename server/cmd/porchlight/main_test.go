package main

import (
	"io"
	"strings"
	"testing"

	"porchlight.app/server/internal/testserver"
)

// runCommand runs porchlight on the server's database and returns its standard output.
func runCommand(t testing.TB, server *testserver.Server, arguments ...string) (string, error) {
	t.Setenv("DATABASE_URL", server.Config.DatabaseURL)
	var output strings.Builder
	command := newRootCommand()
	command.SetOut(&output)
	command.SetErr(io.Discard)
	command.SetArgs(arguments)
	err := command.ExecuteContext(t.Context())
	return output.String(), err
}
