package plan_test

import (
	"encoding/json"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/plan"
	"porchlight.app/server/internal/testserver"
)

var (
	corePlanIDs = []string{"core", "plus", "family_core", "family_plus"}
	plusPlanIDs = []string{"plus", "family_plus"}

	expectedPlanIDsByFeature = map[string][]string{
		"location_sharing": {"family_core", "family_plus"},
		"trackers":         corePlanIDs,
		"member_scores":    corePlanIDs,
		"spots":            corePlanIDs,
		"live_cameras":     corePlanIDs,
		"flights":          plusPlanIDs,
		"trips":            plusPlanIDs,
		"hikes":            plusPlanIDs,
		"car":              plusPlanIDs,
		"insights":         plusPlanIDs,
	}
	pathParameterPattern = regexp.MustCompile(`\{\w+\}`)
)

type gatedOperation struct{ method, path, feature string }

func listGatedOperations(t *testing.T) []gatedOperation {
	contract, err := api.LoadContract()
	require.NoError(t, err)
	var operations []gatedOperation
	for path, item := range contract.Paths.Map() {
		for method, operation := range item.Operations() {
			if feature, isGated := operation.Extensions["x-feature"].(string); isGated {
				operations = append(operations, gatedOperation{method: method, path: path, feature: feature})
			}
		}
	}
	require.NotEmpty(t, operations)
	return operations
}

// The gate precedes validation, so a request without a body reaches it.
func isRefusedByGate(user *testserver.User, operation gatedOperation) bool {
	response := user.SendJSON(operation.method, pathParameterPattern.ReplaceAllString(operation.path, uuid.NewString()), nil)
	var body api.ErrorBody
	return response.Status == http.StatusForbidden && json.Unmarshal(response.Body, &body) == nil && body.Code == "plan_required"
}

func TestEveryGatedOperationAdmitsExactlyThePlansWithItsFeature(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Dana")
	testserver.CreateCircle(user)

	for _, candidate := range plan.ListPlans() {
		require.NoError(t, server.App.Plans.ReplacePlan(t.Context(), user.ID, candidate))

		for _, operation := range listGatedOperations(t) {
			require.Contains(t, expectedPlanIDsByFeature, operation.feature)
			expected := !slices.Contains(expectedPlanIDsByFeature[operation.feature], candidate.ID)
			require.Equal(t, expected, isRefusedByGate(user, operation), "%+v on plan %s", operation, candidate.ID)
		}
	}
}

func TestNoEmergencyOperationIsGated(t *testing.T) {
	for _, operation := range listGatedOperations(t) {
		require.NotContains(t, []string{"sos", "check-ins", "pings", "storms"}, strings.Split(operation.path, "/")[1])
	}
}

func TestNoDeletionIsGated(t *testing.T) {
	for _, operation := range listGatedOperations(t) {
		require.NotEqual(t, http.MethodDelete, operation.method, operation.path)
	}
}
