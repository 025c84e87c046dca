package httpapi

import (
	"context"

	"github.com/samber/lo"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/routing"
	"porchlight.app/server/internal/trip"
)

// TripHandler serves /trips.
type TripHandler struct {
	Trips *trip.Service
}

func (h *TripHandler) StartTrip(ctx context.Context, request api.StartTripRequestObject) (api.StartTripResponseObject, error) {
	body := request.Body
	started, err := h.Trips.StartTrip(ctx,
		trip.Trip{
			ID:           body.ID,
			UserID:       getUserID(ctx),
			Destination:  geo.Point{Lat: body.DestLat, Lng: body.DestLng},
			DestName:     body.DestName,
			IgnoresCrime: lo.FromPtr(body.IgnoresCrime),
		},
		trip.Departure{Origin: geo.Point{Lat: body.OriginLat, Lng: body.OriginLng}, HeadingDeg: body.Heading, Kind: routing.Kind(body.Kind)},
	)
	if err != nil {
		return nil, err
	}
	return api.StartTrip200JSONResponse{CurrentTripJSONResponse: api.CurrentTripJSONResponse(toTrip(started))}, nil
}

func (h *TripHandler) GetActiveTrip(ctx context.Context, _ api.GetActiveTripRequestObject) (api.GetActiveTripResponseObject, error) {
	active, err := h.Trips.FindActiveTrip(ctx, getUserID(ctx))
	if active == nil || err != nil {
		return api.GetActiveTrip200JSONResponse{}, err
	}
	return api.GetActiveTrip200JSONResponse{Trip: new(toTrip(*active))}, nil
}

func (h *TripHandler) ReplanTrip(ctx context.Context, request api.ReplanTripRequestObject) (api.ReplanTripResponseObject, error) {
	body := request.Body
	departure := trip.Departure{Origin: geo.Point{Lat: body.OriginLat, Lng: body.OriginLng}, HeadingDeg: body.Heading, Kind: routing.Kind(body.Kind)}
	replanned, err := h.Trips.ReplanTrip(ctx, getUserID(ctx), request.ID, departure)
	if err != nil {
		return nil, err
	}
	return api.ReplanTrip200JSONResponse{CurrentTripJSONResponse: api.CurrentTripJSONResponse(toTrip(replanned))}, nil
}

func (h *TripHandler) EndTrip(ctx context.Context, request api.EndTripRequestObject) (api.EndTripResponseObject, error) {
	return api.EndTrip204Response{}, h.Trips.EndTrip(ctx, getUserID(ctx), request.ID)
}

func toTrip(source trip.Trip) api.Trip {
	toStoredRoute := func(route trip.Route) api.Route {
		converted := toRoute(route.Route)
		converted.ID = &route.ID
		return converted
	}
	return api.Trip{
		ID:            source.ID,
		State:         api.TripState(source.State),
		DestLat:       source.Destination.Lat,
		DestLng:       source.Destination.Lng,
		DestName:      source.DestName,
		IgnoresCrime:  source.IgnoresCrime,
		StartedAt:     source.StartedAt,
		PlannedAt:     source.PlannedAt,
		ActiveRouteID: source.ActiveRouteID,
		Routes:        convertSlice(source.Routes, toStoredRoute),
		Sources:       toRouteSources(source.Sources),
	}
}
