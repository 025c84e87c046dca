package httpapi

import (
	"context"

	"github.com/samber/lo"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/routing"
)

// RouteHandler serves /routes.
type RouteHandler struct {
	Routes *routing.Service
}

func (h *RouteHandler) PlanRoutes(ctx context.Context, request api.PlanRoutesRequestObject) (api.PlanRoutesResponseObject, error) {
	body := request.Body
	routePlan, err := h.Routes.PlanRoutes(ctx, routing.Request{
		Origin:       geo.Point{Lat: body.OriginLat, Lng: body.OriginLng},
		Destination:  geo.Point{Lat: body.DestLat, Lng: body.DestLng},
		DepartAt:     lo.FromPtr(body.DepartAt),
		HeadingDeg:   body.Heading,
		IgnoresCrime: lo.FromPtr(body.IgnoresCrime),
	})
	if err != nil {
		return nil, err
	}
	return api.PlanRoutes200JSONResponse{Routes: convertSlice(routePlan.Routes, toRoute), Sources: toRouteSources(routePlan.Sources)}, nil
}

func toRoute(route routing.Route) api.Route {
	return api.Route{
		Kind:                     api.RouteKind(route.Kind),
		SameAs:                   lo.EmptyableToPtr(api.RouteKind(route.SameAs)),
		Polyline:                 route.Polyline,
		DistanceM:                route.DistanceM,
		EtaS:                     route.EtaS,
		SafetyScore:              route.SafetyScore,
		ExposureReductionPercent: route.ExposureReductionPercent,
		CrimeCoveragePercent:     route.CrimeCoveragePercent,
		LaneClosureCount:         route.LaneClosureCount,
		Steps:                    convertSlice(route.Steps, toRouteStep),
		Segments:                 convertSlice(route.Segments, toRouteSegment),
	}
}

func toRouteStep(step routing.Step) api.RouteStep {
	return api.RouteStep{
		Maneuver:    api.RouteManeuver(step.Maneuver),
		Instruction: step.Instruction,
		StreetName:  step.StreetName,
		Lat:         step.Point.Lat,
		Lng:         step.Point.Lng,
		StartM:      step.StartM,
		StartS:      step.StartS,
	}
}

func toRouteSegment(segment routing.Segment) api.RouteSegment {
	converted := api.RouteSegment{
		StartS:     segment.StartS,
		StartM:     segment.StartM,
		StreetName: segment.StreetName,
		Closures:   lo.CoalesceSliceOrEmpty(segment.Closures),
		Alerts:     lo.CoalesceSliceOrEmpty(segment.Alerts),
		Cameras:    convertSlice(segment.Cameras, toRoadCamera),
	}
	if forecast := segment.Forecast; forecast != nil {
		converted.Weather, converted.TemperatureC = &forecast.Summary, &forecast.TemperatureC
	}
	return converted
}

func toRouteSources(sources routing.Sources) api.RouteSources {
	return api.RouteSources{
		Weather:  toFeedStatus(sources.Weather),
		Alerts:   toFeedStatus(sources.Alerts),
		Closures: toFeedStatus(sources.Closures),
		Cameras:  toFeedStatus(sources.Cameras),
	}
}
