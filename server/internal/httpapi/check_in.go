package httpapi

import (
	"context"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/checkin"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/sos"
)

// CheckInHandler serves /check-ins.
type CheckInHandler struct {
	CheckIns *checkin.Service
	Clock    clockwork.Clock
}

func (h *CheckInHandler) ListCheckIns(ctx context.Context, _ api.ListCheckInsRequestObject) (api.ListCheckInsResponseObject, error) {
	checkIns, err := h.CheckIns.ListPending(ctx, getUserID(ctx))
	return api.ListCheckIns200JSONResponse{CheckIns: convertSlice(checkIns, toCheckIn)}, err
}

func (h *CheckInHandler) CreateCheckIn(ctx context.Context, request api.CreateCheckInRequestObject) (api.CreateCheckInResponseObject, error) {
	body := request.Body
	startedAt := sos.CorrectStartTime(body.StartedAt, body.SentAt, h.Clock.Now())
	lat, lng := geo.SplitOptionalPoint(sos.SanitizePoint(body.Lat, body.Lng))
	created, err := h.CheckIns.CreateCheckIn(ctx, checkin.CheckIn{
		ID:         body.ID,
		UserID:     getUserID(ctx),
		Kind:       sos.Cause(body.Kind),
		Note:       lo.FromPtr(body.Note),
		Lat:        lat,
		Lng:        lng,
		StartedAt:  startedAt,
		DeadlineAt: startedAt.Add(time.Duration(body.TimeoutS) * time.Second),
	})
	return api.CreateCheckIn200JSONResponse{CurrentCheckInJSONResponse: api.CurrentCheckInJSONResponse(toCheckIn(created))}, err
}

func (h *CheckInHandler) ExtendCheckIn(ctx context.Context, request api.ExtendCheckInRequestObject) (api.ExtendCheckInResponseObject, error) {
	extended, err := h.CheckIns.ExtendCheckIn(ctx, getUserID(ctx), request.ID, time.Duration(request.Body.TimeoutS)*time.Second)
	return api.ExtendCheckIn200JSONResponse{CurrentCheckInJSONResponse: api.CurrentCheckInJSONResponse(toCheckIn(extended))}, err
}

func (h *CheckInHandler) ConfirmCheckIn(ctx context.Context, request api.ConfirmCheckInRequestObject) (api.ConfirmCheckInResponseObject, error) {
	confirmed, err := h.CheckIns.ConfirmCheckIn(ctx, getUserID(ctx), request.ID)
	return api.ConfirmCheckIn200JSONResponse{CurrentCheckInJSONResponse: api.CurrentCheckInJSONResponse(toCheckIn(confirmed))}, err
}

func toCheckIn(source checkin.CheckIn) api.CheckIn {
	return api.CheckIn{
		ID:         source.ID,
		Kind:       api.CheckInKind(source.Kind),
		Note:       source.Note,
		State:      api.CheckInState(source.State),
		StartedAt:  source.StartedAt,
		DeadlineAt: source.DeadlineAt,
	}
}
