package place_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/plan"
	"porchlight.app/server/internal/testserver"
)

var school = geo.Point{Lat: 38.92, Lng: -77.03}

func listPlaces(user *testserver.User) []api.Place {
	return testserver.Decode[api.PlaceList](user.Get("/places")).Places
}

func listNames(user *testserver.User) []string {
	return lo.Map(listPlaces(user), func(place api.Place, _ int) string { return place.Name })
}

func createCoreUser(server *testserver.Server) *testserver.User {
	user := server.CreateUser("Sam")
	server.SetTier(user, plan.Core)
	return user
}

func TestSavingAgainReplacesThePlace(t *testing.T) {
	t.Parallel()
	user := createCoreUser(testserver.Start(t))
	id := user.CreatePrivatePlace("School", school)

	user.Put("/places/"+id.String(), api.PlaceFields{Name: " Ana's\n café ", Lat: 1, Lng: 2, RadiusM: 75}).RequireSuccess()

	require.Equal(t, []api.Place{{ID: id, OwnerID: user.ID, Name: "Ana's café", Lat: 1, Lng: 2, RadiusM: 75}}, listPlaces(user))
}

func TestOnlySharedPlacesAreListedAndOnlyWithinTheCircle(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	parent, teen := server.CreateFamily()

	parent.CreateSharedPlace("School", school)
	parent.CreatePrivatePlace("clinic", school)

	require.Equal(t, []string{"clinic", "School"}, listNames(parent))
	require.Equal(t, []string{"School"}, listNames(teen))
	require.NotNil(t, listPlaces(teen)[0].CircleID)
	require.Empty(t, listNames(createCoreUser(server)))
}

func TestOnlyTheOwnerChangesASharedPlace(t *testing.T) {
	t.Parallel()
	parent, teen := testserver.Start(t).CreateFamily()
	path := "/places/" + parent.CreateSharedPlace("School", school).String()

	teen.Put(path, testserver.NewPlaceFields("Mall", school, true)).RequireError(http.StatusForbidden, "not_place_owner")
	teen.Delete(path).RequireError(http.StatusForbidden, "not_place_owner")

	require.Equal(t, []string{"School"}, listNames(parent))
}

func TestDeletingIsIdempotent(t *testing.T) {
	t.Parallel()
	user := createCoreUser(testserver.Start(t))
	path := "/places/" + user.CreatePrivatePlace("School", school).String()

	user.Delete(path).RequireSuccess()
	user.Delete(path).RequireSuccess()

	require.Empty(t, listPlaces(user))
}

func TestSharingNeedsACircle(t *testing.T) {
	t.Parallel()
	user := createCoreUser(testserver.Start(t))

	user.Put("/places/"+uuid.NewString(), testserver.NewPlaceFields("School", school, true)).RequireError(http.StatusNotFound, "no_circle")
}

func TestPlacesOfADepartingMemberBecomePrivate(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	parent, teen := server.CreateFamily()
	roommate := createCoreUser(server)
	teen.CreateSharedPlace("School", school)

	teen.Delete("/circle/members/" + teen.ID.String()).RequireSuccess()
	testserver.CreateCircle(roommate, teen)
	server.SetTier(teen, plan.Core)

	require.Empty(t, listNames(parent))
	require.Empty(t, listNames(roommate))
	require.Equal(t, []string{"School"}, listNames(teen))
}

func TestDowngradeKeepsPlaces(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := createCoreUser(server)
	user.CreatePrivatePlace("School", school)

	server.SetTier(user, plan.Free)
	user.Get("/places").RequireError(http.StatusForbidden, "plan_required")
	server.SetTier(user, plan.Core)

	require.Equal(t, []string{"School"}, listNames(user))
}

func TestConcurrentSavesStopAtThirtyPlaces(t *testing.T) {
	t.Parallel()
	user := createCoreUser(testserver.Start(t))
	fields := testserver.NewPlaceFields("School", school, false)

	var saves sync.WaitGroup
	for range 4 {
		saves.Go(func() {
			for range 9 {
				user.Put("/places/"+uuid.NewString(), fields)
			}
		})
	}
	saves.Wait()

	require.Len(t, listPlaces(user), 30)
	user.Put("/places/"+uuid.NewString(), fields).RequireError(http.StatusConflict, "too_many_places")
	user.Put("/places/"+listPlaces(user)[0].ID.String(), fields).RequireSuccess()
}

func TestRefusalNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	user := createCoreUser(testserver.Start(t))

	for fields, expectedField := range map[api.PlaceFields]string{
		{Name: "  ", RadiusM: 150}:                    "name",
		{Name: strings.Repeat("a", 51), RadiusM: 150}: "name",
		{Name: "School", RadiusM: 49}:                 "radiusM",
		{Name: "School", RadiusM: 2001}:               "radiusM",
		{Name: "School", RadiusM: 150, Lat: 91}:       "lat",
	} {
		actual := user.Put("/places/"+uuid.NewString(), fields).RequireError(http.StatusBadRequest, "invalid_request")
		require.Equal(t, &expectedField, actual.Field)
	}
}
