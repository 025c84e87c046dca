package httpapi

import (
	"context"

	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/geocoding"
	"porchlight.app/server/internal/hazard"
	"porchlight.app/server/internal/risk"
)

var errInvalidViewport = apperror.New(apperror.Invalid, "invalid_viewport", "That area isn't on the map.")

// ScoreHandler serves /score and /crime/heat.
type ScoreHandler struct {
	Risk      *risk.Service
	Geocoding *geocoding.Service
	Clock     clockwork.Clock
}

func (h *ScoreHandler) GetScore(_ context.Context, request api.GetScoreRequestObject) (api.GetScoreResponseObject, error) {
	return api.GetScore200JSONResponse(h.toScoreResult(h.buildRiskReport(request.Params))), nil
}

func (h *ScoreHandler) GetCrimeHeat(_ context.Context, request api.GetCrimeHeatRequestObject) (api.GetCrimeHeatResponseObject, error) {
	viewport := geo.Bounds(request.Params)
	if viewport.South > viewport.North || viewport.West > viewport.East {
		return nil, errInvalidViewport.WithDetail("south must not exceed north, nor west east: %+v", viewport)
	}
	heatMap := h.Risk.BuildHeatMap(viewport)
	return api.GetCrimeHeat200JSONResponse{
		Coverage: api.CrimeHeatCoverage(heatMap.Coverage),
		Cells: convertSlice(heatMap.Cells, func(cell risk.HeatCell) api.CrimeHeatCell {
			return api.CrimeHeatCell{Level: cell.Level, Polyline: geo.EncodePolyline(cell.Outline)}
		}),
	}, nil
}

func (h *ScoreHandler) buildRiskReport(params api.GetScoreParams) risk.Report {
	now := h.Clock.Now()
	return h.Risk.BuildReport(geo.Point{Lat: params.Lat, Lng: params.Lng}, lo.FromPtrOr(params.At, now), now)
}

func (h *ScoreHandler) toScoreResult(report risk.Report) api.ScoreResult {
	result := api.ScoreResult{
		Lat:            report.Point.Lat,
		Lng:            report.Point.Lng,
		At:             report.At,
		Score:          report.Score,
		CrimeComponent: report.CrimeComponent,
		HourComponent:  report.HourComponent,
		AlertComponent: report.AlertComponent,
		IncidentCount:  report.IncidentCount,
		PlaceName:      lo.EmptyableToPtr(h.Geocoding.ReverseGeocode(report.Point)),
		Advice:         convertSlice(report.Advice, func(line risk.Advice) string { return line.Title + ". " + line.Detail }),
		AdviceItems:    convertSlice(report.Advice, toScoreAdvice),
		Alerts:         convertSlice(report.Alerts, toScoreAlert),
		AlertFeed:      toFeedStatus(report.AlertStatus),
	}
	if report.Region != nil {
		result.NewestIncidentAt = new(report.Region.Crime.NewestAt.In(report.Region.TimeZone))
	}
	return result
}

func toScoreAdvice(line risk.Advice) api.ScoreAdvice {
	return api.ScoreAdvice{Kind: api.ScoreAdviceKind(line.Kind), Title: line.Title, Detail: line.Detail}
}

func toScoreAlert(alert *hazard.Hazard) api.ScoreAlert {
	return api.ScoreAlert{ID: alert.ID, Name: alert.Name, IsSevereWarning: alert.IsSevereWarning(), EndsAt: alert.EndsAt}
}
