package plan_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/plan"
)

func TestEffectiveTierIsTheHigherOfUserAndCircle(t *testing.T) {
	expectedTiers := map[plan.Entitlement]plan.Tier{
		{Tier: plan.Free, CirclePlan: plan.NoCirclePlan}: plan.Free,
		{Tier: plan.Free, CirclePlan: plan.FamilyCore}:   plan.Core,
		{Tier: plan.Plus, CirclePlan: plan.FamilyCore}:   plan.Plus,
		{Tier: plan.Core, CirclePlan: plan.FamilyPlus}:   plan.Plus,
	}
	for entitlement, expectedTier := range expectedTiers {
		require.Equal(t, expectedTier, entitlement.EffectiveTier(), "%+v", entitlement)
	}
}

func TestPlusWithoutAFamilyPlanCannotShareLocation(t *testing.T) {
	entitlement := plan.Entitlement{Tier: plan.Plus, CirclePlan: plan.NoCirclePlan}

	require.False(t, entitlement.HasFeature(plan.LocationSharing))
}
