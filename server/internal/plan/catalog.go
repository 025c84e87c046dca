package plan

import (
	"github.com/samber/lo"

	"porchlight.app/server/internal/apperror"
)

// ErrUnknownPlan means that no Plan has the given ID.
var ErrUnknownPlan = apperror.New(apperror.Invalid, "unknown_plan", "That plan doesn't exist.")

// Plan is what a user buys or an operator assigns.
type Plan struct {
	ID string
	Entitlement
}

var freePlan = newIndividualPlan(Free)

func newIndividualPlan(tier Tier) Plan {
	return Plan{ID: string(tier), Entitlement: Entitlement{Tier: tier, CirclePlan: NoCirclePlan}}
}

func newFamilyPlan(circlePlan CirclePlan) Plan {
	return Plan{ID: string(circlePlan), Entitlement: Entitlement{Tier: Free, CirclePlan: circlePlan}}
}

// IsFamily reports whether the plan covers a whole circle.
func (p Plan) IsFamily() bool {
	return p.CirclePlan != NoCirclePlan
}

// ListPlans returns the individual plans, then the Family plans, each by ascending tier.
func ListPlans() []Plan {
	return []Plan{freePlan, newIndividualPlan(Core), newIndividualPlan(Plus), newFamilyPlan(FamilyCore), newFamilyPlan(FamilyPlus)}
}

// FindPlan returns the plan called planID or ErrUnknownPlan.
func FindPlan(planID string) (Plan, error) {
	found, ok := lo.Find(ListPlans(), func(candidate Plan) bool { return candidate.ID == planID })
	if !ok {
		planIDs := lo.Map(ListPlans(), func(candidate Plan, _ int) string { return candidate.ID })
		return Plan{}, ErrUnknownPlan.WithDetail("plan %q is not one of %v", planID, planIDs)
	}
	return found, nil
}
