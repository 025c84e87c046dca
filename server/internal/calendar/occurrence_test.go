package calendar_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/testserver"
)

func startFamilyWithSeries(t *testing.T) family {
	f := startFamily(t)
	f.defaults["repeatsWeekly"] = true
	f.saveEvent(nil)
	return f
}

func TestWeeklyEventStaysAt1700AcrossDaylightSavingChanges(t *testing.T) {
	t.Parallel()
	f := startFamilyWithSeries(t)

	require.Equal(t, []string{"2026-10-28T21:00:00Z", "2026-11-04T22:00:00Z"}, listStarts(f.teen, "2026-10-25", "2026-11-08"))
	require.Equal(t, []string{"2027-03-10T22:00:00Z", "2027-03-17T21:00:00Z"}, listStarts(f.teen, "2027-03-07", "2027-03-21"))
}

func TestSkippedTimeOfDayMovesForwardForOneWeek(t *testing.T) {
	t.Parallel()
	f := startFamily(t)

	f.saveEvent(object{"start": "2027-03-07T02:30:00-05:00", "end": "2027-03-07T03:00:00-05:00", "repeatsWeekly": true})

	require.Equal(t, []string{"2027-03-14T07:30:00Z", "2027-03-21T06:30:00Z"}, listStarts(f.teen, "2027-03-08", "2027-03-22"))
}

func TestEventInTheRepeatedHourKeepsItsInstant(t *testing.T) {
	t.Parallel()
	f := startFamily(t)

	f.saveEvent(object{"start": "2026-11-01T01:30:00-05:00", "end": "2026-11-01T02:00:00-05:00"})

	require.Equal(t, []string{"2026-11-01T06:30:00Z"}, listStarts(f.teen, "2026-11-01", "2026-11-02"))
}

func TestAllDayEventKeepsItsDateOnADaylightSavingChange(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	// Santiago's clocks skip midnight.
	for zone, testCase := range map[string]struct{ firstDate, expectedDate string }{
		"America/New_York": {"2026-10-25", "2026-11-01"},
		"America/Santiago": {"2026-08-30", "2026-09-06"},
	} {
		f.saveEvent(object{
			"start": testCase.firstDate + "T15:00:00Z", "end": testCase.firstDate + "T16:00:00Z",
			"timeZone": zone, "isAllDay": true, "repeatsWeekly": true,
		})

		actual := testserver.Decode[api.CalendarEvent](f.teen.Get(f.getOccurrencePath(1)))
		require.Equal(t, testCase.expectedDate, actual.StartDate.String(), zone)
		require.Equal(t, testCase.expectedDate, actual.EndDate.String(), zone)
	}
}

func TestSeriesIncludesItsLastDateInItsOwnZone(t *testing.T) {
	t.Parallel()
	f := startFamilyWithSeries(t)

	f.saveEvent(object{"start": "2026-06-10T22:00:00-04:00", "end": "2026-06-10T23:00:00-04:00", "repeatsUntil": "2026-06-17"})

	require.Equal(t, []string{"2026-06-11T02:00:00Z", "2026-06-18T02:00:00Z"}, listJuneStarts(f.teen))
}

func TestDeletingOneOccurrenceKeepsTheOthers(t *testing.T) {
	t.Parallel()
	f := startFamilyWithSeries(t)

	f.teen.Delete(f.getOccurrencePath(1)).RequireSuccess()

	require.Equal(t, []string{"2026-06-10T21:00:00Z", "2026-06-24T21:00:00Z"}, listJuneStarts(f.parent))
	f.parent.Get(f.getOccurrencePath(1)).RequireError(http.StatusNotFound, "event_not_found")
}

func TestDeletingTheSeriesRemovesEveryOccurrence(t *testing.T) {
	t.Parallel()
	f := startFamilyWithSeries(t)

	f.teen.Delete(f.getEventPath()).RequireSuccess()

	require.Empty(t, listJuneStarts(f.parent))
}

