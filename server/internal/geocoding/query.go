package geocoding

import (
	"regexp"
	"slices"
	"strings"

	"github.com/samber/lo"
)

const (
	maxQueryWordCount = 12
	// An address continues after the street and the city with a state and a country, which no document holds.
	maxQueryPartCount = 2
)

var (
	unitPattern    = regexp.MustCompile(`(?i)(?:\b(?:apt|apartment|unit|suite|ste|floor|room|bldg)\b[\s.#]*|#\s*)(?:[a-z]?-?\d[\w-]*|[a-z]\b)`)
	zipCodePattern = regexp.MustCompile(`(\S[\s,]+)\d{5}(?:-\d{4})?\s*(,|$)`)
)

// parseQuery returns the words to search for. An apartment number would pass for a house number
// or a numbered street, so it is dropped, as is a ZIP code.
func parseQuery(query string) []string {
	query = strings.TrimLeft(unitPattern.ReplaceAllString(query, ""), " ,")
	parts := strings.Split(zipCodePattern.ReplaceAllString(query, "$1$2"), ",")
	parts = slices.DeleteFunc(parts, func(part string) bool { return strings.TrimSpace(part) == "" })
	return lo.Slice(splitWords(strings.Join(lo.Slice(parts, 0, maxQueryPartCount), " ")), 0, maxQueryWordCount)
}
