package httpapi

import (
	"context"
	"time"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/insight"
)

// InsightHandler serves /insights.
type InsightHandler struct {
	Insights *insight.Service
	Scores   *ScoreHandler
}

func (h *InsightHandler) GetInsights(ctx context.Context, _ api.GetInsightsRequestObject) (api.GetInsightsResponseObject, error) {
	report, err := h.Insights.BuildReport(ctx, getUserID(ctx))
	return api.GetInsights200JSONResponse{
		MinSampleCount: insight.MinSampleCount,
		Places:         convertSlice(report.Places, toFrequentPlace),
		Briefing:       convertSlice(report.Briefing, h.toExpectedVisit),
	}, err
}

func (h *InsightHandler) GetInsightConsent(ctx context.Context, _ api.GetInsightConsentRequestObject) (api.GetInsightConsentResponseObject, error) {
	isEnabled, err := h.Insights.IsEnabled(ctx, getUserID(ctx))
	return api.GetInsightConsent200JSONResponse{Enabled: isEnabled}, err
}

func (h *InsightHandler) EnableInsights(ctx context.Context, _ api.EnableInsightsRequestObject) (api.EnableInsightsResponseObject, error) {
	return api.EnableInsights204Response{}, h.Insights.EnableInsights(ctx, getUserID(ctx))
}

func (h *InsightHandler) DisableInsights(ctx context.Context, _ api.DisableInsightsRequestObject) (api.DisableInsightsResponseObject, error) {
	return api.DisableInsights204Response{}, h.Insights.DisableInsights(ctx, getUserID(ctx))
}

func (h *InsightHandler) toExpectedVisit(visit insight.Visit) api.ExpectedVisit {
	return api.ExpectedVisit{Name: visit.Name, UsualAt: visit.UsualAt, IsLate: visit.IsLate, Score: h.Scores.toScoreResult(visit.Risk)}
}

func toFrequentPlace(source insight.NamedPlace) api.FrequentPlace {
	return api.FrequentPlace{
		Name:     source.Name,
		Lat:      source.Lat,
		Lng:      source.Lng,
		DayCount: source.DayCount,
		Routines: convertSlice(source.Routines, toArrivalRoutine),
	}
}

func toArrivalRoutine(routine insight.Routine) api.ArrivalRoutine {
	return api.ArrivalRoutine{
		MinuteOfDay: routine.MedianMinute % insight.MinutesPerDay,
		Weekdays:    convertSlice(routine.Weekdays, func(weekday time.Weekday) int { return int(weekday) }),
		SampleCount: routine.SampleCount,
	}
}
