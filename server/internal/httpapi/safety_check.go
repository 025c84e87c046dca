package httpapi

import (
	"context"

	"github.com/samber/lo"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/safetycheck"
)

// SafetyCheckHandler serves /safety-check.
type SafetyCheckHandler struct {
	SafetyChecks *safetycheck.Service
}

func (h *SafetyCheckHandler) GetSafetyCheck(ctx context.Context, _ api.GetSafetyCheckRequestObject) (api.GetSafetyCheckResponseObject, error) {
	check, err := h.SafetyChecks.FindCheck(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetSafetyCheck200JSONResponse{CurrentSafetyCheckJSONResponse: toSafetyCheckResponse(check)}, nil
}

func (h *SafetyCheckHandler) RequestSafetyCheck(ctx context.Context, _ api.RequestSafetyCheckRequestObject) (api.RequestSafetyCheckResponseObject, error) {
	check, err := h.SafetyChecks.RequestCheck(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.RequestSafetyCheck200JSONResponse{CurrentSafetyCheckJSONResponse: toSafetyCheckResponse(check)}, nil
}

func (h *SafetyCheckHandler) AnswerSafetyCheck(ctx context.Context, request api.AnswerSafetyCheckRequestObject) (api.AnswerSafetyCheckResponseObject, error) {
	return api.AnswerSafetyCheck204Response{}, h.SafetyChecks.SaveAnswer(ctx, safetycheck.Answer{
		UserID:     getUserID(ctx),
		CheckID:    request.Body.CheckID,
		Status:     safetycheck.Status(request.Body.Status),
		AnsweredAt: lo.FromPtr(request.Body.AnsweredAt),
	})
}

func toSafetyCheckResponse(check *safetycheck.Check) api.CurrentSafetyCheckJSONResponse {
	if check == nil {
		return api.CurrentSafetyCheckJSONResponse{}
	}
	return api.CurrentSafetyCheckJSONResponse{Check: &api.SafetyCheck{
		ID:           check.ID,
		RequesterID:  check.RequesterID,
		RequestedAt:  check.RequestedAt,
		RepeatableAt: check.RequestedAt.Add(safetycheck.MinRequestInterval),
		ExpiresAt:    check.RequestedAt.Add(safetycheck.Lifetime),
		Answers: convertSlice(check.Answers, func(answer safetycheck.Answer) api.SafetyCheckAnswer {
			return api.SafetyCheckAnswer{
				UserID:     answer.UserID,
				CheckID:    answer.CheckID,
				Status:     api.SafetyStatus(answer.Status),
				AnsweredAt: answer.AnsweredAt,
			}
		}),
	}}
}
