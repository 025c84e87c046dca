package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/flight"
)

// FlightHandler serves /flights.
type FlightHandler struct {
	Flights *flight.Service
}

func (h *FlightHandler) ListFlights(ctx context.Context, _ api.ListFlightsRequestObject) (api.ListFlightsResponseObject, error) {
	flights, err := h.Flights.ListFlights(ctx, getUserID(ctx))
	return api.ListFlights200JSONResponse{IsConnected: h.Flights.IsConnected(), Flights: convertSlice(flights, toFlight)}, err
}

func (h *FlightHandler) AddFlight(ctx context.Context, request api.AddFlightRequestObject) (api.AddFlightResponseObject, error) {
	return api.AddFlight204Response{}, h.Flights.AddFlight(ctx, getUserID(ctx), request.Body.Number, request.Body.Date.Time)
}

func (h *FlightHandler) DeleteFlight(ctx context.Context, request api.DeleteFlightRequestObject) (api.DeleteFlightResponseObject, error) {
	return api.DeleteFlight204Response{}, h.Flights.DeleteFlight(ctx, getUserID(ctx), request.ID)
}

func toFlight(source *flight.Flight) api.Flight {
	leaveBy := toLeaveByFields(source.LeaveBy)
	return api.Flight{
		ID:                 source.ID,
		Number:             source.Number,
		Date:               types.Date{Time: source.Date},
		Status:             api.FlightStatus(source.Status),
		Origin:             toAirport(source.Origin),
		Destination:        toAirport(source.Destination),
		DepartureAt:        source.DepartureAt.UTC(),
		ScheduledArrivalAt: source.ScheduledArrivalAt.UTC(),
		ArrivalAt:          source.ArrivalAt.UTC(),
		IsDelayed:          source.IsDelayed(),
		Terminal:           lo.EmptyableToPtr(source.Terminal),
		BaggageClaim:       lo.EmptyableToPtr(source.BaggageClaim),
		UpdatedAt:          source.RefreshedAt.UTC(),
		IsStale:            source.IsStale,
		LeaveByStatus:      leaveBy.LeaveByStatus,
		LeaveBy:            leaveBy.LeaveBy,
		EtaS:               leaveBy.EtaS,
	}
}

func toAirport(source flight.Airport) api.Airport {
	return api.Airport{Code: source.Code, Name: source.Name, Lat: source.Lat, Lng: source.Lng}
}
