// Package feed polls external feeds. One replica reads a feed per period and stores the result in
// PostgreSQL; every replica serves the last good result from memory, with its age.
package feed

import "time"

// State says how far a feed's data can be trusted.
type State string

// The states.
const (
	NotConnected State = "not_connected" // No URL is configured, or the feed does not cover the position.
	Unavailable  State = "unavailable"   // No read has succeeded yet.
	Stale        State = "stale"         // The last good data is older than staleIntervalCount intervals.
	Current      State = "current"
)

const staleIntervalCount = 3

// Status accompanies every result that derives from a feed.
type Status struct {
	State        State
	UpdatedAt    *time.Time // The last successful read; nil unless State is Stale or Current.
	IsIncomplete bool       // That read had to leave out some records.
}

// IsConclusive reports whether an empty result means that the feed has nothing at a position.
func (s Status) IsConclusive() bool {
	return s.State == Current && !s.IsIncomplete
}