func TestDeletedOccurrenceStaysDeletedWhenTheSeriesMoves(t *testing.T) {
	t.Parallel()
	f := startFamilyWithSeries(t)
	f.parent.Delete(f.getOccurrencePath(1)).RequireSuccess()

	f.saveEvent(object{"start": "2026-06-11T21:00:00Z", "end": "2026-06-11T22:00:00Z"})

	require.Equal(t, []string{"2026-06-11T21:00:00Z", "2026-06-25T21:00:00Z"}, listJuneStarts(f.teen))
}

func TestEditingTheSeriesFromAWinterWeekSetsTheSummerTimeOfDay(t *testing.T) {
	t.Parallel()
	f := startFamilyWithSeries(t)
	draft := lo.Assign(f.defaults, object{"start": "2026-11-04T16:00:00-05:00", "end": "2026-11-04T17:00:00-05:00"})

	f.parent.Put(f.getOccurrencePath(21), draft).RequireSuccess()

	require.Equal(t, []string{"2026-06-10T20:00:00Z", "2026-06-17T20:00:00Z", "2026-06-24T20:00:00Z"}, listJuneStarts(f.teen))
}

func TestReplacingOneOccurrenceMovesOnlyThatWeek(t *testing.T) {
	t.Parallel()
	f := startFamilyWithSeries(t)

	f.putOtherEvent(object{
		"start": "2026-06-18T19:00:00Z", "end": "2026-06-18T20:00:00Z", "repeatsWeekly": false,
		"replaces": object{"id": f.eventID, "occurrenceIndex": 1},
	}).RequireSuccess()

	require.Equal(t, []string{"2026-06-10T21:00:00Z", "2026-06-18T19:00:00Z", "2026-06-24T21:00:00Z"}, listJuneStarts(f.teen))
	require.Equal(t, []string{"Dana moved Soccer: Thu, Jun 18, 3:00 PM EDT"}, f.listPushTexts(f.teen, "event_change")[1:])
}

func TestRangeHasTheEventsThatOverlapIt(t *testing.T) {
	t.Parallel()
	f := startFamily(t)

	f.saveEvent(object{"start": "2026-06-10T00:00:00Z", "end": "2026-06-13T00:00:00Z"})

	require.Empty(t, listStarts(f.teen, "2026-06-09", "2026-06-10"))
	require.Len(t, listStarts(f.teen, "2026-06-11", "2026-06-12"), 1)
	require.Empty(t, listStarts(f.teen, "2026-06-13", "2026-06-14"))
}

func TestRangeInAnExtremeYearIsEmpty(t *testing.T) {
	t.Parallel()
	f := startFamilyWithSeries(t)
	f.saveEvent(object{"repeatsUntil": "9999-12-31"})

	require.Empty(t, listStarts(f.teen, "0000-01-01", "0000-02-01"))
	require.Empty(t, listStarts(f.teen, "9999-12-01", "9999-12-31"))
}

func TestRangeOver100DaysIsRefused(t *testing.T) {
	t.Parallel()
	f := startFamily(t)

	f.teen.Get("/events?from=2026-01-01T00:00:00Z&to=2026-04-12T00:00:00Z").RequireError(http.StatusBadRequest, "invalid_range")
}

func TestNextEventIsEachMembersFirstThatHasNotStarted(t *testing.T) {
	t.Parallel()
	f := startFamilyWithSeries(t)
	f.putOtherEvent(object{"title": "Lunch", "start": "2026-06-10T15:30:00Z", "attendeeIds": f.listMemberIDs()}).RequireSuccess()
	f.putOtherEvent(object{"title": "Dinner", "start": "2026-06-10T21:30:00Z", "attendeeIds": f.listMemberIDs()}).RequireSuccess()

	members := testserver.Decode[api.NextEventList](f.parent.Get("/circle/next-events")).Members

	actual := lo.SliceToMap(members, func(member api.MemberNextEvent) (uuid.UUID, string) { return member.UserID, member.Event.Title })
	require.Equal(t, map[uuid.UUID]string{f.teen.ID: "Soccer", f.parent.ID: "Dinner"}, actual)
}
