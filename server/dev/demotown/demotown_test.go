package demotown_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/dev/demotown"
	"porchlight.app/server/internal/routing"
	"porchlight.app/server/internal/testserver"
)

var lateEvening = testserver.StartTime.Add(11 * time.Hour)

func startServerWithTown(t *testing.T) (*testserver.Server, demotown.Landmarks) {
	t.Helper()
	server := testserver.Start(t)
	require.NoError(t, demotown.Save(t.Context(), server.App.RegionStore, testserver.StartTime))
	require.NoError(t, server.App.Regions.Refresh(t.Context()))
	return server, demotown.FindLandmarks(server.App.Regions.ListRegions()[0])
}

func TestEveryLandmarkIsReachableFromHome(t *testing.T) {
	t.Parallel()
	server, landmarks := startServerWithTown(t)

	require.Len(t, landmarks, 9)
	for id, landmark := range landmarks {
		_, err := server.App.Routes.EstimateTravelTime(t.Context(), landmarks[demotown.Home].Point, landmark.Point, testserver.StartTime)
		assert.NoError(t, err, id)
	}
}

func TestDowntownScoresHighAtNightAndHomeLow(t *testing.T) {
	t.Parallel()
	server, landmarks := startServerWithTown(t)

	assert.Equal(t, 8, *server.App.Risk.ComputeScore(landmarks[demotown.Downtown].Point, lateEvening).Score)
	assert.Equal(t, 2, *server.App.Risk.ComputeScore(landmarks[demotown.Home].Point, lateEvening).Score)
}

func TestSafestRouteToSchoolIsSaferThanFastest(t *testing.T) {
	t.Parallel()
	server, landmarks := startServerWithTown(t)

	plan, err := server.App.Routes.PlanRoutes(t.Context(), routing.Request{
		Origin: landmarks[demotown.Home].Point, Destination: landmarks[demotown.School].Point, DepartAt: lateEvening,
	})

	require.NoError(t, err)
	assert.Greater(t, *plan.Routes[2].SafetyScore, *plan.Routes[0].SafetyScore)
}
