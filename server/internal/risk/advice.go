package risk

import (
	"cmp"
	"fmt"
	"math"
	"slices"
	"time"
)

const (
	minSafetyTimerScore = 6
	maxEarlierHourCount = 6
	maxLaterHourCount   = 12
	// Reports are fewest before dawn because the streets are empty, which is no time to send anyone out.
	firstSuggestedHour = 7
	lastSuggestedHour  = 21
	hourLayout         = "3 PM"
)

// AdviceKind says what a line of advice responds to.
type AdviceKind string

// The kinds of Advice.
const (
	AdviceAlert       AdviceKind = "alert"
	AdviceTime        AdviceKind = "time"
	AdviceCrime       AdviceKind = "crime"
	AdviceSafetyTimer AdviceKind = "safety_timer"
)

// Advice is one suggestion, as users see it.
type Advice struct {
	Kind   AdviceKind
	Title  string
	Detail string
}

// listAdvice orders the lines by their components, except that a severe warning always leads.
func (s *Service) listAdvice(report *Report, now time.Time) []Advice {
	var lines []Advice
	priorityByKind := map[AdviceKind]float64{AdviceAlert: report.AlertComponent, AdviceTime: report.HourComponent, AdviceCrime: report.CrimeComponent}
	severeWarning := report.FindSevereWarning()
	if severeWarning != nil {
		priorityByKind[AdviceAlert] = math.Inf(1)
	}
	if len(report.Alerts) > 0 {
		alert := cmp.Or(severeWarning, report.Alerts[0])
		lines = append(lines, Advice{AdviceAlert, alert.Name, alert.Advice()})
	}
	if report.Score != nil {
		lines = append(lines, adviseOnCrime(report.TypeCounts))
	}
	// During a warning, a time to go out would contradict the advice to shelter.
	if report.Score != nil && severeWarning == nil {
		if line, isFound := s.adviseOnTime(report.Result, now); isFound {
			lines = append(lines, line)
		}
	}
	if report.Score == nil || *report.Score >= minSafetyTimerScore {
		lines = append(lines, Advice{AdviceSafetyTimer, "Start a safety timer", "Your contacts hear if you don’t check in."})
	}
	slices.SortStableFunc(lines, func(a, b Advice) int { return cmp.Compare(priorityByKind[b.Kind], priorityByKind[a.Kind]) })
	return lines
}

// adviseOnTime finds the nearest hour with a lower score: an earlier one that is still ahead, or
// else a later one.
func (s *Service) adviseOnTime(result Result, now time.Time) (line Advice, isFound bool) {
	local := result.At.In(result.Region.TimeZone)
	// Truncate(time.Hour) would be wrong in a zone with a half-hour offset.
	hourStart := local.Truncate(time.Minute).Add(-time.Duration(local.Minute()) * time.Minute)
	hourComponents := computeHourComponents(result.HourlyCounts)
	findLowerScore := func(at time.Time) (score int, isLower bool) {
		if at.Hour() < firstSuggestedHour || at.Hour() > lastSuggestedHour {
			return 0, false
		}
		// Alerts only raise a score, so most hours need no look-up of them.
		if combineComponents(result.CrimeComponent, hourComponents[at.Hour()], 0) >= *result.Score {
			return 0, false
		}
		alternative := s.recomputeAt(result, at)
		return *alternative.Score, *alternative.Score < *result.Score && alternative.FindSevereWarning() == nil
	}

	for hourCount := range time.Duration(maxEarlierHourCount) {
		deadline := hourStart.Add(-hourCount * time.Hour)
		if !deadline.After(now) {
			break
		}
		if score, isLower := findLowerScore(deadline.Add(-time.Minute)); isLower {
			return Advice{AdviceTime, "Go before " + deadline.Format(hourLayout), fmt.Sprintf("The score here is %d in the hour before.", score)}, true
		}
	}
	for hourCount := range time.Duration(maxLaterHourCount) {
		start := hourStart.Add((hourCount + 1) * time.Hour)
		if score, isLower := findLowerScore(start); isLower {
			return Advice{AdviceTime, "Go at " + start.Format(hourLayout) + " if it can wait", fmt.Sprintf("The score here drops to %d by then.", score)}, true
		}
	}
	return Advice{}, false
}
