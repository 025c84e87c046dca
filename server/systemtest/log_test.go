//go:build system

package systemtest

import (
	"encoding/json"
	"fmt"
	"regexp"
	"strings"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/testserver"
)

func TestLogIsJSONWithoutSecretsEvenDuringOutages(t *testing.T) {
	t.Parallel()
	cluster := startCluster(t)
	cluster.environment = append(cluster.environment, "LOG_LEVEL=debug")
	replica := cluster.startReplica()
	sender, _ := replica.newClient().CreateSOSFamily()
	sender.AddExternalContact("Aunt Ruth", "ruth@example.com")
	sender.Post("/auth/code/request", testserver.JSON{"email": sender.Email}).RequireSuccess()
	code := cluster.waitForMailText(`\b(\d{6})\b`)
	sender.RaiseSOS(testserver.JSON{"lat": 38.912345, "lng": -77.054321})
	liveToken := cluster.waitForMailText(`/live/(\w+)`)
	socket, threadID := sender.OpenSocket(), sender.GetThread("Dana").ID
	sendSecrets := func() {
		uploadPing(sender, geo.Point{Lat: 38.912345, Lng: -77.054321})
		sender.Get("/score?lat=38.912345&lng=-77.054321")
		sender.Get("/score?lat=38.912345&lng=-277.054321")
		sender.Get("/live/" + liveToken)
		sender.Post("/auth/login", testserver.JSON{"email": sender.Email, "password": testserver.Password})
		sender.Post("/auth/code/check", testserver.JSON{"email": sender.Email, "code": code})
		socket.SendFrame("message:send", testserver.JSON{"id": uuid.New(), "threadId": threadID, "kind": "text", "body": "The key is under the mat"})
	}

	sendSecrets()
	socket.WaitForFrame("message:send")
	cluster.postgres.kill()
	cluster.redis.kill()
	sendSecrets()
	socket.WaitForFrame("error")
	require.Zero(t, replica.stopWithSignal(syscall.SIGTERM))

	var messages []any
	for line := range strings.Lines(replica.readLog()) {
		var record map[string]any
		require.NoError(t, json.Unmarshal([]byte(line), &record), line)
		messages = append(messages, record["msg"])
		delete(record, "time") // Its digits could equal a secret.
		for _, secret := range []string{"38.912", "77.054", sender.Token, liveToken, testserver.Password, "under the mat"} {
			require.NotContains(t, fmt.Sprint(record), secret)
		}
		// Six digits also occur by chance within IDs.
		require.NotRegexp(t, `\b`+code+`\b`, fmt.Sprint(record))
	}
	require.Subset(t, messages, []any{"request failed", "frame failed", "redis client"})
}

// waitForMailText returns the first group of pattern in the first email that matches.
func (c *cluster) waitForMailText(pattern string) string {
	c.t.Helper()
	var groups []string
	waitUntil(c.t, "an email matches "+pattern, func() bool {
		groups = regexp.MustCompile(pattern).FindStringSubmatch(fmt.Sprint(c.inbox.Messages()))
		return groups != nil
	})
	return groups[1]
}
