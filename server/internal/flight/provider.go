// Package flight tracks flights and their pickup times.
package flight

import (
	"context"
	"fmt"
	"slices"
	"time"

	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/timezone"
)

// ErrUnknownFlight is the Provider's answer for a flight that it does not list.
var ErrUnknownFlight = apperror.New(apperror.NotFound, "unknown_flight", "We couldn't find that flight. Check the number and the departure date.").WithField("number")

// Provider is the external flight system.
type Provider interface {
	// GetReport returns the flight's current state or ErrUnknownFlight.
	GetReport(ctx context.Context, key Key) (Report, error)
}

// Key identifies a flight.
type Key struct {
	Number string    // As NormalizeNumber returns it.
	Date   time.Time // The scheduled departure date at the origin, as midnight UTC.
}

// Status is a flight's stage. A delay is not a stage: see Report.IsDelayed.
type Status string

// The statuses.
const (
	Scheduled Status = "scheduled"
	Departed  Status = "departed"
	Landed    Status = "landed"
	Canceled  Status = "canceled"
	Diverted  Status = "diverted"
)

// Airport is an end of a flight.
type Airport struct {
	Code      string // IATA.
	Name      string
	TimeZone  string // IANA.
	geo.Point        // The arrivals curb. The middle of an airfield can be too far from a road to route to.
}

// Report is a flight's state. DepartureAt and ArrivalAt are actual times, or else the latest estimates.
type Report struct {
	Status             Status
	Origin             Airport `gorm:"serializer:json"`
	Destination        Airport `gorm:"serializer:json"`
	DepartureAt        time.Time
	ScheduledArrivalAt time.Time
	ArrivalAt          time.Time
	Terminal           string // At Destination. Empty if unknown.
	BaggageClaim       string // Empty if unknown.
}

// Airlines count an arrival as late from 15 minutes.
const minDelay = 15 * time.Minute

// inboundStatuses are those of a flight that is expected at its Destination.
var inboundStatuses = []Status{Scheduled, Departed}

// IsDelayed reports whether the arrival is minDelay or more behind schedule.
func (r Report) IsDelayed() bool {
	return r.ArrivalAt.Sub(r.ScheduledArrivalAt) >= minDelay
}

func (r Report) isInbound() bool {
	return slices.Contains(inboundStatuses, r.Status)
}

func (r Report) validate() error {
	if !slices.Contains([]Status{Scheduled, Departed, Landed, Canceled, Diverted}, r.Status) {
		return fmt.Errorf("the report has the unknown Status %q", r.Status)
	}
	if r.DepartureAt.IsZero() || r.ScheduledArrivalAt.IsZero() || r.ArrivalAt.IsZero() {
		return fmt.Errorf("the report has a zero time: DepartureAt %s, ScheduledArrivalAt %s, ArrivalAt %s", r.DepartureAt, r.ScheduledArrivalAt, r.ArrivalAt)
	}
	_, err := timezone.Load(r.Destination.TimeZone)
	return err
}
