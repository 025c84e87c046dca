package risk

import (
	"fmt"
	"slices"
	"strings"

	"porchlight.app/server/internal/crime"
)

const defaultCrimeAction = "Keep to busy, well-lit streets"

// The first entry with a keyword in the incident type applies, so "burglary from vehicle" precedes
// "burglary".
var crimeActions = []struct {
	keywords []string
	action   string
}{
	{[]string{"from auto", "from vehicle", "from motor", "from mv", "car prowl"}, "Leave nothing in your car"},
	{[]string{"vehicle theft", "auto theft", "vehicle - stolen", "of motor vehicle"}, "Lock your car and park where it’s lit"},
	{[]string{"bicycle", "bike"}, "Lock your bike by its frame"},
	{[]string{"robbery", "snatch"}, "Keep your phone out of sight"},
	{[]string{"assault", "battery", "homicide", "weapon", "shooting", "sex"}, "Go with someone and keep to busy streets"},
	{[]string{"burglary"}, "Lock doors and windows"},
	{[]string{"fraud", "identity", "deceptive"}, "Keep your cards and PIN to yourself"},
	{[]string{"theft", "larceny"}, "Keep your bag and phone close"},
}

func adviseOnCrime(typeCounts []crime.TypeCount) Advice {
	if len(typeCounts) == 0 {
		return Advice{AdviceCrime, "Take your usual care", "No recent police reports here, though not all crime is reported."}
	}
	commonest := typeCounts[0]
	detail := fmt.Sprintf("Most reported here: %s (%d in 90 days).", strings.ToLower(commonest.Type), commonest.Count)
	return Advice{AdviceCrime, findCrimeAction(commonest.Type), detail}
}

func findCrimeAction(incidentType string) string {
	lowerType := strings.ToLower(incidentType)
	for _, entry := range crimeActions {
		if slices.ContainsFunc(entry.keywords, func(keyword string) bool { return strings.Contains(lowerType, keyword) }) {
			return entry.action
		}
	}
	return defaultCrimeAction
}
