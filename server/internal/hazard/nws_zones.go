package hazard

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/paulmach/orb"
	"golang.org/x/sync/errgroup"

	"porchlight.app/server/internal/area"
	"porchlight.app/server/internal/feed"
)

const (
	maxZoneBytes      = 16 << 20
	maxZonePointCount = 1000
	zoneTimeout       = 10 * time.Second
	// The publisher's rate limit is unpublished.
	concurrentZoneCount = 4
)

// zoneAreas maps the link of a zone to its polygons.
type zoneAreas map[string]orb.MultiPolygon

// readZones returns the area of each of links, and requests those that known lacks, in order.
// Zones that fail or exceed the deadline of ctx are left for the next read.
func readZones(ctx context.Context, client *feed.Client, alertsURL string, links []string, known zoneAreas) (zoneAreas, error) {
	areas, failures := make([]orb.MultiPolygon, len(links)), make([]error, len(links))
	group, groupContext := errgroup.WithContext(ctx)
	group.SetLimit(concurrentZoneCount)
	for index, link := range links {
		if areas[index] = known[link]; areas[index] != nil {
			continue
		}
		group.Go(func() error {
			areas[index], failures[index] = fetchZone(groupContext, client, alertsURL, link)
			if statusError, ok := errors.AsType[*feed.StatusError](failures[index]); ok && statusError.StatusCode == http.StatusTooManyRequests {
				return failures[index] // Cancels the remaining requests.
			}
			return nil
		})
	}
	firstFailure := group.Wait()

	resolved := zoneAreas{}
	for index, link := range links {
		if failures[index] == nil {
			resolved[link] = areas[index]
		} else if firstFailure == nil {
			firstFailure = failures[index]
		}
	}
	if firstFailure != nil {
		return resolved, fmt.Errorf("%w: %d of %d zones are unresolved: %w", feed.ErrIncomplete, len(links)-len(resolved), len(links), firstFailure)
	}
	return resolved, nil
}

func fetchZone(ctx context.Context, client *feed.Client, alertsURL, link string) (orb.MultiPolygon, error) {
	ctx, cancel := context.WithTimeout(ctx, zoneTimeout)
	defer cancel()
	body, err := client.FetchLink(ctx, alertsURL, link, maxZoneBytes)
	if err != nil {
		return nil, err
	}
	var zone struct{ Geometry area.Geometry }
	if err := json.Unmarshal(body, &zone); err != nil {
		return nil, fmt.Errorf("parse zone %q: %w", link, err)
	}
	polygons, err := area.ParseGeometry(zone.Geometry)
	if err != nil {
		return nil, fmt.Errorf("parse zone %q: %w", link, err)
	}
	return area.Simplify(polygons, maxZonePointCount), nil
}
