package checkin_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/testserver"
)

func startWithFamily(t *testing.T) (server *testserver.Server, user, contact *testserver.User) {
	t.Helper()
	server = testserver.Start(t)
	user, contact = server.NewClient().CreateSOSFamily()
	return server, user, contact
}

func advanceAndPoll(server *testserver.Server, duration time.Duration) {
	server.WaitForDeliveries()
	server.AdvanceTime(duration)
	server.RunJob("checkin:raise-overdue")
}

func extendCheckIn(user *testserver.User, checkIn api.CheckIn, timeoutS int) testserver.Response {
	return user.Post("/check-ins/"+checkIn.ID.String()+"/extend", testserver.JSON{"timeoutS": timeoutS})
}

func TestNoAlertBeforeTheDeadline(t *testing.T) {
	t.Parallel()
	server, user, contact := startWithFamily(t)
	checkIn := user.CreateCheckIn(nil)

	advanceAndPoll(server, 59*time.Second)

	require.Empty(t, contact.ListSOS())
	require.Equal(t, []api.CheckIn{checkIn}, testserver.Decode[api.CheckInList](user.Get("/check-ins")).CheckIns)
}

func TestMissedCrashCheckInSendsTheCrashLocation(t *testing.T) {
	t.Parallel()
	server, user, contact := startWithFamily(t)
	checkIn := user.CreateCheckIn(testserver.JSON{"lat": 38.9, "lng": -77.03})

	advanceAndPoll(server, time.Minute)

	event := contact.GetSOS(checkIn.ID)
	require.Equal(t, checkIn.ID, event.ID)
	require.Equal(t, api.SosTypeCrash, event.Type)
	require.Equal(t, []float64{38.9, -77.03}, []float64{*event.Lat, *event.Lng})
	require.Equal(t, "Maya may have been in a crash", server.WaitForPush(contact, "sos").Title)
}

func TestMissedTimerCarriesItsNote(t *testing.T) {
	t.Parallel()
	server, user, contact := startWithFamily(t)
	checkIn := user.CreateCheckIn(testserver.JSON{"kind": "timer", "timeoutS": 1800, "note": "Walking home"})

	advanceAndPoll(server, 30*time.Minute)

	event := contact.GetSOS(checkIn.ID)
	require.Equal(t, api.SosCauseTimer, event.Cause)
	require.Equal(t, "Walking home", event.Note)
}

func TestDeadlineCountsFromStartedAt(t *testing.T) {
	t.Parallel()
	_, user, _ := startWithFamily(t)

	checkIn := user.CreateCheckIn(testserver.JSON{"startedAt": testserver.StartTime.Add(-45 * time.Second)})

	require.Equal(t, 15*time.Second, checkIn.DeadlineAt.Sub(testserver.StartTime))
}

func TestConfirmedCheckInAlertsNoOneEvenIfItsCreationIsRetried(t *testing.T) {
	t.Parallel()
	server, user, contact := startWithFamily(t)
	checkIn := user.CreateCheckIn(nil)

	user.ConfirmCheckIn(checkIn.ID)
	user.CreateCheckIn(testserver.JSON{"id": checkIn.ID})
	advanceAndPoll(server, time.Hour)

	require.Empty(t, server.ListPushes(contact, "sos"))
}

func TestPhoneAndServerCountdownsYieldOneEvent(t *testing.T) {
	t.Parallel()
	server, user, contact := startWithFamily(t)
	checkIn := user.CreateCheckIn(nil)

	advanceAndPoll(server, time.Minute)
	user.RaiseSOS(testserver.JSON{"id": checkIn.ID, "type": "crash"})

	require.Len(t, contact.ListSOS(), 1)
	require.Len(t, server.ListPushes(contact, "sos"), 1)
}

