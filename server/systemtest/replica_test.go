//go:build system

package systemtest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/testserver"
)

// splitFamily has a sender on the first replica and their SOS contact on the second.
type splitFamily struct {
	*cluster
	firstReplica, secondReplica *replica
	sender, contact             *testserver.User
}

func startSplitFamily(cluster *cluster) splitFamily {
	firstReplica, secondReplica := cluster.startReplica(), cluster.startReplica()
	sender, contact := firstReplica.newClient().CreateSOSFamily()
	return splitFamily{cluster, firstReplica, secondReplica, sender, secondReplica.connectUser(contact)}
}

func (f splitFamily) shareLocation() {
	f.runCommand("plan", "set", f.contact.Email, "family_core")
	f.sender.ShareWith(f.contact)
}

func uploadPing(user *testserver.User, point geo.Point) testserver.Response {
	return user.Post("/pings", testserver.JSON{"pings": []api.Ping{testserver.NewPing(point, time.Now())}})
}

func TestPositionReachesAViewerOnAnotherReplica(t *testing.T) {
	t.Parallel()
	family := startSplitFamily(startCluster(t))
	family.shareLocation()
	socket := family.contact.OpenSocket()

	uploadPing(family.sender, geo.Point{Lat: 38.9, Lng: -77.03}).RequireSuccess()

	require.Equal(t, new(38.9), testserver.ReadFrame[api.MapMember](socket, "ping:update").Lat)
}

func TestRevokedGrantHidesThePositionOnAnotherReplica(t *testing.T) {
	t.Parallel()
	family := startSplitFamily(startCluster(t))
	family.shareLocation()
	uploadPing(family.sender, geo.Point{Lat: 38.9, Lng: -77.03}).RequireSuccess()
	require.NotNil(t, family.contact.FindOnMap(family.sender))

	family.sender.StopSharingWith(family.contact)

	require.Nil(t, family.contact.FindOnMap(family.sender))
}

func TestMessageReachesAMemberOnAnotherReplica(t *testing.T) {
	t.Parallel()
	family := startSplitFamily(startCluster(t))
	socket := family.contact.OpenSocket()

	family.sender.SendText(family.sender.GetThread("Dana").ID, "On my way")

	require.Equal(t, "On my way", testserver.ReadFrame[api.Message](socket, "message:send").Body)
}

func TestSOSAndItsAcknowledgementCrossReplicas(t *testing.T) {
	t.Parallel()
	family := startSplitFamily(startCluster(t))
	senderSocket, contactSocket := family.sender.OpenSocket(), family.contact.OpenSocket()
	family.sender.RaiseSOS(nil)
	senderSocket.DrainAllFrames()

	family.contact.AcknowledgeSOS(testserver.ReadFrame[api.SosEvent](contactSocket, "sos:update").ID)

	require.Len(t, testserver.ReadFrame[api.SosEvent](senderSocket, "sos:update").Acks, 1)
}

func TestSignOutEndsTheSessionOnAnotherReplica(t *testing.T) {
	t.Parallel()
	family := startSplitFamily(startCluster(t))
	socket := family.contact.OpenSocket()

	family.firstReplica.connectUser(family.contact).Post("/auth/logout", nil).RequireSuccess()

	family.contact.Get("/me").RequireError(http.StatusUnauthorized, "invalid_session")
	require.Equal(t, 4401, socket.ReadCloseCode())
}

func TestSignOutClosesTheSocketOnAnotherReplicaWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	family := startSplitFamily(startCluster(t))
	socket := family.contact.OpenSocket()
	family.redis.kill()

	family.firstReplica.connectUser(family.contact).Post("/auth/logout", nil).RequireSuccess()

	require.Equal(t, 4401, socket.ReadCloseCode())
}

func TestContactOnAnotherReplicaLearnsOfAnSOSWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	family := startSplitFamily(startCluster(t))
	family.redis.kill()
	socket := family.contact.OpenSocket()

	family.sender.RaiseSOS(nil)

	require.JSONEq(t, `{"resource": "sos"}`, string(socket.WaitForFrame("resource:changed").Data))
	require.Len(t, family.contact.ListSOS(), 1)
}

func TestReplicaThatStartedWithoutRedisResyncsItsClientsWhenRedisReturns(t *testing.T) {
	t.Parallel()
	cluster := startCluster(t)
	cluster.redis.kill()
	socket := cluster.startReplica().newClient().SignUp("Dana").OpenSocket()

	cluster.redis.start()

	socket.WaitForFrame("resync")
}

func TestRateLimitSpansReplicas(t *testing.T) {
	t.Parallel()
	family := startSplitFamily(startCluster(t))
	clients := []*testserver.Client{family.firstReplica.newClient(), family.secondReplica.newClient()}
	credentials := testserver.JSON{"email": family.sender.Email, "password": "incorrect"}

	for attemptIndex := range 10 {
		require.NotEqual(t, http.StatusTooManyRequests, clients[attemptIndex%2].Post("/auth/login", credentials).Status)
	}

	for _, client := range clients {
		client.Post("/auth/login", credentials).RequireError(http.StatusTooManyRequests, "rate_limited")
	}
}

func TestScheduledJobRunsOncePerPeriodAcrossReplicas(t *testing.T) {
	t.Parallel()
	const runCountMetric = `porchlight_job_runs_total{name="release-held-messages",outcome="success"}`
	cluster := startCluster(t)
	startTime := time.Now()
	firstReplica, secondReplica := cluster.startReplica(), cluster.startReplica()

	waitUntil(t, "the job has run at each startup and twice more", func() bool {
		return firstReplica.readMetric(runCountMetric)+secondReplica.readMetric(runCountMetric) >= 4
	})

	// Two periods of 10 s, less the scheduler's margins. One run per replica would take one period.
	require.GreaterOrEqual(t, time.Since(startTime), 19*time.Second)
}
