package testserver

import (
	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/evacuation"
	"porchlight.app/server/internal/geo"
)

// NewEvacuationZone returns a square zone whose sides are radiusM from center.
func NewEvacuationZone(name string, center geo.Point, radiusM float64) evacuation.Zone {
	bound := orbgeo.NewBoundAroundPoint(orb.Point{center.Lng, center.Lat}, radiusM)
	return evacuation.Zone{Name: name, Polygons: orb.MultiPolygon{bound.ToPolygon()}}
}

// ImportEvacuationZones replaces the zones of source and loads them.
func (s *Server) ImportEvacuationZones(source string, zones ...evacuation.Zone) {
	s.t.Helper()
	require.NoError(s.t, evacuation.ReplaceZones(s.t.Context(), s.App.DB, source, zones))
	require.NoError(s.t, s.App.EvacuationZones.LoadZones(s.t.Context()))
}
