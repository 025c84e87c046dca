package httpapi

import (
	"context"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/crime"
)

// ThreatReportHandler serves /threat-report.
type ThreatReportHandler struct {
	Scores *ScoreHandler
}

func (h *ThreatReportHandler) GetThreatReport(_ context.Context, request api.GetThreatReportRequestObject) (api.GetThreatReportResponseObject, error) {
	report := h.Scores.buildRiskReport(api.GetScoreParams(request.Params))
	response := api.GetThreatReport200JSONResponse{
		Score:           h.Scores.toScoreResult(report),
		IncidentsByHour: report.HourlyCounts[:],
		IncidentsByType: convertSlice(report.TypeCounts, func(typeCount crime.TypeCount) api.IncidentTypeCount {
			return api.IncidentTypeCount{Type: typeCount.Type, Count: typeCount.Count}
		}),
	}
	if report.Region != nil {
		response.LocalHour = new(report.At.In(report.Region.TimeZone).Hour())
	}
	return response, nil
}
