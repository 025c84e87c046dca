package calendar_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/calendar"
	"porchlight.app/server/internal/testserver"
)

func TestSavedEventShowsLiveToTheCircle(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	socket := f.teen.OpenSocket()

	f.saveEvent(nil)

	require.Equal(t, object{"resource": "events"}, testserver.ReadFrame[object](socket, "resource:changed"))
	require.Equal(t, []string{"2026-06-10T21:00:00Z"}, listJuneStarts(f.teen))
}

func TestTextStaysAsTyped(t *testing.T) {
	t.Parallel()
	f := startFamily(t)

	f.saveEvent(object{"title": " ⚽ <b>100%</b>\n'كرة' ", "notes": "Line 1\nLine 2\n"})

	actual := f.getEvent(f.teen)
	require.Equal(t, "⚽ <b>100%</b> 'كرة'", actual.Title)
	require.Equal(t, "Line 1\nLine 2", *actual.Notes)
}

func TestRepeatedCreationYieldsOneEventAndOnePush(t *testing.T) {
	t.Parallel()
	f := startFamily(t)

	f.saveEvent(nil)
	f.saveEvent(nil)

	require.Len(t, listJuneStarts(f.teen), 1)
	require.Equal(t, []string{"Dana added you to Soccer: Wed, Jun 10, 5:00 PM EDT"}, f.listPushTexts(f.teen, "event_change"))
}

func TestEditorGetsNoPush(t *testing.T) {
	t.Parallel()
	f := startFamily(t)

	f.saveEvent(object{"attendeeIds": f.listMemberIDs()})

	require.Empty(t, f.ListPushes(f.parent, "event_change"))
}

func TestAttendeeIsToldOfChangesToTheirPlans(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		edit     func(f family)
		expected []string
	}{
		"new title": {func(f family) { f.saveEvent(object{"title": "Practice"}) }, []string{}},
		"new time": {
			func(f family) { f.saveEvent(object{"start": "2026-06-10T20:00:00Z"}) },
			[]string{"Dana moved Soccer: Every Wednesday, 4:00 PM EDT"},
		},
		"new place": {
			func(f family) { f.saveEvent(object{"lat": 38.9, "lng": -77, "placeName": "Stead Park"}) },
			[]string{"Dana moved Soccer: Every Wednesday, 5:00 PM EDT at Stead Park"},
		},
		"removed attendee": {
			func(f family) { f.saveEvent(object{"attendeeIds": []uuid.UUID{f.parent.ID}}) },
			[]string{"Dana removed you from Soccer: Every Wednesday, 5:00 PM EDT"},
		},
		"deleted occurrence": {
			func(f family) { f.parent.Delete(f.getOccurrencePath(1)).RequireSuccess() },
			[]string{"Dana canceled Soccer: Wed, Jun 17, 5:00 PM EDT"},
		},
		"deleted series": {
			func(f family) { f.parent.Delete(f.getEventPath()).RequireSuccess() },
			[]string{"Dana canceled Soccer: Every Wednesday, 5:00 PM EDT"},
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startFamily(t)
			f.defaults["repeatsWeekly"] = true
			f.saveEvent(nil)

			testCase.edit(f)

			require.Equal(t, testCase.expected, f.listPushTexts(f.teen, "event_change")[1:])
		})
	}
}

func TestMovingAnEventIntoThePastIsNoCancellation(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	f.saveEvent(nil)

	f.saveEvent(object{"start": "2026-06-10T15:55:00Z"})

	require.Equal(t, []string{"Dana moved Soccer: Wed, Jun 10, 11:55 AM EDT"}, f.listPushTexts(f.teen, "event_change")[1:])
}

func TestInvalidEventIsRefused(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	for expectedMessage, overrides := range map[string]object{
		"Enter a title of up to 100 characters.":       {"title": strings.Repeat("a", 101)},
		"Enter a title.":                               {"title": "\u00a0"},
		"Notes can be up to 2,000 characters.":         {"notes": strings.Repeat("a", 2001)},
		"Choose who's going.":                          {"attendeeIds": []string{}},
		"That person isn't in your circle.":            {"attendeeIds": []uuid.UUID{f.CreateUser("Alex").ID}},
		"The end must be after the start.":             {"end": "2026-06-10T21:00:00Z"},
		"Choose dates between 2000 and 2100.":          {"start": "0026-06-10T21:00:00Z"},
		"We don't know that time zone.":                {"timeZone": "Eastern"},
		"That location isn't on the map.":              {"lat": 38.9},
		"A weekly event can last a week at most.":      {"repeatsWeekly": true, "end": "2026-06-17T21:01:00Z"},
		"The repeat can't end before the first event.": {"repeatsWeekly": true, "repeatsUntil": "2026-06-09"},
	} {
		var refusal api.ErrorBody
		require.NoError(t, json.Unmarshal(f.putOtherEvent(overrides).Body, &refusal))
		require.Equal(t, expectedMessage, refusal.Message)
	}
	require.Empty(t, listJuneStarts(f.parent))
}

