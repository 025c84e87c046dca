package calendar_test

import (
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/calendar"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/testserver"
)

// commute is a family whose practice starts in 20 minutes, at 16:20 UTC, a 314 s drive from home.
type commute struct {
	family
	home, nearField, field geo.Point
}

func startCommute(t *testing.T) commute {
	f := startFamily(t)
	grid := f.ImportRoadGrid(geo.Point{Lat: 38.9, Lng: -77.03})
	c := commute{family: f, home: grid.GetPoint(0, 5), nearField: grid.GetPoint(9, 5), field: grid.GetPoint(10, 5)}
	f.defaults["start"], f.defaults["placeName"] = "2026-06-10T16:20:00Z", "Stead Park"
	f.defaults["lat"], f.defaults["lng"] = c.field.Lat, c.field.Lng
	f.saveEvent(nil)
	return c
}

// runPromptJobAt sets the clock to elapsed after the start of the test.
func (f family) runPromptJobAt(elapsed time.Duration) {
	f.AdvanceTime(elapsed - f.Clock.Since(testserver.StartTime))
	f.RunJob(calendar.PromptJob)
}

func (f family) listPrompts() []string { return f.listPushTexts(f.teen, "event_leave_by") }

func (f family) listReminders() []string { return f.listPushTexts(f.teen, "event_reminder") }

func TestLeaveByIsStartMinusEtaMinusTenMinutes(t *testing.T) {
	t.Parallel()
	c := startCommute(t)
	c.SendPing(c.teen, c.home)

	actual := listEvents(c.teen, "2026-06-10", "2026-06-11")[0]

	require.Equal(t, 314, *actual.EtaS)
	require.Equal(t, "2026-06-10T16:04:46Z", actual.LeaveBy.Format(time.RFC3339))
}

func TestNonAttendeeSeesNoLeaveByEvenWithAGrant(t *testing.T) {
	t.Parallel()
	c := startCommute(t)
	c.SetCirclePlan(c.parent, "family_core")
	c.teen.ShareWith(c.parent)
	c.SendPing(c.teen, c.home)
	c.SendPing(c.parent, c.home)

	for _, path := range []string{c.getEventPath(), "/circle/next-events", "/events?from=2026-06-10T00:00:00Z&to=2026-06-11T00:00:00Z"} {
		body := string(c.parent.Get(path).Body)
		require.Contains(t, body, "Soccer")
		require.NotRegexp(t, "leaveBy|etaS", body)
	}
}

func TestEachAttendeeSeesWhyTheirOwnLeaveByIsAbsent(t *testing.T) {
	t.Parallel()
	c := startCommute(t)
	c.saveEvent(object{"attendeeIds": c.listMemberIDs()})

	c.SendPing(c.teen, geo.Point{Lat: 32.2, Lng: -110.9})

	require.Equal(t, api.LeaveByStatusNoRoute, *c.getEvent(c.teen).LeaveByStatus)
	require.Equal(t, api.LeaveByStatusNoLocation, *c.getEvent(c.parent).LeaveByStatus)
}

func TestPromptIsSentAtTheLeaveByTime(t *testing.T) {
	t.Parallel()
	c := startCommute(t)
	c.SendPing(c.teen, c.home)
	c.SendPing(c.parent, c.home)

	c.runPromptJobAt(4*time.Minute + 45*time.Second)
	require.Empty(t, c.listPrompts())
	c.runPromptJobAt(4*time.Minute + 46*time.Second)

	require.Equal(t, []string{"Time to leave for Soccer: Starts in 15 min at Stead Park. The drive takes about 5 min."}, c.listPrompts())
	require.Empty(t, c.ListPushes(c.parent, "event_leave_by"))
}

func TestConcurrentAndLaterRunsSendOnePrompt(t *testing.T) {
	t.Parallel()
	c := startCommute(t)
	c.AdvanceTime(5 * time.Minute)
	c.SendPing(c.teen, c.home)

	var runs errgroup.Group
	for range 4 {
		runs.Go(func() error { return c.App.Calendar.SendPrompts(t.Context()) })
	}
	require.NoError(t, runs.Wait())
	c.runPromptJobAt(12 * time.Minute)

	require.Len(t, c.listPrompts(), 1)
	require.Empty(t, c.listReminders())
}

