package flight

import (
	"time"

	"github.com/google/uuid"

	"porchlight.app/server/internal/leaveby"
)

// Flight is a row of flights: one user's subscription, with the latest Report.
type Flight struct {
	ID     uuid.UUID
	UserID uuid.UUID
	Key
	Report
	RefreshedAt        time.Time
	NextRefreshAt      *time.Time // Nil once the flight has landed or is canceled.
	AnnouncedArrivalAt time.Time  // The ArrivalAt that the user was last told.
	PromptedArrivalAt  *time.Time // The ArrivalAt at the time of the pickup prompt.

	// ListFlights computes these.
	IsStale bool             `gorm:"-"`
	LeaveBy leaveby.Estimate `gorm:"-"`
}

func (f *Flight) setReport(report Report, requestedAt time.Time) {
	f.Report, f.RefreshedAt = report, requestedAt
	f.NextRefreshAt = f.computeRefreshTime()
}

// Providers charge per call, so the interval grows with the time to or since the flight.
func (f *Flight) computeRefreshTime() *time.Time {
	switch distance := max(f.DepartureAt.Sub(f.RefreshedAt), f.RefreshedAt.Sub(f.ArrivalAt)); {
	case f.Status == Landed || f.Status == Canceled:
		return nil
	case distance <= 3*time.Hour:
		return new(f.RefreshedAt.Add(2 * time.Minute))
	case distance <= 24*time.Hour:
		return new(f.RefreshedAt.Add(15 * time.Minute))
	default:
		return new(f.RefreshedAt.Add(6 * time.Hour))
	}
}

func (f *Flight) isRefreshOverdue(now time.Time) bool {
	refreshTime := f.computeRefreshTime()
	return refreshTime != nil && now.Sub(*refreshTime) > retryDelay
}
