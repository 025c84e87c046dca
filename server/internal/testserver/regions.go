package testserver

import (
	"slices"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/crime"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/geocoding"
	"porchlight.app/server/internal/region"
	"porchlight.app/server/internal/road"
)

// Region receives the imports of ImportRoads and ImportIncidents.
var Region = lo.Must(region.ParseIdentity("testville", "America/New_York"))

// ImportRoads replaces Region's roads and places. The server uses them when it returns.
func (s *Server) ImportRoads(network road.Network, entries ...geocoding.Entry) {
	s.t.Helper()
	require.NoError(s.t, s.App.RegionStore.ReplaceRoads(s.t.Context(), Region, network, entries))
	require.NoError(s.t, s.App.Regions.Refresh(s.t.Context()))
}

// ImportIncidents replaces Region's incidents. The server uses them when it returns.
func (s *Server) ImportIncidents(incidentGroups ...[]crime.Incident) {
	s.t.Helper()
	require.NoError(s.t, s.App.RegionStore.ReplaceIncidents(s.t.Context(), Region, slices.Concat(incidentGroups...)))
	require.NoError(s.t, s.App.Regions.Refresh(s.t.Context()))
}

// NewIncidents returns robberies at point, at localHour of the day before StartTime. During that
// hour 3 of them score 2, 10 score 3 and 400 score 8. StartTime is local hour 12.
func NewIncidents(point geo.Point, incidentCount, localHour int) []crime.Incident {
	year, month, day := StartTime.Date()
	occurredAt := time.Date(year, month, day-1, localHour, 0, 0, 0, Region.TimeZone)
	return slices.Repeat([]crime.Incident{{Point: point, OccurredAt: occurredAt, Type: "Robbery"}}, incidentCount)
}
