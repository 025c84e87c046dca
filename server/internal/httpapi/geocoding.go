package httpapi

import (
	"context"

	"github.com/samber/lo"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/geocoding"
)

// GeocodingHandler serves place search and reverse geocoding.
type GeocodingHandler struct {
	Geocoding *geocoding.Service
}

func (h *GeocodingHandler) SearchPlaces(_ context.Context, request api.SearchPlacesRequestObject) (api.SearchPlacesResponseObject, error) {
	results := h.Geocoding.SearchPlaces(request.Params.Q, geo.NewOptionalPoint(request.Params.Lat, request.Params.Lng))
	return api.SearchPlaces200JSONResponse{Results: convertSlice(results, toPlaceSearchResult), HasMapData: h.Geocoding.HasMapData()}, nil
}

func (h *GeocodingHandler) ReverseGeocode(_ context.Context, request api.ReverseGeocodeRequestObject) (api.ReverseGeocodeResponseObject, error) {
	name := h.Geocoding.ReverseGeocode(geo.Point{Lat: request.Params.Lat, Lng: request.Params.Lng})
	return api.ReverseGeocode200JSONResponse{Name: lo.EmptyableToPtr(name)}, nil
}

func toPlaceSearchResult(result geocoding.Result) api.PlaceSearchResult {
	return api.PlaceSearchResult{
		Kind:   api.PlaceSearchResultKind(result.Kind),
		Name:   result.Name,
		Detail: result.Detail,
		Lat:    result.Lat,
		Lng:    result.Lng,
	}
}
