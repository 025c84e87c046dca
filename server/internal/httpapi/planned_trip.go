package httpapi

import (
	"context"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/plannedtrip"
	"porchlight.app/server/internal/routing"
	"porchlight.app/server/internal/textutil"
)

// PlannedTripHandler serves /planned-trips and /routes/departures.
type PlannedTripHandler struct {
	PlannedTrips *plannedtrip.Service
}

func (h *PlannedTripHandler) ListPlannedTrips(ctx context.Context, _ api.ListPlannedTripsRequestObject) (api.ListPlannedTripsResponseObject, error) {
	trips, err := h.PlannedTrips.ListTrips(ctx, getUserID(ctx))
	return api.ListPlannedTrips200JSONResponse{Trips: convertSlice(trips, toPlannedTrip)}, err
}

func (h *PlannedTripHandler) SavePlannedTrip(ctx context.Context, request api.SavePlannedTripRequestObject) (api.SavePlannedTripResponseObject, error) {
	body := request.Body
	trip := plannedtrip.PlannedTrip{UserID: getUserID(ctx), ID: request.ID, Destination: fromWaypoint(body.Destination), DepartAt: body.DepartAt}
	if body.Origin != nil {
		trip.Origin = new(fromWaypoint(*body.Origin))
	}
	return api.SavePlannedTrip204Response{}, h.PlannedTrips.SaveTrip(ctx, trip)
}

func (h *PlannedTripHandler) DeletePlannedTrip(ctx context.Context, request api.DeletePlannedTripRequestObject) (api.DeletePlannedTripResponseObject, error) {
	return api.DeletePlannedTrip204Response{}, h.PlannedTrips.DeleteTrip(ctx, getUserID(ctx), request.ID)
}

func (h *PlannedTripHandler) CompareDepartures(ctx context.Context, request api.CompareDeparturesRequestObject) (api.CompareDeparturesResponseObject, error) {
	body := request.Body
	departures, err := h.PlannedTrips.CompareDepartures(ctx, routing.Request{
		Origin:      geo.Point{Lat: body.OriginLat, Lng: body.OriginLng},
		Destination: geo.Point{Lat: body.DestLat, Lng: body.DestLng},
		DepartAt:    body.DepartAt,
	})
	return api.CompareDepartures200JSONResponse{Departures: convertSlice(departures, toDepartureOption)}, err
}

func toPlannedTrip(source plannedtrip.PlannedTrip) api.PlannedTrip {
	trip := api.PlannedTrip{ID: source.ID, Destination: toWaypoint(source.Destination), DepartAt: source.DepartAt.UTC()}
	if source.Origin != nil {
		trip.Origin = new(toWaypoint(*source.Origin))
	}
	return trip
}

func toDepartureOption(source plannedtrip.Departure) api.DepartureOption {
	return api.DepartureOption{
		DepartAt: source.DepartAt.UTC(),
		Routes: convertSlice(source.Routes, func(route routing.Route) api.DepartureRoute {
			return api.DepartureRoute{Kind: api.RouteKind(route.Kind), EtaS: route.EtaS, SafetyScore: route.SafetyScore}
		}),
	}
}

func toWaypoint(source geo.Waypoint) api.Waypoint {
	return api.Waypoint{Name: source.Name, Lat: source.Lat, Lng: source.Lng}
}

func fromWaypoint(source api.Waypoint) geo.Waypoint {
	return geo.Waypoint{Name: textutil.CollapseSpaces(source.Name), Point: geo.Point{Lat: source.Lat, Lng: source.Lng}}
}
