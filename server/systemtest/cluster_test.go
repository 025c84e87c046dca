//go:build system

package systemtest

import (
	"crypto/rand"
	"net/http"
	"os/exec"
	"slices"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/dev/fake"
	"porchlight.app/server/internal/testserver"
)

// Clusters share jwtSecret, so that a token stays valid in a restored backup.
var jwtSecret = rand.Text() + rand.Text()

// cluster is one deployment. Everything in it stops when the test ends.
type cluster struct {
	postgres *storageServer
	redis    *storageServer
	gateway  *pushGateway
	inbox    *fake.MailSender
	// environment is the binary's whole environment, so no feed URL of the developer's reaches it.
	// Append to it before starting a replica.
	environment     []string
	uploadDirectory string

	t                testing.TB
	workingDirectory string
}

// replica is a `porchlight serve` process.
type replica struct {
	process
	url        string
	metricsURL string
}

// startCluster returns a migrated deployment without replicas.
func startCluster(t testing.TB) *cluster {
	t.Helper()
	c := startEmptyCluster(t)
	c.runCommand("migrate")
	return c
}

func startEmptyCluster(t testing.TB) *cluster {
	t.Helper()
	smtpAddress, inbox := testserver.StartSMTPServer(t)
	c := &cluster{
		postgres:         startPostgres(t),
		redis:            startRedis(t),
		gateway:          startPushGateway(t),
		inbox:            inbox,
		t:                t,
		uploadDirectory:  t.TempDir(),
		workingDirectory: t.TempDir(),
	}
	c.environment = []string{
		"DATABASE_URL=" + c.postgres.url,
		"REDIS_URL=" + c.redis.url,
		"JWT_SECRET=" + jwtSecret,
		"PUBLIC_URL=https://porchlight.test",
		"SMTP_URL=smtp://" + smtpAddress,
		"MAIL_FROM=alerts@porchlight.test",
		"PUSH_WEBHOOK_URL=" + c.gateway.url,
		"PUSH_WEBHOOK_SECRET=" + rand.Text(),
		"UPLOAD_DIRECTORY=" + c.uploadDirectory,
	}
	return c
}

// runCommand runs the binary to completion and returns its output.
func (c *cluster) runCommand(arguments ...string) string {
	c.t.Helper()
	output, err := c.buildCommand(arguments...).CombinedOutput()
	require.NoError(c.t, err, "porchlight %v: %s", arguments, output)
	return string(output)
}

func (c *cluster) buildCommand(arguments ...string) *exec.Cmd {
	command := exec.Command(binaryPath, arguments...)
	command.Dir, command.Env = c.workingDirectory, slices.Clone(c.environment)
	return command
}

// startReplica adds a replica and returns once it is healthy.
func (c *cluster) startReplica() *replica {
	c.t.Helper()
	address, metricsAddress := "127.0.0.1:"+findFreePort(c.t), "127.0.0.1:"+findFreePort(c.t)
	r := &replica{url: "http://" + address, metricsURL: "http://" + metricsAddress + "/metrics"}
	r.process = process{
		t:          c.t,
		name:       "replica " + address,
		killSignal: syscall.SIGKILL,
		buildCommand: func() *exec.Cmd {
			command := c.buildCommand("serve")
			command.Env = append(command.Env, "LISTEN_ADDRESS="+address, "METRICS_ADDRESS="+metricsAddress)
			return command
		},
		isReady: r.isHealthy,
	}
	r.startUntilCleanup()
	return r
}

func (r *replica) isHealthy() bool {
	response, err := http.Get(r.url + "/healthz")
	if err != nil {
		return false
	}
	defer response.Body.Close()
	return response.StatusCode == http.StatusOK
}

// newClient returns an anonymous client.
func (r *replica) newClient() *testserver.Client {
	return testserver.NewClient(r.t, r.url)
}

// connectUser returns a copy of user that calls this replica.
func (r *replica) connectUser(user *testserver.User) *testserver.User {
	connected := *user
	connected.BaseURL = r.url
	return &connected
}