func TestEventOverTheCircleLimitIsRefused(t *testing.T) {
	t.Parallel()
	for expectedCode, testCase := range map[string]struct {
		limit    int
		isWeekly bool
	}{"too_many_events": {5000, false}, "too_many_series": {200, true}} {
		t.Run(expectedCode, func(t *testing.T) {
			f := startFamily(t)
			f.defaults["repeatsWeekly"] = testCase.isWeekly
			f.saveEvent(nil)
			require.NoError(t, f.App.DB.WithContext(t.Context()).Exec(`
				INSERT INTO events
				SELECT duplicate.* FROM events, generate_series(3, ?::int) AS copy_number,
					jsonb_populate_record(events, jsonb_build_object('id', md5(copy_number::text))) AS duplicate`, testCase.limit).Error)

			f.putOtherEvent(nil).RequireSuccess()
			f.putOtherEvent(nil).RequireError(http.StatusConflict, expectedCode)
		})
	}
}

func TestSoloUserCannotCreateAnEvent(t *testing.T) {
	t.Parallel()
	f := startFamily(t)

	f.CreateUser("Alex").Put(f.getEventPath(), f.defaults).RequireError(http.StatusNotFound, "no_circle")
}

func TestAnotherCircleCanNeitherReadNorChangeAnEvent(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	f.saveEvent(nil)
	outsider := f.CreateUser("Alex")
	testserver.CreateCircle(outsider)

	outsider.Get(f.getEventPath()).RequireError(http.StatusNotFound, "event_not_found")
	outsider.Put(f.getEventPath(), lo.Assign(f.defaults, object{"attendeeIds": []uuid.UUID{outsider.ID}})).RequireError(http.StatusNotFound, "event_not_found")
	outsider.Delete(f.getEventPath()).RequireSuccess()
	outsider.Delete(f.getOccurrencePath(0)).RequireSuccess()

	require.Empty(t, listJuneStarts(outsider))
	require.Equal(t, []uuid.UUID{f.teen.ID}, f.getEvent(f.parent).AttendeeIds)
}

func TestDepartureDeletesPersonalEventsAndKeepsSharedOnes(t *testing.T) {
	t.Parallel()
	for name, removeUser := range map[string]func(*testserver.User){
		"leaving":          func(user *testserver.User) { user.Delete("/circle/members/" + user.ID.String()).RequireSuccess() },
		"account deletion": (*testserver.User).DeleteAccount,
	} {
		t.Run(name, func(t *testing.T) {
			f := startFamily(t)
			f.saveEvent(nil)
			f.putOtherEvent(object{"title": "Dinner", "attendeeIds": f.listMemberIDs()}).RequireSuccess()

			removeUser(f.teen)

			actual := listEvents(f.parent, "2026-06-01", "2026-07-01")
			require.Len(t, actual, 1)
			require.Equal(t, "Dinner", actual[0].Title)
			require.Equal(t, []uuid.UUID{f.parent.ID}, actual[0].AttendeeIds)
		})
	}
}

func TestRemovedMemberSeesNoEvents(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	f.saveEvent(object{"attendeeIds": f.listMemberIDs()})

	f.parent.Delete("/circle/members/" + f.teen.ID.String()).RequireSuccess()

	require.Empty(t, listJuneStarts(f.teen))
}

func TestExpiryDeletesAnOldEventButNotARunningSeries(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	f.saveEvent(object{"start": "2024-06-03T21:00:00Z", "end": "2024-06-03T22:00:00Z"})
	f.putOtherEvent(object{"start": "2024-06-04T21:00:00Z", "end": "2024-06-04T22:00:00Z", "repeatsWeekly": true}).RequireSuccess()

	f.RunJob(calendar.ExpiryJob)

	require.Equal(t, []string{"2024-06-04T21:00:00Z"}, listStarts(f.parent, "2024-06-01", "2024-06-08"))
}
