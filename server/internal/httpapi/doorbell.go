package httpapi

import (
	"context"
	"io"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/doorbell"
)

// DoorbellHandler serves /doorbell.
type DoorbellHandler struct {
	Doorbells *doorbell.Service
}

func (h *DoorbellHandler) GetDoorbellStatus(ctx context.Context, _ api.GetDoorbellStatusRequestObject) (api.GetDoorbellStatusResponseObject, error) {
	doorbells, err := h.Doorbells.ListDoorbells(ctx, getUserID(ctx))
	return api.GetDoorbellStatus200JSONResponse{
		IsConnected: h.Doorbells.IsConnected(),
		Doorbells: convertSlice(doorbells, func(linked doorbell.Doorbell) api.Doorbell {
			return api.Doorbell{OwnerID: linked.OwnerID, Name: linked.Name}
		}),
	}, err
}

func (h *DoorbellHandler) LinkDoorbell(ctx context.Context, request api.LinkDoorbellRequestObject) (api.LinkDoorbellResponseObject, error) {
	return api.LinkDoorbell204Response{}, h.Doorbells.LinkDoorbell(ctx, getUserID(ctx), request.Body.PairingCode)
}

func (h *DoorbellHandler) UnlinkDoorbell(ctx context.Context, _ api.UnlinkDoorbellRequestObject) (api.UnlinkDoorbellResponseObject, error) {
	return api.UnlinkDoorbell204Response{}, h.Doorbells.UnlinkDoorbell(ctx, getUserID(ctx))
}

func (h *DoorbellHandler) ListDoorbellRings(ctx context.Context, _ api.ListDoorbellRingsRequestObject) (api.ListDoorbellRingsResponseObject, error) {
	rings, err := h.Doorbells.ListRings(ctx, getUserID(ctx))
	return api.ListDoorbellRings200JSONResponse{Rings: convertSlice(rings, toDoorbellRing)}, err
}

func (h *DoorbellHandler) ReceiveDoorbellRing(ctx context.Context, _ api.ReceiveDoorbellRingRequestObject) (api.ReceiveDoorbellRingResponseObject, error) {
	// A signature covers the exact bytes, so the body is not decoded here.
	request := getEchoContext(ctx).Request()
	body, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, err
	}
	return api.ReceiveDoorbellRing204Response{}, h.Doorbells.ReceiveRing(ctx, request.Header, body)
}

func toDoorbellRing(ring doorbell.Ring) api.DoorbellRing {
	return api.DoorbellRing{
		ID:      ring.ID,
		OwnerID: ring.OwnerID,
		RangAt:  ring.RangAt,
		Presences: convertSlice(ring.Presences, func(presence doorbell.Presence) api.DoorbellPresence {
			return api.DoorbellPresence{UserID: presence.UserID, Status: api.DoorbellPresenceStatus(presence.Status)}
		}),
	}
}
