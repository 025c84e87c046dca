package sos_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/testserver"
)

func startWithFamily(t *testing.T) (server *testserver.Server, sender, contact *testserver.User) {
	t.Helper()
	server = testserver.Start(t)
	sender, contact = server.NewClient().CreateSOSFamily()
	return server, sender, contact
}

func addMember(server *testserver.Server, existingMember *testserver.User) *testserver.User {
	member := server.CreateUser("Leo")
	inviteCode := testserver.Decode[api.Circle](existingMember.Get("/circle")).InviteCode
	member.Post("/circle/join", testserver.JSON{"inviteCode": inviteCode}).RequireSuccess()
	return member
}

func TestSOSReachesTheContactsSocket(t *testing.T) {
	t.Parallel()
	_, sender, contact := startWithFamily(t)
	socket := contact.OpenSocket()

	event := sender.RaiseSOS(testserver.JSON{"lat": 38.9, "lng": -77.03})

	require.Equal(t, event, testserver.ReadFrame[api.SosEvent](socket, "sos:update"))
	require.Equal(t, new(38.9), event.Lat)
}

func TestRetriedSOSIsOneEvent(t *testing.T) {
	t.Parallel()
	server, sender, contact := startWithFamily(t)
	request := testserver.JSON{"id": uuid.New()}

	var attempts sync.WaitGroup
	for range 8 {
		attempts.Go(func() { sender.RaiseSOS(request) })
	}
	attempts.Wait()

	require.Len(t, contact.ListSOS(), 1)
	require.Len(t, server.ListPushes(contact, "sos"), 1)
}

func TestRetryAfterStopDoesNotReopenTheEvent(t *testing.T) {
	t.Parallel()
	_, sender, contact := startWithFamily(t)
	event := sender.StopSOS(sender.RaiseSOS(nil).ID)

	retried := sender.RaiseSOS(testserver.JSON{"id": event.ID})

	require.Equal(t, api.SosEventStateCancelled, retried.State)
	require.Empty(t, contact.ListSOS())
}

func TestSOSWithoutAUsablePositionIsDelivered(t *testing.T) {
	t.Parallel()
	server, sender, contact := startWithFamily(t)

	for _, fields := range []testserver.JSON{nil, {"lat": 91, "lng": 10}, {"lat": 38.9}, {"lat": nil, "lng": nil}, {"lat": 0, "lng": 0}} {
		event := sender.RaiseSOS(fields)
		require.Nil(t, event.Position, "fields: %v", fields)
		sender.StopSOS(event.ID)
	}

	require.Len(t, server.ListPushes(contact, "sos"), 5)
}

func TestAcknowledgementReachesTheSender(t *testing.T) {
	t.Parallel()
	server, sender, contact := startWithFamily(t)
	event := sender.RaiseSOS(nil)
	socket := sender.OpenSocket()

	acknowledged := contact.AcknowledgeSOS(event.ID)

	require.Equal(t, api.SosEventStateAcknowledged, acknowledged.State)
	require.Equal(t, api.SosAck{SosID: event.ID, ContactID: contact.ID, At: testserver.StartTime}, testserver.ReadFrame[api.SosAck](socket, "sos:ack"))
	require.Equal(t, "Dana is responding", server.WaitForPush(sender, "sos_acknowledged").Title)
}

func TestContactAcknowledgesOverTheSocket(t *testing.T) {
	t.Parallel()
	_, sender, contact := startWithFamily(t)
	event := sender.RaiseSOS(nil)
	senderSocket := sender.OpenSocket()

	contact.OpenSocket().SendFrame("sos:ack", testserver.JSON{"sosId": event.ID})

	require.Equal(t, contact.ID, testserver.ReadFrame[api.SosEvent](senderSocket, "sos:update").Acks[0].ContactID)
}

func TestRepeatedAcknowledgementNotifiesOnce(t *testing.T) {
	t.Parallel()
	server, sender, contact := startWithFamily(t)
	event := sender.RaiseSOS(nil)

	contact.AcknowledgeSOS(event.ID)
	contact.AcknowledgeSOS(event.ID)

	require.Len(t, server.ListPushes(sender, "sos_acknowledged"), 1)
}

func TestAcknowledgementAfterStopLeavesTheEventEnded(t *testing.T) {
	t.Parallel()
	_, sender, contact := startWithFamily(t)
	event := sender.StopSOS(sender.RaiseSOS(nil).ID)

	require.Equal(t, api.SosEventStateCancelled, contact.AcknowledgeSOS(event.ID).State)
}

