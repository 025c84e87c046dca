//go:build system

package systemtest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/testserver"
)

func TestSOSSurvivesSIGKILLAfterItsResponse(t *testing.T) {
	t.Parallel()
	cluster := startCluster(t)
	replica := cluster.startReplica()
	sender, contact := replica.newClient().CreateSOSFamily()
	sender.AddExternalContact("Aunt Ruth", "ruth@example.com")
	cluster.gateway.isStalled.Store(true)

	event := sender.RaiseSOS(nil)
	replica.kill()
	cluster.redis.kill()
	cluster.redis.start()
	cluster.gateway.isStalled.Store(false)
	replica.start()
	sender.RaiseSOS(testserver.JSON{"id": event.ID})

	cluster.gateway.waitForAlert(contact, event.ID)
	waitUntil(t, "the email has arrived", func() bool { return len(cluster.inbox.Messages()) > 0 })
	require.Equal(t, "Maya sent an SOS", cluster.inbox.Messages()[0].Subject)
	require.Len(t, contact.ListSOS(), 1)
}

func TestCrashCountdownSurvivesSIGKILL(t *testing.T) {
	t.Parallel()
	cluster := startCluster(t)
	replica := cluster.startReplica()
	sender, contact := replica.newClient().CreateSOSFamily()

	checkIn := sender.CreateCheckIn(testserver.JSON{"timeoutS": 3, "lat": 38.9, "lng": -77.03})
	replica.kill()
	replica.start()

	require.Equal(t, "Maya may have been in a crash", cluster.gateway.waitForAlert(contact, checkIn.ID).Title)
	events := contact.ListSOS()
	require.Len(t, events, 1)
	require.Equal(t, new(38.9), events[0].Lat)
}

func TestPushInFlightAtSIGKILLIsSentAgainWithinTwentySeconds(t *testing.T) {
	t.Parallel()
	cluster := startCluster(t)
	replica := cluster.startReplica()
	sender, contact := replica.newClient().CreateSOSFamily()
	cluster.gateway.isStalled.Store(true)
	event := sender.RaiseSOS(nil)
	waitUntil(t, "the gateway holds the request", func() bool { return cluster.gateway.stalledRequestCount.Load() > 0 })

	replica.kill()
	cluster.gateway.isStalled.Store(false)
	replica.start()
	restartTime := time.Now()

	// The bound follows from the 12 s lease and the 1 s poll, not from the machine's speed.
	require.WithinDuration(t, restartTime, cluster.gateway.waitForAlert(contact, event.ID).receivedAt, 20*time.Second)
}

func TestMissedCheckInAlertsWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	cluster := startCluster(t)
	sender, contact := cluster.startReplica().newClient().CreateSOSFamily()
	cluster.redis.kill()

	checkIn := sender.CreateCheckIn(testserver.JSON{"kind": "timer", "timeoutS": 1})

	require.Equal(t, "Maya missed a safety check-in", cluster.gateway.waitForAlert(contact, checkIn.ID).Title)
}

func TestDeadlineSurvivesAPostgreSQLCrash(t *testing.T) {
	t.Parallel()
	cluster := startCluster(t)
	sender, contact := cluster.startReplica().newClient().CreateSOSFamily()

	checkIn := sender.CreateCheckIn(testserver.JSON{"kind": "hike", "timeoutS": 3})
	cluster.postgres.kill()
	cluster.postgres.start()

	require.Equal(t, "Maya is overdue from a hike", cluster.gateway.waitForAlert(contact, checkIn.ID).Title)
}

func TestDeadlineFiresOnceAcrossTwoReplicas(t *testing.T) {
	t.Parallel()
	cluster := startCluster(t)
	sender, contact := cluster.startReplica().newClient().CreateSOSFamily()
	contact = cluster.startReplica().connectUser(contact)

	checkIn := sender.CreateCheckIn(testserver.JSON{"timeoutS": 1})
	cluster.gateway.waitForAlert(contact, checkIn.ID)
	contact.AcknowledgeSOS(checkIn.ID)
	sender.ConfirmCheckIn(checkIn.ID)
	waitUntil(t, "the contact is told of the end", func() bool { return len(cluster.gateway.listPushes(contact, "sos_ended")) > 0 })

	require.Len(t, cluster.gateway.listPushes(contact, "sos"), 1)
}
