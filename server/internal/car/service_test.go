package car_test

import (
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/dev/fake"
	"porchlight.app/server/internal/app"
	"porchlight.app/server/internal/car"
	"porchlight.app/server/internal/config"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/plan"
	"porchlight.app/server/internal/testserver"
)

var (
	library             = testserver.JSON{"name": "Library", "lat": 38.91, "lng": -77.04}
	expectedParkedState = &api.CarState{
		ParkedPosition: &api.Coordinate{Lat: 38.9, Lng: -77.03}, RangeM: new(341_000), IsLocked: new(true), ReportedAt: testserver.StartTime,
	}
)

type fixture struct {
	*testserver.Server
	provider fake.CarProvider
	isMoving atomic.Bool
	user     *testserver.User
}

func startFixture(t *testing.T) *fixture {
	f := &fixture{}
	f.provider.ReadState = func() car.State {
		return car.State{
			IsMoving: f.isMoving.Load(), ParkedPosition: &geo.Point{Lat: 38.9, Lng: -77.03},
			RangeM: new(341_000), IsLocked: new(true), ReportedAt: testserver.StartTime,
		}
	}
	f.Server = testserver.Start(t, func(_ *config.Config, dependencies *app.Dependencies) { dependencies.CarProvider = &f.provider })
	f.user = f.CreateUser("Dana")
	f.SetTier(f.user, plan.Plus)
	return f
}

func startWithCar(t *testing.T) *fixture {
	f := startFixture(t)
	linkCar(f.user, "CAR1234").RequireSuccess()
	return f
}

func linkCar(user *testserver.User, pairingCode string) testserver.Response {
	return user.Post("/car", testserver.JSON{"pairingCode": pairingCode})
}

func getCar(user *testserver.User) *api.Car {
	return testserver.Decode[api.CarStatus](user.Get("/car")).Car
}

func (f *fixture) requireRevokedLink(t *testing.T) {
	_, err := f.provider.GetState(t.Context(), *f.provider.LastLinkID.Load())
	require.ErrorIs(t, err, car.ErrLinkRevoked)
}

func TestLinkedCarShowsItsPositionRangeAndLock(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	linkCar(f.user, " car-1234 ").RequireSuccess()

	assert.Equal(t, &api.Car{Name: "Family SUV", State: expectedParkedState}, getCar(f.user))
}

func TestUnknownPairingCodeIsRefusedBesideItsField(t *testing.T) {
	t.Parallel()

	refusal := linkCar(startFixture(t).user, "WRONG").RequireError(http.StatusNotFound, "unknown_pairing_code")

	assert.Equal(t, new("pairingCode"), refusal.Field)
}

func TestEleventhLinkAttemptInAnHourIsRefused(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	for range 10 {
		linkCar(f.user, "WRONG")
	}

	assert.Equal(t, http.StatusTooManyRequests, linkCar(f.user, "CAR1234").Status)
}

func TestSecondCarIsRefused(t *testing.T) {
	t.Parallel()

	linkCar(startWithCar(t).user, "CAR5678").RequireError(http.StatusConflict, "car_already_linked")
}

func TestCircleMemberDoesNotSeeTheCar(t *testing.T) {
	t.Parallel()
	f := startWithCar(t)
	member := f.CreateUser("Sam")
	testserver.CreateCircle(f.user, member)
	f.SetCirclePlan(f.user, plan.FamilyPlus)

	assert.Nil(t, getCar(member))
}

func TestMovingCarHasNoPosition(t *testing.T) {
	t.Parallel()
	f := startWithCar(t)
	f.isMoving.Store(true)

	assert.Nil(t, getCar(f.user).State.ParkedPosition)
}

func TestStateIsCachedForThirtySeconds(t *testing.T) {
	t.Parallel()
	f := startWithCar(t)
	getCar(f.user)
	f.isMoving.Store(true)

	f.AdvanceTime(29 * time.Second)
	assert.False(t, getCar(f.user).State.IsMoving)
	f.AdvanceTime(time.Second)
	assert.True(t, getCar(f.user).State.IsMoving)
}

