package httpapi

import (
	"context"

	"github.com/samber/lo"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/billing"
	"porchlight.app/server/internal/plan"
)

// PlanHandler serves /plans.
type PlanHandler struct {
	Billing *billing.Service
}

func (h *PlanHandler) ListPlans(ctx context.Context, _ api.ListPlansRequestObject) (api.ListPlansResponseObject, error) {
	pricesByPlanID, err := h.Billing.ListMonthlyPrices(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	toOffer := func(offered plan.Plan) api.PlanOffer {
		return api.PlanOffer{
			ID:           api.PlanID(offered.ID),
			IsFamily:     offered.IsFamily(),
			Features:     toPlanFeatures(offered.Entitlement),
			MonthlyPrice: lo.EmptyableToPtr(pricesByPlanID[offered.ID]),
		}
	}
	return api.ListPlans200JSONResponse{IsBillingConnected: h.Billing.IsConnected(), Plans: convertSlice(plan.ListPlans(), toOffer)}, nil
}

func (h *PlanHandler) PurchasePlan(ctx context.Context, request api.PurchasePlanRequestObject) (api.PurchasePlanResponseObject, error) {
	return api.PurchasePlan204Response{}, h.Billing.PurchasePlan(ctx, getUserID(ctx), string(request.Body.PlanID))
}

func toPlanFeatures(entitlement plan.Entitlement) []api.Feature {
	return convertSlice(entitlement.ListFeatures(), func(feature plan.Feature) api.Feature { return api.Feature(feature) })
}
