package billing_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/dev/fake"
	"porchlight.app/server/internal/app"
	"porchlight.app/server/internal/config"
	"porchlight.app/server/internal/testserver"
)

func startServer(t *testing.T, provider *fake.BillingProvider) *testserver.Server {
	return testserver.Start(t, func(_ *config.Config, dependencies *app.Dependencies) { dependencies.BillingProvider = provider })
}

func purchasePlan(user *testserver.User, planID string) testserver.Response {
	return user.Post("/plans/purchase", testserver.JSON{"planId": planID})
}

func listFeatures(user *testserver.User) []api.Feature {
	return testserver.Decode[api.User](user.Get("/me")).Features
}

func TestCatalogListsTheFeaturesOfEachPlan(t *testing.T) {
	t.Parallel()
	catalog := testserver.Decode[api.PlanCatalog](testserver.Start(t).CreateUser("Dana").Get("/plans"))

	actual := lo.SliceToMap(catalog.Plans, func(offer api.PlanOffer) (api.PlanID, []api.Feature) { return offer.ID, offer.Features })

	require.Equal(t, map[api.PlanID][]api.Feature{
		"free":        {},
		"core":        {"trackers", "member_scores", "spots", "live_cameras"},
		"plus":        {"trackers", "member_scores", "spots", "live_cameras", "flights", "trips", "hikes", "car", "insights"},
		"family_core": {"location_sharing", "trackers", "member_scores", "spots", "live_cameras"},
		"family_plus": {"location_sharing", "trackers", "member_scores", "spots", "live_cameras", "flights", "trips", "hikes", "car", "insights"},
	}, actual)
}

func TestCatalogHasTheProvidersPrices(t *testing.T) {
	t.Parallel()
	user := startServer(t, &fake.BillingProvider{}).CreateUser("Dana")

	require.Equal(t, "$3.99", *testserver.Decode[api.PlanCatalog](user.Get("/plans")).Plans[1].MonthlyPrice)
}

func TestCatalogReportsAMissingProvider(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser("Dana")

	require.False(t, testserver.Decode[api.PlanCatalog](user.Get("/plans")).IsBillingConnected)
}

func TestUserCannotRaiseTheirPlanWithoutAProvider(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser("Dana")

	purchasePlan(user, "plus").RequireError(http.StatusConflict, "billing_not_connected")
	user.Patch("/me", testserver.JSON{"tier": "plus"}).RequireSuccess()
	user.Post("/circle", testserver.JSON{"name": "Riveras", "planType": "family_plus"}).RequireSuccess()

	require.Empty(t, listFeatures(user))
}

func TestPurchaseSubscribesTheUserAndGrantsTheFeatures(t *testing.T) {
	t.Parallel()
	provider := &fake.BillingProvider{}
	user := startServer(t, provider).CreateUser("Dana")

	purchasePlan(user, "core").RequireSuccess()

	require.Equal(t, "core", provider.GetSubscription(user.ID))
	require.Contains(t, listFeatures(user), api.FeatureTrackers)
}

func TestDeclinedPaymentKeepsThePreviousPlan(t *testing.T) {
	t.Parallel()
	parent, _ := startServer(t, &fake.BillingProvider{IsDeclining: true}).CreateFamily()

	purchasePlan(parent, "family_plus").RequireError(http.StatusUnprocessableEntity, "payment_declined")

	require.Equal(t, api.CirclePlanFamilyCore, testserver.Decode[api.Circle](parent.Get("/circle")).PlanType)
}

func TestFamilyPlanCoversEveryMember(t *testing.T) {
	t.Parallel()
	parent, teen := startServer(t, &fake.BillingProvider{}).CreateFamily()

	purchasePlan(parent, "family_plus").RequireSuccess()

	require.Contains(t, listFeatures(teen), api.FeatureHikes)
}

func TestOnlyACircleOwnerIsChargedForAFamilyPlan(t *testing.T) {
	t.Parallel()
	provider := &fake.BillingProvider{}
	server := startServer(t, provider)
	_, teen := server.CreateFamily()
	soloUser := server.CreateUser("Sam")

	purchasePlan(teen, "family_plus").RequireError(http.StatusForbidden, "not_circle_owner")
	purchasePlan(soloUser, "family_plus").RequireError(http.StatusConflict, "circle_required")

	require.Empty(t, provider.GetSubscription(teen.ID))
	require.Empty(t, provider.GetSubscription(soloUser.ID))
}

func TestOwnersCancellationEndsTheFamilyPlan(t *testing.T) {
	t.Parallel()
	parent, teen := startServer(t, &fake.BillingProvider{}).CreateFamily()

	purchasePlan(parent, "free").RequireSuccess()

	require.Empty(t, listFeatures(teen))
}

func TestMembersCancellationKeepsTheFamilyPlan(t *testing.T) {
	t.Parallel()
	parent, teen := startServer(t, &fake.BillingProvider{}).CreateFamily()

	purchasePlan(teen, "free").RequireSuccess()

	require.Contains(t, listFeatures(parent), api.FeatureLocationSharing)
}

func TestAccountDeletionCancelsTheSubscription(t *testing.T) {
	t.Parallel()
	provider := &fake.BillingProvider{}
	user := startServer(t, provider).CreateUser("Dana")
	purchasePlan(user, "core").RequireSuccess()

	user.DeleteAccount()

	require.Equal(t, "free", provider.GetSubscription(user.ID))
}
