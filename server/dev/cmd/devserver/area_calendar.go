package main

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"github.com/samber/lo"

	"porchlight.app/server/dev/demofamily"
	"porchlight.app/server/dev/demotown"
	"porchlight.app/server/internal/calendar"
	"porchlight.app/server/internal/task"
)

func newCalendarArea(server *devServer) area {
	return area{
		registerRoutes: func(group *echo.Group) { group.POST("/calendar/imminent-event", server.postImminentEvent) },
		seed: func(ctx context.Context, family *demofamily.Family) error {
			if err := server.seedEvents(ctx, family); err != nil {
				return err
			}
			return server.seedTasks(ctx, family)
		},
	}
}

// postImminentEvent invites a member's circle to an event that is near enough to prompt them.
func (s *devServer) postImminentEvent(c echo.Context) error {
	var request struct{ EditorEmail string }
	if err := c.Bind(&request); err != nil {
		return err
	}
	ctx := c.Request().Context()
	editor, err := s.app.Accounts.GetUserByEmail(ctx, request.EditorEmail)
	if err != nil {
		return err
	}
	memberIDs, err := s.app.Circles.ListMemberIDs(ctx, editor.ID)
	if err != nil {
		return err
	}
	start, place := s.app.Clock.Now().Truncate(time.Minute).Add(13*time.Minute), s.demoRegion.Load().Landmarks[demotown.Downtown]
	return s.app.Calendar.SaveEvent(ctx, editor.ID, calendar.Draft{Event: calendar.Event{
		ID: uuid.New(), Title: "Ice cream", StartAt: start, EndAt: start.Add(time.Hour), TimeZone: editor.TimeZone,
		Lat: &place.Lat, Lng: &place.Lng, PlaceName: place.Name, AttendeeIDs: memberIDs,
	}})
}

func (s *devServer) seedEvents(ctx context.Context, family *demofamily.Family) error {
	type members = []*demofamily.Member
	year, month, today := s.app.Clock.Now().In(family.TimeZone).Date()
	for _, seed := range []struct {
		event                   calendar.Event
		dayOffset, hour, minute int
		duration                time.Duration
		landmarkID              demotown.LandmarkID
		attendees               members
	}{
		{
			calendar.Event{Title: "Soccer practice", RepeatsWeekly: true, Notes: "Field 3. Bring cleats and a water bottle."},
			0, 17, 30, 90 * time.Minute, demotown.SoccerField,
			members{family.Dana, family.Maya},
		},
		{calendar.Event{Title: "Piano lesson", RepeatsWeekly: true}, 0, 16, 0, 45 * time.Minute, demotown.Downtown, members{family.Leo}},
		{calendar.Event{Title: "Eye exam"}, 1, 10, 15, time.Hour, demotown.Office, members{family.Sam, family.Rosa}},
		{calendar.Event{Title: "Family dinner", RepeatsWeekly: true}, 2, 18, 30, 2 * time.Hour, demotown.GrandmotherHome, family.Members},
		{calendar.Event{Title: "Parent-teacher night"}, 5, 19, 0, time.Hour, demotown.School, members{family.Dana, family.Sam}},
		{calendar.Event{Title: "Rosa's birthday", IsAllDay: true}, 11, 12, 0, time.Hour, "", family.Members},
	} {
		event := seed.event
		event.ID, event.TimeZone = uuid.New(), family.TimeZone.String()
		event.StartAt = time.Date(year, month, today+seed.dayOffset, seed.hour, seed.minute, 0, 0, family.TimeZone)
		event.EndAt = event.StartAt.Add(seed.duration)
		event.AttendeeIDs = lo.Map(seed.attendees, func(member *demofamily.Member, _ int) uuid.UUID { return member.ID })
		if place, hasPlace := family.Landmarks[seed.landmarkID]; hasPlace {
			event.Lat, event.Lng = &place.Lat, &place.Lng
			event.PlaceName, event.PlaceAddress = place.Name, s.app.Geocoding.ReverseGeocode(place.Point)
		}
		if err := s.app.Calendar.SaveEvent(ctx, event.AttendeeIDs[0], calendar.Draft{Event: event}); err != nil {
			return err
		}
	}
	return nil
}

func (s *devServer) seedTasks(ctx context.Context, family *demofamily.Family) error {
	year, month, today := s.app.Clock.Now().In(family.TimeZone).Date()
	computeDate := func(dayOffset int) *time.Time {
		return new(time.Date(year, month, today+dayOffset, 0, 0, 0, 0, time.UTC))
	}
	doneTaskID := uuid.New()
	for _, seed := range []task.Task{
		{ID: uuid.New(), Title: "Return the library books", AssigneeID: &family.Maya.ID, Due: computeDate(-1)},
		{ID: uuid.New(), Title: "Take out the recycling", AssigneeID: &family.Leo.ID, Due: computeDate(0)},
		{ID: uuid.New(), Title: "Sign the field trip form", AssigneeID: &family.Dana.ID, Due: computeDate(3)},
		{ID: uuid.New(), Title: "Restock the hurricane kit"},
		{ID: doneTaskID, Title: "Pick up Rosa's prescription", AssigneeID: &family.Sam.ID},
	} {
		if err := s.app.Tasks.SaveTask(ctx, family.Dana.ID, seed); err != nil {
			return err
		}
	}
	return s.app.Tasks.SetDone(ctx, family.Sam.ID, doneTaskID, true)
}
