package calendar_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/notification"
	"porchlight.app/server/internal/testserver"
)

type object = testserver.JSON

// family is a circle without a plan or grants. Its clock starts on Wednesday 2026-06-10 at 16:00 UTC.
type family struct {
	*testserver.Server
	parent, teen *testserver.User
	eventID      uuid.UUID
	// defaults describe the teen's soccer practice, today from 17:00 to 18:00 in New York.
	defaults object
}

func startFamily(t testing.TB) family {
	server := testserver.Start(t)
	f := family{Server: server, parent: server.CreateUser("Dana"), teen: server.CreateUser("Maya"), eventID: uuid.New()}
	testserver.CreateCircle(f.parent, f.teen)
	f.defaults = object{
		"title": "Soccer", "start": "2026-06-10T21:00:00Z", "end": "2026-06-10T22:00:00Z",
		"timeZone": "America/New_York", "attendeeIds": []uuid.UUID{f.teen.ID},
	}
	return f
}

func (f family) getEventPath() string { return "/events/" + f.eventID.String() }

func (f family) getOccurrencePath(index int) string {
	return fmt.Sprintf("%s?occurrenceIndex=%d", f.getEventPath(), index)
}

// saveEvent saves eventID as the parent.
func (f family) saveEvent(overrides object) {
	f.parent.Put(f.getEventPath(), lo.Assign(f.defaults, overrides)).RequireSuccess()
}

func (f family) putOtherEvent(overrides object) testserver.Response {
	return f.parent.Put("/events/"+uuid.NewString(), lo.Assign(f.defaults, overrides))
}

func (f family) getEvent(viewer *testserver.User) api.CalendarEvent {
	return testserver.Decode[api.CalendarEvent](viewer.Get(f.getEventPath()))
}

func (f family) listMemberIDs() []uuid.UUID { return []uuid.UUID{f.parent.ID, f.teen.ID} }

func (f family) listPushTexts(user *testserver.User, pushType string) []string {
	return lo.Map(f.ListPushes(user, pushType), func(push notification.Push, _ int) string { return push.Title + ": " + push.Body })
}

func listEvents(viewer *testserver.User, fromDate, toDate string) []api.CalendarEvent {
	return testserver.Decode[api.CalendarEventList](viewer.Get(fmt.Sprintf("/events?from=%sT00:00:00Z&to=%sT00:00:00Z", fromDate, toDate))).Events
}

func listStarts(viewer *testserver.User, fromDate, toDate string) []string {
	return lo.Map(listEvents(viewer, fromDate, toDate), func(event api.CalendarEvent, _ int) string { return event.Start.Format(time.RFC3339) })
}

func listJuneStarts(viewer *testserver.User) []string {
	return listStarts(viewer, "2026-06-01", "2026-07-01")
}
