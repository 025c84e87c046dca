package flight

import (
	"context"
	"time"

	"github.com/samber/lo"
	"golang.org/x/sync/errgroup"
)

const (
	// RefreshJob is the name under which RefreshDueFlights is scheduled.
	RefreshJob = "flight:refresh"
	// JobInterval is the most by which a refresh or a prompt is late.
	JobInterval = 30 * time.Second

	retryDelay            = 2 * time.Minute
	maxConcurrentRequests = 4
)

// RefreshDueFlights calls the provider once per due flight, however many users track it.
func (s *Service) RefreshDueFlights(ctx context.Context) error {
	now := s.Clock.Now()
	flights, err := s.store.claimDueFlights(ctx, now, now.Add(retryDelay))
	if err != nil {
		return err
	}
	if flights, err = s.filterEntitled(ctx, flights); err != nil {
		return err
	}
	var group errgroup.Group
	group.SetLimit(maxConcurrentRequests)
	for _, key := range lo.Uniq(lo.Map(flights, func(flight *Flight, _ int) Key { return flight.Key })) {
		group.Go(func() error { return s.RefreshFlight(ctx, key) })
	}
	return group.Wait()
}

// RefreshFlight stores the provider's report and announces what changed. Without a report, which
// is not an error, the flight keeps its data.
func (s *Service) RefreshFlight(ctx context.Context, key Key) error {
	requestedAt := s.Clock.Now()
	report, err := s.fetchReport(ctx, key)
	if err != nil {
		return nil
	}
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		// The row locks make one replica announce a change, and requestedAt discards an overtaken response.
		flights, err := s.store.lockFlightsRefreshedBy(ctx, key, requestedAt)
		if err != nil {
			return err
		}
		if flights, err = s.filterEntitled(ctx, flights); err != nil {
			return err
		}
		for _, flight := range flights {
			if err := s.applyReport(ctx, flight, report, requestedAt); err != nil {
				return err
			}
		}
		return nil
	})
}

func (s *Service) applyReport(ctx context.Context, flight *Flight, report Report, requestedAt time.Time) error {
	previous := flight.Report
	flight.setReport(report, requestedAt)
	if push, hasChange := flight.buildChangePush(previous); hasChange {
		flight.AnnouncedArrivalAt = flight.ArrivalAt
		if err := s.Notifications.Notify(ctx, push); err != nil {
			return err
		}
	}
	s.Hub.PublishChange(ctx, resourceName, flight.UserID)
	return s.store.updateFlight(ctx, flight)
}
