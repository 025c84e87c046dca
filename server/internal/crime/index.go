package crime

import (
	"cmp"
	"slices"
	"time"

	"porchlight.app/server/internal/geo"
)

// Both windows end at the region's newest incident, because portals publish with a lag.
const (
	// RecentWindow is the period whose incidents are counted.
	RecentWindow = 90 * 24 * time.Hour
	// CoverageWindow is the period that decides whether the data covers a point.
	CoverageWindow = 365 * 24 * time.Hour
)

const (
	// NearbyRadiusM is half a mile.
	NearbyRadiusM = 805
	// One or two incidents can be geocoding errors outside the police department's area.
	minCoverageIncidentCount = 3
)

// Index holds a region's incidents. It is immutable and safe for concurrent use.
type Index struct {
	NewestAt time.Time  // Zero without incidents.
	Bounds   geo.Bounds // Of the incidents in CoverageWindow.

	recent *tree
	older  *tree // The rest of CoverageWindow.
	types  []string
}

// NewIndex indexes incidents by their hour in timeZone. An index without incidents covers nothing.
func NewIndex(incidents []Incident, timeZone *time.Location) *Index {
	index := &Index{Bounds: geo.NewBounds()}
	for _, incident := range incidents {
		if incident.OccurredAt.After(index.NewestAt) {
			index.NewestAt = incident.OccurredAt
		}
	}
	var recent, older []record
	typeIndexes := map[string]int32{}
	for _, incident := range incidents {
		age := index.NewestAt.Sub(incident.OccurredAt)
		if age >= CoverageWindow {
			continue
		}
		index.Bounds = index.Bounds.Extend(incident.Point)
		if age >= RecentWindow {
			older = append(older, record{point: incident.Point})
			continue
		}
		if _, isKnown := typeIndexes[incident.Type]; !isKnown {
			typeIndexes[incident.Type] = int32(len(index.types))
			index.types = append(index.types, incident.Type)
		}
		hour := uint8(incident.OccurredAt.In(timeZone).Hour())
		recent = append(recent, record{point: incident.Point, typeIndex: typeIndexes[incident.Type], hour: hour})
	}
	index.recent, index.older = newTree(recent), newTree(older)
	return index
}

// CountByHour counts the incidents of RecentWindow within radiusM of center.
func (i *Index) CountByHour(center geo.Point, radiusM float64) HourlyCounts {
	return i.recent.countByHour(newCircle(center, radiusM))
}

// CountByType counts the incidents of RecentWindow within radiusM of center, commonest type first.
func (i *Index) CountByType(center geo.Point, radiusM float64) []TypeCount {
	typeCounts := make([]TypeCount, 0, len(i.types))
	for typeIndex, count := range i.recent.countByType(newCircle(center, radiusM), len(i.types)) {
		if count > 0 {
			typeCounts = append(typeCounts, TypeCount{Type: i.types[typeIndex], Count: int(count)})
		}
	}
	slices.SortFunc(typeCounts, func(a, b TypeCount) int {
		if a.Count != b.Count {
			return b.Count - a.Count
		}
		return cmp.Compare(a.Type, b.Type)
	})
	return typeCounts
}

// CountNearby returns CountByHour at NearbyRadiusM and whether the data covers center, in one query.
func (i *Index) CountNearby(center geo.Point) (counts HourlyCounts, isCovered bool) {
	area := newCircle(center, NearbyRadiusM)
	counts = i.recent.countByHour(area)
	incidentCount := counts.ComputeTotal()
	if incidentCount < minCoverageIncidentCount {
		olderCounts := i.older.countByHour(area)
		incidentCount += olderCounts.ComputeTotal()
	}
	return counts, incidentCount >= minCoverageIncidentCount
}

// IsCovered reports whether the data says anything about point. Elsewhere a count of zero means
// "unknown", not "safe".
func (i *Index) IsCovered(point geo.Point) bool {
	_, isCovered := i.CountNearby(point)
	return isCovered
}
