// Package closure reads road closures from a Work Zone Data Exchange (WZDx) feed.
package closure

import (
	"context"
	"time"

	"github.com/jonboulle/clockwork"

	"porchlight.app/server/internal/feed"
	"porchlight.app/server/internal/geo"
)

// RefreshJob names the scheduled job that reads the feed.
const RefreshJob = "feed:closures"

const (
	refreshInterval = 5 * time.Minute
	maxFeedBytes    = 256 << 20 // Florida's feed has 106 MB.
)

// Impact is how much of the road a closure takes.
type Impact string

// The impacts.
const (
	AllLanes  Impact = "all_lanes"
	SomeLanes Impact = "some_lanes"
	Unknown   Impact = "unknown"
)

// Closure is a work zone that is in force from StartsAt until EndsAt.
type Closure struct {
	Description string // As users see it.
	Impact      Impact
	StartsAt    time.Time
	EndsAt      time.Time
	Points      []geo.Point // Upstream first; never empty.
	IsLine      bool        // Points trace the road. Otherwise they only mark its ends, or one spot.
	// SignedBearingDeg is the direction on the road's signs, such as 90 for eastbound. Without it
	// the closure applies to both directions.
	SignedBearingDeg *float64
}

// IsInForce reports whether the closure overlaps the period from start to end.
func (c *Closure) IsInForce(start, end time.Time) bool {
	return !end.Before(c.StartsAt) && start.Before(c.EndsAt)
}

// Snapshot is one version of the feed. Its address changes only when its content does.
type Snapshot struct {
	Closures []Closure
}

// Source serves the feed's last good Snapshot.
type Source = feed.Source[[]Closure, *Snapshot]

// RegisterFeed polls feedURL, which is empty if no feed is connected.
func RegisterFeed(ctx context.Context, registry *feed.Registry, feedURL string, clock clockwork.Clock) (*Source, error) {
	return feed.Register(ctx, registry, feed.Definition[[]Closure, *Snapshot]{
		Name:     RefreshJob,
		URL:      feedURL,
		Interval: refreshInterval,
		Read: func(ctx context.Context, _ *Snapshot) ([]Closure, error) {
			body, err := registry.Client.Open(ctx, feedURL, maxFeedBytes)
			if err != nil {
				return nil, err
			}
			defer body.Close()
			return ParseFeed(body, clock.Now())
		},
		BuildIndex: func(closures []Closure) *Snapshot { return &Snapshot{Closures: closures} },
	})
}
