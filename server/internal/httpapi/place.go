package httpapi

import (
	"context"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/geocoding"
	"porchlight.app/server/internal/place"
)

// PlaceHandler serves the saved places.
type PlaceHandler struct {
	Places    *place.Service
	Geocoding *geocoding.Service
}

func (h *PlaceHandler) ListPlaces(ctx context.Context, _ api.ListPlacesRequestObject) (api.ListPlacesResponseObject, error) {
	places, err := h.getCurrentPlaces(ctx)
	return api.ListPlaces200JSONResponse{CurrentPlacesJSONResponse: places}, err
}

func (h *PlaceHandler) SavePlace(ctx context.Context, request api.SavePlaceRequestObject) (api.SavePlaceResponseObject, error) {
	err := h.Places.SavePlace(ctx, place.Place{
		Point:    geo.Point{Lat: request.Body.Lat, Lng: request.Body.Lng},
		ID:       request.ID,
		OwnerID:  getUserID(ctx),
		IsShared: request.Body.IsShared,
		Name:     request.Body.Name,
		RadiusM:  request.Body.RadiusM,
	})
	if err != nil {
		return nil, err
	}
	places, err := h.getCurrentPlaces(ctx)
	return api.SavePlace200JSONResponse{CurrentPlacesJSONResponse: places}, err
}

func (h *PlaceHandler) DeletePlace(ctx context.Context, request api.DeletePlaceRequestObject) (api.DeletePlaceResponseObject, error) {
	return api.DeletePlace204Response{}, h.Places.DeletePlace(ctx, getUserID(ctx), request.ID)
}

func (h *PlaceHandler) getCurrentPlaces(ctx context.Context) (api.CurrentPlacesJSONResponse, error) {
	places, err := h.Places.ListPlaces(ctx, getUserID(ctx))
	return api.CurrentPlacesJSONResponse{Places: convertSlice(places, func(saved place.Place) api.Place {
		return api.Place{
			ID:       saved.ID,
			OwnerID:  saved.OwnerID,
			CircleID: saved.CircleID,
			Name:     saved.Name,
			Lat:      saved.Lat,
			Lng:      saved.Lng,
			RadiusM:  saved.RadiusM,
			Address:  h.Geocoding.ReverseGeocode(saved.Point),
		}
	})}, err
}
