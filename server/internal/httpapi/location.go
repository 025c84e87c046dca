package httpapi

import (
	"context"
	"encoding/json"
	"math"

	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/geocoding"
	"porchlight.app/server/internal/location"
	"porchlight.app/server/internal/realtime"
	"porchlight.app/server/internal/risk"
	"porchlight.app/server/internal/sharing"
)

const unknownMeasurement = -1

// LocationHandler serves pings and the circle's map, over HTTP and as frames.
type LocationHandler struct {
	Locations *location.Service
	Risk      *risk.Service
	Geocoding *geocoding.Service
	Hub       *realtime.Hub
	Clock     clockwork.Clock
}

func (h *LocationHandler) UploadPings(ctx context.Context, request api.UploadPingsRequestObject) (api.UploadPingsResponseObject, error) {
	rejections, err := h.Locations.RecordPings(ctx, getUserID(ctx), convertSlice(request.Body.Pings, decodePing))
	return api.UploadPings200JSONResponse{Rejected: convertSlice(rejections, toPingRejection)}, err
}

func (h *LocationHandler) GetCircleMap(ctx context.Context, _ api.GetCircleMapRequestObject) (api.GetCircleMapResponseObject, error) {
	members, err := h.Locations.ListVisibleMembers(ctx, getUserID(ctx))
	members = lo.Reject(members, func(member location.Member, _ int) bool { return member.Visibility == sharing.Hidden })
	return api.GetCircleMap200JSONResponse{Members: convertSlice(members, h.toMapMember)}, err
}

// PublishPingUpdates is the location.Listener that sends ping:update frames.
func (h *LocationHandler) PublishPingUpdates(ctx context.Context, updates []location.Update) error {
	audiences, err := h.Locations.ListAudiences(ctx, updates)
	for member, viewerIDs := range audiences {
		frame := realtime.Frame{Type: string(api.PingUpdateFrameTypePingUpdate), Data: h.toMapMember(member)}
		h.Hub.PublishLocation(ctx, frame, member.UserID, viewerIDs...)
	}
	return err
}

func (h *LocationHandler) toMapMember(member location.Member) api.MapMember {
	result := api.MapMember{UserID: member.UserID, Status: api.MemberStatus(member.Status)}
	fix := member.Fix
	if fix == nil {
		return result
	}
	result.Lat, result.Lng, result.At, result.AccuracyM = &fix.Lat, &fix.Lng, &fix.At, &fix.AccuracyM
	result.SpeedMps, result.Heading, result.Battery = fix.SpeedMps, fix.HeadingDeg, fix.Battery
	result.Address = lo.EmptyableToPtr(h.Geocoding.ReverseGeocode(fix.Point))
	// A low score for a place that the member may have left would read as safe.
	if member.CanViewScore && member.Status != location.StatusStale {
		result.Score = h.Risk.ComputeScore(fix.Point, h.Clock.Now()).Score
	}
	return result
}

// decodePing returns the zero Ping, which is rejected as malformed, if encoded is not a Ping.
func decodePing(encoded *json.RawMessage) location.Ping {
	// A missing or null property keeps its initial value, which must not pass for a measured 0.
	ping := struct {
		api.Ping
		Battery float64 `json:"battery"` // An int would reject the whole ping for 80.0.
	}{api.Ping{Lat: math.NaN(), Lng: math.NaN(), AccuracyM: math.NaN(), SpeedMps: unknownMeasurement}, unknownMeasurement}
	if json.Unmarshal(lo.FromPtr(encoded), &ping) != nil {
		return location.Ping{}
	}
	return location.Ping{
		Point:      geo.Point{Lat: ping.Lat, Lng: ping.Lng},
		At:         ping.At,
		AccuracyM:  ping.AccuracyM,
		SpeedMps:   ping.SpeedMps,
		HeadingDeg: lo.FromPtrOr(ping.Heading, unknownMeasurement),
		Battery:    toBatteryPercent(ping.Battery),
	}
}

// A value between 0 and 1 may be a fraction of a full charge, so it must not raise a low-battery alert.
func toBatteryPercent(battery float64) int {
	if battery != 0 && (battery < 1 || battery > 100) {
		return unknownMeasurement
	}
	return int(math.Round(battery))
}

func toPingRejection(rejection location.Rejection) api.PingRejection {
	return api.PingRejection{Index: rejection.Index, Code: api.PingRejectionCode(rejection.Code)}
}
