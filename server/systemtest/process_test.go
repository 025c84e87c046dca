//go:build system

package systemtest

import (
	"math/rand/v2"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"sync/atomic"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	// waitTimeout bounds a hang. It is far above any expected duration.
	waitTimeout        = 90 * time.Second
	pollInterval       = 20 * time.Millisecond
	maxPrintedLogBytes = 4000
)

// process is a child process that can be stopped and started again at the same address.
type process struct {
	t            testing.TB
	name         string
	buildCommand func() *exec.Cmd
	isReady      func() bool
	killSignal   syscall.Signal

	logFile *os.File
	command *exec.Cmd
	exited  chan struct{}
}

// startUntilCleanup starts p and kills it when the test ends. A failed test prints its output.
func (p *process) startUntilCleanup() {
	p.t.Helper()
	var err error
	p.logFile, err = os.Create(filepath.Join(p.t.TempDir(), "output.log"))
	require.NoError(p.t, err)
	p.t.Cleanup(func() {
		p.kill()
		if output := p.readLog(); p.t.Failed() {
			p.t.Logf("output of %s:\n%s", p.name, output[max(0, len(output)-maxPrintedLogBytes):])
		}
		p.logFile.Close()
	})
	p.start()
}

// start returns once the process is ready.
func (p *process) start() {
	p.t.Helper()
	command, exited := p.buildCommand(), make(chan struct{})
	command.Stdout, command.Stderr = p.logFile, p.logFile
	require.NoError(p.t, command.Start(), "start %s", p.name)
	p.command, p.exited = command, exited
	go func() {
		_ = command.Wait() // stopWithSignal reports the exit code.
		close(exited)
	}()
	waitUntil(p.t, p.name+" is ready", func() bool {
		require.True(p.t, p.isRunning(), "%s exited during startup", p.name)
		return p.isReady()
	})
}

// kill ends the process without letting it finish anything.
func (p *process) kill() {
	if p.isRunning() {
		p.stopWithSignal(p.killSignal)
	}
}

// stopWithSignal waits for the exit code, which is -1 if the process did not handle signal.
func (p *process) stopWithSignal(signal syscall.Signal) int {
	p.t.Helper()
	require.NoError(p.t, p.command.Process.Signal(signal))
	return p.waitForExit()
}

func (p *process) waitForExit() int {
	p.t.Helper()
	waitUntil(p.t, p.name+" has exited", func() bool { return !p.isRunning() })
	return p.command.ProcessState.ExitCode()
}

func (p *process) isRunning() bool {
	select {
	case <-p.exited:
		return false
	default:
		return p.command != nil
	}
}

// readLog returns the output of every run so far.
func (p *process) readLog() string {
	output, err := os.ReadFile(p.logFile.Name())
	require.NoError(p.t, err)
	return string(output)
}

var (
	// The random offset separates concurrent runs on one machine.
	firstPort      = 10_000 + rand.Int64N(20_000)
	triedPortCount atomic.Int64
)

// findFreePort never returns a port twice, and stays below the ephemeral range (32,768 and above).
// Otherwise another test or an outgoing connection could take the port while its process is down.
func findFreePort(t testing.TB) (port string) {
	t.Helper()
	waitUntil(t, "a port is free", func() bool {
		port = strconv.FormatInt(firstPort+triedPortCount.Add(1), 10)
		listener, err := net.Listen("tcp", "127.0.0.1:"+port)
		return err == nil && listener.Close() == nil
	})
	return port
}

func waitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "the condition %q is still false after %s", description, waitTimeout)
	}
}
