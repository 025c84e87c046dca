package hazard

import (
	"context"
	"errors"
	"slices"
	"sync/atomic"
	"time"

	"github.com/samber/lo"

	"porchlight.app/server/internal/feed"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/jobs"
)

// The names of the scheduled jobs. Zones have their own, so that slow zone requests never delay
// an alert that has a polygon.
const (
	AlertsJob   = "feed:alerts"
	ZonesJob    = "feed:zones"
	CyclonesJob = "feed:cyclones"
)

const (
	// A tornado warning precedes the tornado by about 13 minutes.
	alertInterval   = time.Minute
	cycloneInterval = 10 * time.Minute
	// National responses have 1 to 3 MB.
	maxAlertListBytes = 32 << 20
)

// Service answers from memory, without I/O.
type Service struct {
	alerts   *feed.Source[[]*Hazard, *hazardIndex]
	zones    *feed.Source[zoneAreas, *zoneIndex]
	cyclones *feed.Source[[]*Hazard, *hazardIndex]

	client    *feed.Client
	jobs      *jobs.Runner
	alertsURL string

	lastZoneCheck atomic.Pointer[zoneCheck]
}

// zoneCheck caches hasMissingZones, which every score calls, for one pair of immutable indexes.
type zoneCheck struct {
	alerts          *hazardIndex
	zones           *zoneIndex
	hasMissingZones bool
}

// NewService registers the feeds. An empty URL leaves its feed not connected.
func NewService(ctx context.Context, feeds *feed.Registry, runner *jobs.Runner, alertsURL, cyclonesURL string) (*Service, error) {
	s := &Service{client: feeds.Client, jobs: runner, alertsURL: alertsURL}
	var alertsErr, zonesErr, cyclonesErr error
	s.alerts, alertsErr = feed.Register(ctx, feeds, feed.Definition[[]*Hazard, *hazardIndex]{
		Name: AlertsJob, URL: alertsURL, Interval: alertInterval, BuildIndex: buildHazardIndex, Read: s.readAlerts,
	})
	s.zones, zonesErr = feed.Register(ctx, feeds, feed.Definition[zoneAreas, *zoneIndex]{
		Name: ZonesJob, URL: alertsURL, Interval: alertInterval, BuildIndex: buildZoneIndex, Read: s.readAlertZones,
	})
	s.cyclones, cyclonesErr = feed.Register(ctx, feeds, feed.Definition[[]*Hazard, *hazardIndex]{
		Name: CyclonesJob, URL: cyclonesURL, Interval: cycloneInterval, BuildIndex: buildHazardIndex,
		Read: func(ctx context.Context, previous *hazardIndex) ([]*Hazard, error) {
			return cycloneReader{client: s.client, url: cyclonesURL}.readCyclones(ctx, previous.hazards)
		},
	})
	s.alerts.AddRefreshListener(s.requestMissingZones)
	return s, errors.Join(alertsErr, zonesErr, cyclonesErr)
}

// FindAlerts returns the alerts in force around point at the time at, most urgent first. An empty
// result means "no alerts" only if the status is conclusive.
func (s *Service) FindAlerts(point geo.Point, at time.Time) ([]*Hazard, feed.Status) {
	snapshot := s.GetSnapshot()
	alerts := slices.DeleteFunc(snapshot.findAlertMessages(point), func(alert *Hazard) bool {
		return at.Before(alert.StartsAt) || !at.Before(alert.EndsAt)
	})
	if len(alerts) == 0 && !IsInServiceArea(point) {
		return nil, feed.Status{State: feed.NotConnected}
	}
	return sortDistinctHazards(alerts), snapshot.AlertStatus
}

// GetSnapshot returns the current data of the feeds.
func (s *Service) GetSnapshot() (snapshot Snapshot) {
	snapshot.alerts, snapshot.AlertStatus = s.alerts.Get()
	snapshot.zones, _ = s.zones.Get()
	snapshot.cyclones, snapshot.CycloneStatus = s.cyclones.Get()
	snapshot.AlertStatus.IsIncomplete = snapshot.AlertStatus.IsIncomplete || s.hasMissingZones(snapshot)
	return snapshot
}

// AddRefreshListener calls listener, on one replica, after each read of the alerts or the
// cyclones and after each change of the zones.
func (s *Service) AddRefreshListener(listener func(ctx context.Context) error) {
	s.alerts.AddRefreshListener(listener)
	s.cyclones.AddRefreshListener(listener)
	var reportedZones *zoneIndex // A replica runs one ZonesJob at a time.
	s.zones.AddRefreshListener(func(ctx context.Context) error {
		if zones, _ := s.zones.Get(); zones != reportedZones {
			reportedZones = zones
			return listener(ctx)
		}
		return nil
	})
}

func (s *Service) readAlerts(ctx context.Context, previous *hazardIndex) ([]*Hazard, error) {
	body, err := s.client.Fetch(ctx, s.alertsURL, maxAlertListBytes)
	if err != nil {
		return nil, err
	}
	return parseAlerts(body, previous.hazards)
}

func (s *Service) readAlertZones(ctx context.Context, previous *zoneIndex) (zoneAreas, error) {
	// Another replica may have stored the alerts a moment ago.
	if err := s.alerts.Load(ctx); err != nil {
		return nil, err
	}
	return readZones(ctx, s.client, s.alertsURL, s.GetSnapshot().alerts.zoneLinks, previous.polygons)
}

// requestMissingZones starts ZonesJob ahead of its schedule.
func (s *Service) requestMissingZones(ctx context.Context) error {
	if !s.hasMissingZones(s.GetSnapshot()) {
		return nil
	}
	return s.jobs.Enqueue(ctx, jobs.DefaultQueue, ZonesJob, nil)
}

// hasMissingZones reports whether an alert names a zone that has failed or is still downloading.
func (s *Service) hasMissingZones(snapshot Snapshot) bool {
	check := s.lastZoneCheck.Load()
	if check == nil || check.alerts != snapshot.alerts || check.zones != snapshot.zones {
		isMissing := func(link string) bool { return snapshot.zones.polygons[link] == nil }
		check = &zoneCheck{snapshot.alerts, snapshot.zones, lo.SomeBy(snapshot.alerts.zoneLinks, isMissing)}
		s.lastZoneCheck.Store(check)
	}
	return check.hasMissingZones
}
