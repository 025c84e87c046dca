package httpapi

import (
	"context"

	"github.com/samber/lo"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/drive"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/placename"
)

// DriveHandler serves /drives.
type DriveHandler struct {
	Drives     *drive.Service
	PlaceNames *placename.Service
}

func (h *DriveHandler) ListDrives(ctx context.Context, request api.ListDrivesRequestObject) (api.ListDrivesResponseObject, error) {
	resolveName, err := h.PlaceNames.CreateResolver(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	page, err := h.Drives.ListDrives(ctx, getUserID(ctx), request.Params.Before)
	drives := convertSlice(page.Drives, func(source drive.Drive) api.PastDrive {
		return api.PastDrive{
			StartedAt:   source.StartedAt,
			EndedAt:     source.EndedAt,
			StartName:   lo.EmptyableToPtr(resolveName(source.Path[0])),
			EndName:     lo.EmptyableToPtr(resolveName(source.Path[len(source.Path)-1])),
			DistanceM:   source.DistanceM,
			TopSpeedMps: source.TopSpeedMps,
			Polyline:    geo.EncodePolyline(source.Path),
		}
	})
	return api.ListDrives200JSONResponse{Drives: drives, NextBefore: page.NextBefore}, err
}