func TestFailingProviderKeepsTheLastState(t *testing.T) {
	t.Parallel()
	f := startWithCar(t)
	getCar(f.user)

	f.provider.IsOffline.Store(true)
	f.AdvanceTime(time.Minute)

	assert.Equal(t, &api.Car{Name: "Family SUV", State: expectedParkedState, IsStale: true}, getCar(f.user))
}

func TestCarThatNeverAnsweredHasNoState(t *testing.T) {
	t.Parallel()
	f := startWithCar(t)
	f.provider.IsOffline.Store(true)

	assert.Equal(t, &api.Car{Name: "Family SUV", IsStale: true}, getCar(f.user))
}

func TestLinkRevokedAtTheProviderIsDeleted(t *testing.T) {
	t.Parallel()
	f := startWithCar(t)
	require.NoError(t, f.provider.UnlinkCar(t.Context(), *f.provider.LastLinkID.Load()))

	assert.Nil(t, getCar(f.user))
	linkCar(f.user, "CAR5678").RequireSuccess()
}

func TestUnlinkRevokesTheLinkAtTheProvider(t *testing.T) {
	t.Parallel()
	f := startWithCar(t)

	f.user.Delete("/car").RequireSuccess()

	f.requireRevokedLink(t)
}

func TestAccountDeletionRevokesTheLinkAtTheProvider(t *testing.T) {
	t.Parallel()
	f := startWithCar(t)

	f.user.DeleteAccount()

	f.requireRevokedLink(t)
}

func TestDeletingSavedDataAfterADowngradeRevokesTheLinkAtTheProvider(t *testing.T) {
	t.Parallel()
	f := startWithCar(t)
	f.SetTier(f.user, plan.Free)

	f.user.Delete("/me/saved-data/car").RequireSuccess()

	f.requireRevokedLink(t)
}

func TestUnlinkSucceedsWhileTheProviderIsOffline(t *testing.T) {
	t.Parallel()
	f := startWithCar(t)
	f.provider.IsOffline.Store(true)

	f.user.Delete("/car").RequireSuccess()

	assert.Nil(t, getCar(f.user))
}

func TestDestinationReachesTheCar(t *testing.T) {
	t.Parallel()
	f := startWithCar(t)

	f.user.Post("/car/destination", library).RequireSuccess()

	assert.Equal(t, &geo.Waypoint{Name: "Library", Point: geo.Point{Lat: 38.91, Lng: -77.04}}, f.provider.LastDestination.Load())
}

func TestUndeliveredDestinationIsReported(t *testing.T) {
	t.Parallel()
	f := startWithCar(t)
	f.provider.IsOffline.Store(true)

	f.user.Post("/car/destination", library).RequireError(http.StatusServiceUnavailable, "car_provider_failed")
}

func TestDestinationWithoutACarIsRefused(t *testing.T) {
	t.Parallel()

	startFixture(t).user.Post("/car/destination", library).RequireError(http.StatusConflict, "car_not_linked")
}

func TestDowngradeKeepsTheLink(t *testing.T) {
	t.Parallel()
	f := startWithCar(t)

	f.SetTier(f.user, plan.Free)
	f.user.Get("/car").RequireError(http.StatusForbidden, "plan_required")
	f.SetTier(f.user, plan.Plus)

	assert.Equal(t, "Family SUV", getCar(f.user).Name)
}

func TestServerWithoutProviderReportsNotConnected(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Dana")
	server.SetTier(user, plan.Plus)

	assert.JSONEq(t, `{"isConnected": false}`, string(user.Get("/car").Body))
	linkCar(user, "CAR1234").RequireError(http.StatusServiceUnavailable, "car_not_connected")
}
