package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/calendar"
)

// CalendarHandler serves /events and /circle/next-events.
type CalendarHandler struct {
	Calendar *calendar.Service
}

func (h *CalendarHandler) ListEvents(ctx context.Context, request api.ListEventsRequestObject) (api.ListEventsResponseObject, error) {
	occurrences, err := h.Calendar.ListOccurrences(ctx, getUserID(ctx), request.Params.From, request.Params.To)
	return api.ListEvents200JSONResponse{Events: convertSlice(occurrences, toCalendarEvent)}, err
}

func (h *CalendarHandler) GetEvent(ctx context.Context, request api.GetEventRequestObject) (api.GetEventResponseObject, error) {
	key := calendar.OccurrenceKey{EventID: request.ID, Index: lo.FromPtr(request.Params.OccurrenceIndex)}
	occurrence, err := h.Calendar.GetOccurrence(ctx, getUserID(ctx), key)
	if err != nil {
		return nil, err
	}
	return api.GetEvent200JSONResponse(toCalendarEvent(occurrence)), nil
}

func (h *CalendarHandler) ListNextEvents(ctx context.Context, _ api.ListNextEventsRequestObject) (api.ListNextEventsResponseObject, error) {
	nextEvents, err := h.Calendar.ListNextEvents(ctx, getUserID(ctx))
	return api.ListNextEvents200JSONResponse{Members: convertSlice(nextEvents, func(next calendar.NextEvent) api.MemberNextEvent {
		return api.MemberNextEvent{UserID: next.UserID, Event: toCalendarEvent(next.Occurrence)}
	})}, err
}

func (h *CalendarHandler) SaveEvent(ctx context.Context, request api.SaveEventRequestObject) (api.SaveEventResponseObject, error) {
	body := request.Body
	draft := calendar.Draft{
		OccurrenceIndex: lo.FromPtr(request.Params.OccurrenceIndex),
		Event: calendar.Event{
			ID:            request.ID,
			Title:         body.Title,
			Notes:         lo.FromPtr(body.Notes),
			StartAt:       body.Start,
			EndAt:         body.End,
			TimeZone:      body.TimeZone,
			IsAllDay:      lo.FromPtr(body.IsAllDay),
			Lat:           body.Lat,
			Lng:           body.Lng,
			PlaceName:     lo.FromPtr(body.PlaceName),
			PlaceAddress:  lo.FromPtr(body.PlaceAddress),
			RepeatsWeekly: lo.FromPtr(body.RepeatsWeekly),
			RepeatsUntil:  fromOptionalDate(body.RepeatsUntil),
			AttendeeIDs:   body.AttendeeIds,
		},
	}
	if body.Replaces != nil {
		draft.Replaces = &calendar.OccurrenceKey{EventID: body.Replaces.ID, Index: body.Replaces.OccurrenceIndex}
	}
	return api.SaveEvent204Response{}, h.Calendar.SaveEvent(ctx, getUserID(ctx), draft)
}

func (h *CalendarHandler) DeleteEvent(ctx context.Context, request api.DeleteEventRequestObject) (api.DeleteEventResponseObject, error) {
	if index := request.Params.OccurrenceIndex; index != nil {
		key := calendar.OccurrenceKey{EventID: request.ID, Index: *index}
		return api.DeleteEvent204Response{}, h.Calendar.DeleteOccurrence(ctx, getUserID(ctx), key)
	}
	return api.DeleteEvent204Response{}, h.Calendar.DeleteEvent(ctx, getUserID(ctx), request.ID)
}

func toCalendarEvent(occurrence calendar.Occurrence) api.CalendarEvent {
	event, leaveBy := occurrence.Event, toLeaveByFields(occurrence.LeaveBy)
	startDate, endDate := occurrence.ComputeDates()
	return api.CalendarEvent{
		ID:              event.ID,
		OccurrenceIndex: occurrence.Index,
		CircleID:        event.CircleID,
		Title:           event.Title,
		Notes:           lo.EmptyableToPtr(event.Notes),
		Start:           occurrence.Start.UTC(),
		End:             occurrence.End.UTC(),
		StartDate:       types.Date{Time: startDate},
		EndDate:         types.Date{Time: endDate},
		TimeZone:        event.TimeZone,
		IsAllDay:        &event.IsAllDay,
		Lat:             event.Lat,
		Lng:             event.Lng,
		PlaceName:       lo.EmptyableToPtr(event.PlaceName),
		PlaceAddress:    lo.EmptyableToPtr(event.PlaceAddress),
		RepeatsWeekly:   &event.RepeatsWeekly,
		RepeatsUntil:    toOptionalDate(event.RepeatsUntil),
		AttendeeIds:     event.AttendeeIDs,
		LeaveByStatus:   leaveBy.LeaveByStatus,
		LeaveBy:         leaveBy.LeaveBy,
		EtaS:            leaveBy.EtaS,
	}
}
