package httpapi

import (
	"context"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/hike"
)

// HikeHandler serves /hikes.
type HikeHandler struct{ Hikes *hike.Service }

func (h *HikeHandler) ListHikes(ctx context.Context, _ api.ListHikesRequestObject) (api.ListHikesResponseObject, error) {
	hikes, err := h.Hikes.ListHikes(ctx, getUserID(ctx))
	return api.ListHikes200JSONResponse{Hikes: convertSlice(hikes, toHikeSummary)}, err
}

func (h *HikeHandler) GetHike(ctx context.Context, request api.GetHikeRequestObject) (api.GetHikeResponseObject, error) {
	stored, err := h.Hikes.GetHike(ctx, getUserID(ctx), request.ID)
	return api.GetHike200JSONResponse{
		Name:           stored.Name,
		StartedAt:      stored.StartedAt.UTC(),
		DurationS:      stored.DurationS,
		DistanceM:      stored.DistanceM,
		ElevationGainM: stored.ElevationGainM,
		Points:         convertSlice(stored.Points, func(point hike.Point) api.HikePoint { return api.HikePoint(point) }),
	}, err
}

func (h *HikeHandler) SaveHike(ctx context.Context, request api.SaveHikeRequestObject) (api.SaveHikeResponseObject, error) {
	body := request.Body
	return api.SaveHike204Response{}, h.Hikes.SaveHike(ctx, hike.Hike{
		UserID:         getUserID(ctx),
		ID:             request.ID,
		Name:           body.Name,
		StartedAt:      body.StartedAt,
		DurationS:      body.DurationS,
		DistanceM:      body.DistanceM,
		ElevationGainM: body.ElevationGainM,
		Points:         convertSlice(body.Points, func(point api.HikePoint) hike.Point { return hike.Point(point) }),
	})
}

func (h *HikeHandler) DeleteHike(ctx context.Context, request api.DeleteHikeRequestObject) (api.DeleteHikeResponseObject, error) {
	return api.DeleteHike204Response{}, h.Hikes.DeleteHike(ctx, getUserID(ctx), request.ID)
}

func toHikeSummary(source hike.Hike) api.HikeSummary {
	return api.HikeSummary{
		ID:             source.ID,
		Name:           source.Name,
		StartedAt:      source.StartedAt.UTC(),
		DurationS:      source.DurationS,
		DistanceM:      source.DistanceM,
		ElevationGainM: source.ElevationGainM,
	}
}
