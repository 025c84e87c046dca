//go:build system

// Package systemtest runs the production binary against disposable PostgreSQL and Redis instances,
// a push gateway and an SMTP server, all on loopback, and injects faults into them.
package systemtest

import (
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
)

var binaryPath string

func TestMain(m *testing.M) {
	outputDirectory, err := os.MkdirTemp("", "porchlight-binary-")
	if err != nil {
		log.Panic(err)
	}
	defer os.RemoveAll(outputDirectory)

	binaryPath = filepath.Join(outputDirectory, "porchlight")
	build := exec.Command("go", "build", "-o", binaryPath, "../cmd/porchlight")
	build.Env = append(os.Environ(), "CGO_ENABLED=0")
	if output, err := build.CombinedOutput(); err != nil {
		log.Panicf("build cmd/porchlight: %v\n%s", err, output)
	}
	m.Run()
}