func TestStopResolvesAnAcknowledgedEventAndTellsContactsOnce(t *testing.T) {
	t.Parallel()
	server, sender, contact := startWithFamily(t)
	event := contact.AcknowledgeSOS(sender.RaiseSOS(nil).ID)

	sender.StopSOS(event.ID)
	stopped := sender.StopSOS(event.ID)

	require.Equal(t, api.SosEventStateResolved, stopped.State)
	pushes := server.ListPushes(contact, "sos_ended")
	require.Len(t, pushes, 1)
	require.Equal(t, "Maya stopped the SOS", pushes[0].Title)
}

func TestMemberWhoIsNotAContactHasNoAccess(t *testing.T) {
	t.Parallel()
	server, sender, contact := startWithFamily(t)
	member := addMember(server, contact)
	path := "/sos/" + sender.RaiseSOS(nil).ID.String()

	require.Empty(t, member.ListSOS())
	require.Empty(t, server.ListPushes(member, "sos"))
	member.Get(path).RequireError(http.StatusNotFound, "sos_not_found")
	member.Post(path+"/ack", nil).RequireError(http.StatusNotFound, "sos_not_found")
	member.Post(path+"/stop", nil).RequireError(http.StatusNotFound, "sos_not_found")
}

func TestContactCannotStop(t *testing.T) {
	t.Parallel()
	_, sender, contact := startWithFamily(t)

	contact.Post("/sos/"+sender.RaiseSOS(nil).ID.String()+"/stop", nil).RequireError(http.StatusForbidden, "not_sos_sender")
}

func TestSenderCannotAcknowledge(t *testing.T) {
	t.Parallel()
	_, sender, _ := startWithFamily(t)

	sender.Post("/sos/"+sender.RaiseSOS(nil).ID.String()+"/ack", nil).RequireError(http.StatusForbidden, "not_sos_contact")
}

func TestAnotherUsersIDIsRefused(t *testing.T) {
	t.Parallel()
	_, sender, contact := startWithFamily(t)

	contact.Post("/sos", testserver.JSON{"id": sender.RaiseSOS(nil).ID, "type": "sos"}).RequireError(http.StatusConflict, "id_taken")
}

func TestSecondIDJoinsTheOpenEvent(t *testing.T) {
	t.Parallel()
	server, sender, contact := startWithFamily(t)
	first := sender.RaiseSOS(nil)

	second := sender.RaiseSOS(testserver.JSON{"lat": 38.9, "lng": -77.03})

	require.Equal(t, first.ID, second.ID)
	require.Equal(t, new(38.9), second.Lat)
	require.Len(t, server.ListPushes(contact, "sos"), 1)
}

func TestSecondIDStopsTheEvent(t *testing.T) {
	t.Parallel()
	_, sender, contact := startWithFamily(t)
	secondID := uuid.New()
	sender.RaiseSOS(nil)
	sender.RaiseSOS(testserver.JSON{"id": secondID})

	sender.StopSOS(secondID)

	require.Empty(t, contact.ListSOS())
}

func TestCrashDuringAnAcknowledgedSOSAlertsAgain(t *testing.T) {
	t.Parallel()
	server, sender, contact := startWithFamily(t)
	contact.AcknowledgeSOS(sender.RaiseSOS(nil).ID)

	event := sender.RaiseSOS(testserver.JSON{"type": "crash"})

	require.Equal(t, api.SosEventStateActive, event.State)
	require.Equal(t, "Maya may have been in a crash", server.WaitForPush(contact, "sos").Title)
}

func TestEndedEventIsDeletedAfterThirtyDays(t *testing.T) {
	t.Parallel()
	server, sender, _ := startWithFamily(t)
	endedEvent := sender.StopSOS(sender.RaiseSOS(nil).ID)
	sender.RaiseSOS(nil)
	require.NoError(t, server.App.DB.WithContext(t.Context()).Exec(`
		UPDATE sos_events SET started_at = started_at - interval '31 days', ended_at = ended_at - interval '31 days'`).Error)

	server.RunJob("sos:delete-expired")

	sender.Get("/sos/"+endedEvent.ID.String()).RequireError(http.StatusNotFound, "sos_not_found")
	require.Len(t, sender.ListSOS(), 1)
}

func TestNullOptionalFieldsDoNotBlockAnAlert(t *testing.T) {
	t.Parallel()
	_, sender, _ := startWithFamily(t)
	nullFields := testserver.JSON{"startedAt": nil, "lat": nil, "lng": nil}

	require.Equal(t, testserver.StartTime, sender.RaiseSOS(nullFields).StartedAt.UTC())
	require.Equal(t, testserver.StartTime, sender.CreateCheckIn(nullFields).StartedAt.UTC())
}

func TestAcknowledgementAcceptsAnEmptyObjectAsItsBody(t *testing.T) {
	t.Parallel()
	_, sender, contact := startWithFamily(t)

	contact.Post("/sos/"+sender.RaiseSOS(nil).ID.String()+"/ack", testserver.JSON{}).RequireSuccess()
}
