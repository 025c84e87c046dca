// Package demotown generates Heron Bay, the invented town that the dev server uses until a real
// region is imported. A fixed seed makes it the same on every run.
package demotown

import (
	"context"
	"math/rand/v2"
	"time"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/region"
)

const (
	// RegionName is the name under which Save stores the town.
	RegionName   = "demo town"
	townName     = "Heron Bay"
	timeZoneName = "America/New_York"
)

// On Florida's Gulf coast, so that a phone's real map also shows the sea to the west.
var townCenter = geo.Point{Lat: 27.9, Lng: -82.81}

// Save stores the town's roads and places, and incidents that end the day before now.
func Save(ctx context.Context, store *region.Store, now time.Time) error {
	identity, err := region.ParseIdentity(RegionName, timeZoneName)
	if err != nil {
		return err
	}
	random := rand.New(rand.NewPCG(1, 1))
	network, addresses := generateStreets(random)
	if err := store.ReplaceRoads(ctx, identity, network, append(addresses, listNamedEntries(network)...)); err != nil {
		return err
	}
	return store.ReplaceIncidents(ctx, identity, generateIncidents(random, now.In(identity.TimeZone)))
}
