package httpapi

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"github.com/samber/lo"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/hazard"
	"porchlight.app/server/internal/shelter"
	"porchlight.app/server/internal/storm"
)

// StormHandler serves /storms.
type StormHandler struct {
	Storms *storm.Service
}

func (h *StormHandler) GetStorms(ctx context.Context, _ api.GetStormsRequestObject) (api.GetStormsResponseObject, error) {
	report, err := h.Storms.BuildReport(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	response := api.GetStorms200JSONResponse{
		UpdatedAt: report.ComputeUpdatedAt(),
		Feeds: api.StormFeeds{
			Alerts:   toFeedStatus(report.AlertStatus),
			Cyclones: toFeedStatus(report.CycloneStatus),
			Shelters: toFeedStatus(report.ShelterStatus),
		},
		Features:         convertSlice(report.Features, func(feature storm.Feature) api.StormFeature { return toStormFeature(feature, report.At) }),
		UnknownMemberIds: append([]uuid.UUID{}, report.UnknownMemberIDs...),
		Origin:           (*api.Coordinate)(report.Origin),
		Shelters:         convertSlice(report.Shelters, toOpenShelter),
	}
	if home := report.Home; home != nil {
		response.Home = &api.StormHome{Lat: home.Lat, Lng: home.Lng, EvacuationZone: lo.EmptyableToPtr(report.HomeZone), HasZoneData: report.HasZoneData}
	}
	return response, nil
}

func (h *StormHandler) GetEvacuationDestination(ctx context.Context, request api.GetEvacuationDestinationRequestObject) (api.GetEvacuationDestinationResponseObject, error) {
	result := h.Storms.FindEvacuationDestination(ctx, geo.Point{Lat: request.Params.Lat, Lng: request.Params.Lng})
	return api.GetEvacuationDestination200JSONResponse{
		Outcome:     api.EvacuationResultOutcome(result.Outcome),
		Destination: (*api.Coordinate)(result.Destination),
		ShelterName: lo.EmptyableToPtr(result.ShelterName),
	}, nil
}

func toStormFeature(source storm.Feature, now time.Time) api.StormFeature {
	feature := api.StormFeature{
		ID:                 source.ID,
		Kind:               api.StormFeatureKind(source.Kind),
		Level:              api.StormFeatureLevel(source.Level),
		Severity:           api.StormFeatureSeverity(source.Severity),
		Name:               source.Name,
		Advice:             source.Advice(),
		Instruction:        source.Instruction,
		RequiresShelterNow: source.RequiresShelterNow(),
		IsAlarm:            source.IsAlarm(),
		IssuedBy:           source.IssuedBy,
		StartsAt:           source.StartsAt,
		Expires:            source.EndsAt,
		Geometry:           api.StormGeometry{Type: api.StormGeometryTypeMultiPolygon, Coordinates: append(orb.MultiPolygon{}, source.Outline...)},
		Track:              convertSlice(source.ComputeTrack(), toStormTrackPoint),
		MaxWindMps:         lo.EmptyableToPtr(source.MaxWindMps),
		CoversHome:         source.CoversHome,
		HomeArrivalAt:      source.HomeArrivalAt,
		MemberIdsInPath:    append([]uuid.UUID{}, source.MemberIDsInPath...),
	}
	if source.IsMoving() {
		feature.HeadingDeg, feature.SpeedMps = &source.Motion.HeadingDeg, &source.Motion.SpeedMps
	}
	if source.HomeArrivalAt != nil {
		feature.TimeToHomeS = new(int(source.HomeArrivalAt.Sub(now).Seconds()))
	}
	return feature
}

func toStormTrackPoint(point hazard.TrackPoint) api.StormTrackPoint {
	return api.StormTrackPoint{Lat: point.Lat, Lng: point.Lng, At: point.At}
}

func toOpenShelter(source shelter.NearbyShelter) api.OpenShelter {
	return api.OpenShelter{
		ID:                     source.ID,
		Name:                   source.Name,
		Address:                source.Address,
		Lat:                    source.Point.Lat,
		Lng:                    source.Point.Lng,
		DistanceM:              int(source.DistanceM),
		AllowsPets:             source.AllowsPets,
		IsWheelchairAccessible: source.IsWheelchairAccessible,
	}
}
