package httpapi

import (
	"bytes"
	"context"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/camera"
	"porchlight.app/server/internal/geo"
)

// CameraHandler serves /cameras.
type CameraHandler struct {
	Cameras *camera.Service
}

func (h *CameraHandler) ListCameras(_ context.Context, request api.ListCamerasRequestObject) (api.ListCamerasResponseObject, error) {
	cameras, status := h.Cameras.ListCameras(geo.Bounds(request.Params))
	return api.ListCameras200JSONResponse{Cameras: convertSlice(cameras, toRoadCamera), Source: toFeedStatus(status)}, nil
}

func (h *CameraHandler) GetCameraImage(ctx context.Context, request api.GetCameraImageRequestObject) (api.GetCameraImageResponseObject, error) {
	image, contentType, err := h.Cameras.FetchImage(ctx, getUserID(ctx), request.ID, request.ViewIndex)
	if err != nil {
		return nil, err
	}
	return api.GetCameraImage200ImageResponse{
		Body:          bytes.NewReader(image),
		ContentType:   contentType,
		ContentLength: int64(len(image)),
		Headers:       api.GetCameraImage200ResponseHeaders{CacheControl: "no-store"},
	}, nil
}

func toRoadCamera(summary camera.Summary) api.RoadCamera {
	return api.RoadCamera{ID: summary.ID, Name: summary.Name, Lat: summary.Point.Lat, Lng: summary.Point.Lng, ViewNames: summary.ViewNames}
}
