package storm

import (
	"cmp"
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/feed"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/hazard"
	"porchlight.app/server/internal/location"
	"porchlight.app/server/internal/shelter"
)

const (
	maxFeatureCount = 20
	maxShelterCount = 5
)

// Report is what the hazards mean for one viewer at the time At.
type Report struct {
	At       time.Time
	Features []Feature
	// UnknownMemberIDs are the members, the viewer included, whose position is hidden, paused,
	// stale or missing.
	UnknownMemberIDs []uuid.UUID

	Home        *geo.Point
	HomeZone    string // Empty outside the evacuation zones.
	HasZoneData bool
	// Origin is the viewer's fresh position, or else Home. Shelters are measured from it.
	Origin   *geo.Point
	Shelters []shelter.NearbyShelter

	AlertStatus   feed.Status
	CycloneStatus feed.Status
	ShelterStatus feed.Status
}

// Feature is a hazard near the viewer, their Home or a member whom they may see.
type Feature struct {
	hazard.NearbyHazard
	CoversHome      bool
	HomeArrivalAt   *time.Time
	MemberIDsInPath []uuid.UUID
}

// ComputeUpdatedAt returns the time of the alerts, or of the cyclones if they are overdue and older.
func (r Report) ComputeUpdatedAt() *time.Time {
	alertTime, cycloneTime := r.AlertStatus.UpdatedAt, r.CycloneStatus.UpdatedAt
	if alertTime == nil || (r.CycloneStatus.State == feed.Stale && cycloneTime.Before(*alertTime)) {
		return cycloneTime
	}
	return alertTime
}

// BuildReport returns viewerID's report. Positions that they may not see have no effect on it.
func (s *Service) BuildReport(ctx context.Context, viewerID uuid.UUID) (Report, error) {
	members, err := s.Locations.ListVisibleMembers(ctx, viewerID)
	if err != nil {
		return Report{}, err
	}
	hazards := s.Hazards.GetSnapshot()
	report := Report{
		At:            s.Clock.Now(),
		AlertStatus:   hazards.AlertStatus,
		CycloneStatus: hazards.CycloneStatus,
		ShelterStatus: s.Shelters.GetStatus(),
	}
	for _, member := range members {
		if member.UserID == viewerID && member.Home != nil {
			report.Home = &member.Home.Point
			report.HomeZone, report.HasZoneData = s.Zones.FindZone(*report.Home), s.Zones.IsCovered(*report.Home)
		}
		if member.Fix == nil || member.Fix.IsStale(report.At) {
			report.UnknownMemberIDs = append(report.UnknownMemberIDs, member.UserID)
		} else if member.UserID == viewerID {
			report.Origin = &member.Fix.Point
		}
	}
	if report.Origin = cmp.Or(report.Origin, report.Home); report.Origin != nil {
		_, report.AlertStatus = s.Hazards.FindAlerts(*report.Origin, report.At) // Not connected abroad.
		report.Shelters = lo.Slice(s.Shelters.FindNearby(*report.Origin), 0, maxShelterCount)
	}
	report.Features = findFeatures(hazards, report.Home, members, report.At)
	return report, nil
}

func findFeatures(hazards hazard.Snapshot, home *geo.Point, members []location.Member, now time.Time) []Feature {
	members = lo.Filter(members, func(member location.Member, _ int) bool { return isRecentFix(member.Fix, now) })
	points := lo.Map(members, func(member location.Member, _ int) geo.Point { return member.Fix.Point })
	memberHazards := lo.Map(points, func(point geo.Point, _ int) []*hazard.Hazard { return hazards.FindCovering(point, now) })
	var homeHazards []*hazard.Hazard
	if home != nil {
		points, homeHazards = append(points, *home), hazards.FindCovering(*home, now)
	}

	features := lo.Map(hazards.FindNearby(points, now), func(nearby hazard.NearbyHazard, _ int) Feature {
		feature := Feature{NearbyHazard: nearby}
		// One event can have several messages with their own times. The one that covers Home, or
		// else a member, describes the feature.
		hasSameID := func(other *hazard.Hazard) bool { return other.ID == nearby.ID }
		for index, member := range members {
			if covering, ok := lo.Find(memberHazards[index], hasSameID); ok {
				feature.Hazard, feature.MemberIDsInPath = covering, append(feature.MemberIDsInPath, member.UserID)
			}
		}
		if covering, ok := lo.Find(homeHazards, hasSameID); ok {
			feature.Hazard, feature.CoversHome, feature.HomeArrivalAt = covering, true, covering.EstimateArrival(*home, now)
		}
		return feature
	})
	threats, others := lo.FilterReject(features, func(feature Feature, _ int) bool {
		return feature.IsNotable() && (feature.CoversHome || len(feature.MemberIDsInPath) > 0)
	})
	return lo.Slice(slices.Concat(threats, others), 0, maxFeatureCount)
}
