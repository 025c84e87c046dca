package risk

import (
	"time"

	"porchlight.app/server/internal/crime"
	"porchlight.app/server/internal/geo"
)

// Report is a score with what explains it.
type Report struct {
	Result
	TypeCounts []crime.TypeCount // Commonest first.
	Advice     []Advice          // Most relevant first; never empty.
}

// BuildReport scores point at the time at. Its advice never suggests a time before now.
func (s *Service) BuildReport(point geo.Point, at, now time.Time) Report {
	report := Report{Result: s.ComputeScore(point, at)}
	if report.Region != nil {
		report.TypeCounts = report.Region.Crime.CountByType(point, crime.NearbyRadiusM)
	}
	report.Advice = s.listAdvice(&report, now)
	return report
}