func TestDeadlineDoesNotReopenAStoppedEvent(t *testing.T) {
	t.Parallel()
	server, user, contact := startWithFamily(t)
	checkIn := user.CreateCheckIn(nil)
	user.StopSOS(user.RaiseSOS(testserver.JSON{"id": checkIn.ID, "type": "crash"}).ID)

	advanceAndPoll(server, time.Minute)

	require.Empty(t, contact.ListSOS())
}

func TestConcurrentPollsAlertOnce(t *testing.T) {
	t.Parallel()
	server, user, contact := startWithFamily(t)
	user.CreateCheckIn(nil)
	server.AdvanceTime(time.Minute)

	var polls errgroup.Group
	for range 4 {
		polls.Go(func() error { return server.App.CheckIns.RaiseOverdue(t.Context()) })
	}

	require.NoError(t, polls.Wait())
	require.Len(t, server.ListPushes(contact, "sos"), 1)
}

func TestLateConfirmationResolvesTheEventAndTellsContacts(t *testing.T) {
	t.Parallel()
	server, user, contact := startWithFamily(t)
	checkIn := user.CreateCheckIn(nil)
	advanceAndPoll(server, 65*time.Second)

	user.ConfirmCheckIn(checkIn.ID)

	require.Equal(t, api.SosEventStateResolved, contact.GetSOS(checkIn.ID).State)
	require.Equal(t, "Maya checked in as OK", server.WaitForPush(contact, "sos_ended").Title)
}

func TestLateConfirmationLeavesAManualSOSOpen(t *testing.T) {
	t.Parallel()
	server, user, contact := startWithFamily(t)
	checkIn := user.CreateCheckIn(testserver.JSON{"kind": "timer"})
	advanceAndPoll(server, time.Minute)
	user.RaiseSOS(nil)

	user.ConfirmCheckIn(checkIn.ID)

	require.Len(t, contact.ListSOS(), 1)
}

func TestCheckInWithAnotherUsersEventIDStillAlerts(t *testing.T) {
	t.Parallel()
	server, user, contact := startWithFamily(t)
	user.CreateCheckIn(testserver.JSON{"id": server.CreateUser("Stranger").RaiseSOS(nil).ID})

	advanceAndPoll(server, time.Minute)

	require.Len(t, contact.ListSOS(), 1)
}

func TestExtensionOnlyPostponesTheDeadline(t *testing.T) {
	t.Parallel()
	_, user, _ := startWithFamily(t)
	checkIn := user.CreateCheckIn(testserver.JSON{"kind": "timer"})

	extendCheckIn(user, checkIn, 1800).RequireSuccess()
	extended := testserver.Decode[api.CheckIn](extendCheckIn(user, checkIn, 900))

	require.Equal(t, 30*time.Minute, extended.DeadlineAt.Sub(testserver.StartTime))
}

func TestMissedCheckInCannotBeExtended(t *testing.T) {
	t.Parallel()
	server, user, _ := startWithFamily(t)
	checkIn := user.CreateCheckIn(testserver.JSON{"kind": "timer"})
	advanceAndPoll(server, time.Minute)

	extendCheckIn(user, checkIn, 900).RequireError(http.StatusConflict, "check_in_ended")
}

func TestOnlyTheOwnerConfirms(t *testing.T) {
	t.Parallel()
	_, user, contact := startWithFamily(t)

	response := contact.Post("/check-ins/"+user.CreateCheckIn(nil).ID.String()+"/confirm", nil)

	response.RequireError(http.StatusNotFound, "check_in_not_found")
}

func TestPendingLimitIsPerKind(t *testing.T) {
	t.Parallel()
	_, user, _ := startWithFamily(t)
	for range 20 {
		user.CreateCheckIn(testserver.JSON{"kind": "timer"})
	}

	response := user.Post("/check-ins", testserver.JSON{"id": uuid.New(), "kind": "timer", "timeoutS": 60})

	response.RequireError(http.StatusConflict, "too_many_check_ins")
	require.Equal(t, api.CheckInStatePending, user.CreateCheckIn(testserver.JSON{"kind": "crash"}).State)
}
