package httpapi

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/realtime"
	"porchlight.app/server/internal/sos"
)

// SOSHandler serves /sos and /live.
type SOSHandler struct {
	SOS   *sos.Service
	Clock clockwork.Clock
}

func (h *SOSHandler) ListSosEvents(ctx context.Context, _ api.ListSosEventsRequestObject) (api.ListSosEventsResponseObject, error) {
	events, err := h.SOS.ListOpenEvents(ctx, getUserID(ctx))
	return api.ListSosEvents200JSONResponse{Events: convertSlice(events, ToSosEvent)}, err
}

func (h *SOSHandler) GetSosEvent(ctx context.Context, request api.GetSosEventRequestObject) (api.GetSosEventResponseObject, error) {
	event, err := h.getEventResponse(ctx, request.ID)
	return api.GetSosEvent200JSONResponse{CurrentSosEventJSONResponse: event}, err
}

func (h *SOSHandler) RaiseSos(ctx context.Context, request api.RaiseSosRequestObject) (api.RaiseSosResponseObject, error) {
	body := request.Body
	startedAt := sos.CorrectStartTime(body.StartedAt, body.SentAt, h.Clock.Now())
	err := h.SOS.RaiseEvent(ctx, sos.Trigger{
		ID:        body.ID,
		UserID:    getUserID(ctx),
		Cause:     lo.Ternary(body.Type == api.SosTypeCrash, sos.CauseCrash, sos.CauseManual),
		StartedAt: startedAt,
		Point:     sos.SanitizePoint(body.Lat, body.Lng),
		LocatedAt: startedAt,
	})
	if err != nil {
		return nil, err
	}
	event, err := h.getEventResponse(ctx, body.ID)
	return api.RaiseSos200JSONResponse{CurrentSosEventJSONResponse: event}, err
}

func (h *SOSHandler) AcknowledgeSos(ctx context.Context, request api.AcknowledgeSosRequestObject) (api.AcknowledgeSosResponseObject, error) {
	if err := h.SOS.AcknowledgeEvent(ctx, getUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	event, err := h.getEventResponse(ctx, request.ID)
	return api.AcknowledgeSos200JSONResponse{CurrentSosEventJSONResponse: event}, err
}

func (h *SOSHandler) StopSos(ctx context.Context, request api.StopSosRequestObject) (api.StopSosResponseObject, error) {
	if err := h.SOS.StopEvent(ctx, getUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	event, err := h.getEventResponse(ctx, request.ID)
	return api.StopSos200JSONResponse{CurrentSosEventJSONResponse: event}, err
}

// HandleAckFrame is the FrameHandler of sos:ack.
func (h *SOSHandler) HandleAckFrame(ctx context.Context, connection *realtime.Connection, payload []byte) error {
	var frame api.SosAckRequestFrame
	if err := json.Unmarshal(payload, &frame); err != nil {
		return errInvalidRequest.WithDetail("data.sosId: %v", err)
	}
	return h.SOS.AcknowledgeEvent(ctx, connection.UserID, frame.Data.SosID)
}

func (h *SOSHandler) getEventResponse(ctx context.Context, id uuid.UUID) (api.CurrentSosEventJSONResponse, error) {
	event, err := h.SOS.GetEvent(ctx, getUserID(ctx), id)
	return api.CurrentSosEventJSONResponse(ToSosEvent(event)), err
}

// ToSosEvent converts event for a response or a frame.
func ToSosEvent(event sos.Event) api.SosEvent {
	return api.SosEvent{
		ID:          event.ID,
		UserID:      event.UserID,
		DisplayName: event.Sender.DisplayName,
		Phone:       event.Sender.Phone,
		AvatarURL:   toAvatarURL(event.Sender.AvatarID),
		Type:        lo.Ternary(event.Cause == sos.CauseCrash, api.SosTypeCrash, api.SosTypeSos),
		Cause:       api.SosCause(event.Cause),
		Note:        event.Note,
		State:       api.SosEventState(event.State),
		Lat:         event.Lat,
		Lng:         event.Lng,
		Position:    toSosPosition(event.Position),
		StartedAt:   event.StartedAt,
		AlertedAt:   event.AlertedAt,
		EndedAt:     event.EndedAt,
		Recipients:  convertSlice(event.Recipients, toSosRecipient),
		Acks: convertSlice(event.ListResponders(), func(responder sos.Recipient) api.SosAck {
			return api.SosAck{SosID: event.ID, ContactID: responder.ContactID, At: *responder.AcknowledgedAt}
		}),
	}
}

func toSosRecipient(recipient sos.Recipient) api.SosRecipient {
	return api.SosRecipient{
		ContactID: recipient.ContactID,
		Name:      recipient.Name,
		AvatarURL: toAvatarURL(recipient.AvatarID),
		Channel:   api.SosRecipientChannel(recipient.Channel),
		Delivery:  api.SosRecipientDelivery(recipient.Delivery),
	}
}

func toSosPosition(position *sos.Position) *api.SosPosition {
	if position == nil {
		return nil
	}
	return &api.SosPosition{
		Lat:       position.Lat,
		Lng:       position.Lng,
		At:        position.At,
		AccuracyM: position.AccuracyM,
		Battery:   position.Battery,
		Address:   position.Address,
	}
}