func TestPromptFollowsTheAttendeesMovement(t *testing.T) {
	t.Parallel()
	c := startCommute(t)
	c.SendPing(c.teen, c.home)
	c.runPromptJobAt(4 * time.Minute)

	c.SendPing(c.teen, c.nearField)

	c.runPromptJobAt(9 * time.Minute)
	require.Empty(t, c.listPrompts())
	c.runPromptJobAt(9*time.Minute + 45*time.Second)
	require.Len(t, c.listPrompts(), 1)
}

func TestPromptFollowsAPostponement(t *testing.T) {
	t.Parallel()
	c := startCommute(t)
	c.SendPing(c.teen, c.home)

	c.saveEvent(object{"start": "2026-06-10T16:25:00Z"})

	c.runPromptJobAt(9 * time.Minute)
	require.Empty(t, c.listPrompts())
	c.runPromptJobAt(10 * time.Minute)
	require.Len(t, c.listPrompts(), 1)
}

func TestOnlyANewTimeOrPlacePromptsAgain(t *testing.T) {
	t.Parallel()
	c := startCommute(t)
	c.SendPing(c.teen, c.home)
	c.runPromptJobAt(5 * time.Minute)

	c.saveEvent(object{"title": "Practice"})
	c.runPromptJobAt(6 * time.Minute)
	require.Len(t, c.listPrompts(), 1)

	c.saveEvent(object{"start": "2026-06-10T16:25:00Z"})
	c.runPromptJobAt(10 * time.Minute)
	require.Len(t, c.listPrompts(), 2)
}

func TestDeletedOccurrenceHasNoPrompt(t *testing.T) {
	t.Parallel()
	c := startCommute(t)
	c.saveEvent(object{"repeatsWeekly": true})
	c.SendPing(c.teen, c.home)

	c.parent.Delete(c.getOccurrencePath(0)).RequireSuccess()
	c.runPromptJobAt(12 * time.Minute)

	require.Empty(t, c.listPrompts())
	require.Empty(t, c.listReminders())
}

func TestAttendeeAtThePlaceGetsAReminderInstead(t *testing.T) {
	t.Parallel()
	c := startCommute(t)
	c.SendPing(c.teen, c.field)

	c.runPromptJobAt(10 * time.Minute)

	require.Empty(t, c.listPrompts())
	require.Len(t, c.listReminders(), 1)
}

func TestAttendeeWithoutLocationIsRemindedTenMinutesBefore(t *testing.T) {
	t.Parallel()
	c := startCommute(t)

	c.runPromptJobAt(9 * time.Minute)
	require.Empty(t, c.listReminders())
	c.runPromptJobAt(10 * time.Minute)

	require.Equal(t, []string{"Soccer: Starts in 10 min at Stead Park."}, c.listReminders())
}

func TestStartedEventHasNoPrompt(t *testing.T) {
	t.Parallel()
	c := startCommute(t)

	c.runPromptJobAt(20 * time.Minute)

	require.Empty(t, c.listReminders())
}

func TestAllDayEventHasNoReminder(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	f.saveEvent(object{"start": "2026-06-11T00:00:00+07:00", "timeZone": "Asia/Bangkok", "isAllDay": true})

	f.runPromptJobAt(55 * time.Minute)

	require.Empty(t, f.listReminders())
}

func TestSeriesPromptsAgainTheNextWeek(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	f.saveEvent(object{"start": "2026-06-10T16:05:00Z", "repeatsWeekly": true})
	f.runPromptJobAt(0)
	f.runPromptJobAt(6 * time.Minute)

	// Advancing the server's own clock by a week would fire its tickers 600,000 times.
	nextWeekService := calendar.NewService(calendar.Dependencies{
		DB: f.App.DB, Locations: f.App.Locations, Notifications: f.App.Notifications,
		Clock: clockwork.NewFakeClockAt(testserver.StartTime.AddDate(0, 0, 7)),
	})
	require.NoError(t, nextWeekService.SendPrompts(t.Context()))

	reminders := f.ListPushes(f.teen, "event_reminder")
	require.Len(t, reminders, 2)
	require.Equal(t, "porchlight://events/"+f.eventID.String()+"/1", reminders[1].Data["url"])
}
