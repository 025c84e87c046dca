package httpapi

import (
	"context"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/car"
)

// CarHandler serves /car.
type CarHandler struct {
	Cars *car.Service
}

func (h *CarHandler) GetCarStatus(ctx context.Context, _ api.GetCarStatusRequestObject) (api.GetCarStatusResponseObject, error) {
	response := api.GetCarStatus200JSONResponse{IsConnected: h.Cars.IsConnected()}
	linked, err := h.Cars.FindCar(ctx, getUserID(ctx))
	if linked != nil {
		response.Car = &api.Car{Name: linked.Name, IsStale: linked.IsStale, State: toCarState(linked.State)}
	}
	return response, err
}

func (h *CarHandler) LinkCar(ctx context.Context, request api.LinkCarRequestObject) (api.LinkCarResponseObject, error) {
	return api.LinkCar204Response{}, h.Cars.LinkCar(ctx, getUserID(ctx), request.Body.PairingCode)
}

func (h *CarHandler) UnlinkCar(ctx context.Context, _ api.UnlinkCarRequestObject) (api.UnlinkCarResponseObject, error) {
	return api.UnlinkCar204Response{}, h.Cars.UnlinkCar(ctx, getUserID(ctx))
}

func (h *CarHandler) SendCarDestination(ctx context.Context, request api.SendCarDestinationRequestObject) (api.SendCarDestinationResponseObject, error) {
	return api.SendCarDestination204Response{}, h.Cars.SendDestination(ctx, getUserID(ctx), fromWaypoint(*request.Body))
}

func toCarState(source *car.State) *api.CarState {
	if source == nil {
		return nil
	}
	state := &api.CarState{IsMoving: source.IsMoving, RangeM: source.RangeM, IsLocked: source.IsLocked, ReportedAt: source.ReportedAt.UTC()}
	if position := source.ParkedPosition; position != nil {
		state.ParkedPosition = &api.Coordinate{Lat: position.Lat, Lng: position.Lng}
	}
	return state
}
