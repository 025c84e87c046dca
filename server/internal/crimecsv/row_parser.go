package crimecsv

import (
	"cmp"
	"math"
	"regexp"
	"strconv"
	"strings"
	"time"
	"unicode"

	"github.com/samber/lo"

	"porchlight.app/server/internal/crime"
	"porchlight.app/server/internal/geo"
)

const (
	maxTypeLength = 80
	// Portals write 0, 0 or -1, -1 for a withheld position. That square is open ocean.
	maxPlaceholderDeg = 1
)

var (
	numberNormalizer = strings.NewReplacer(",", ".", "−", "-", "°", "")
	typeExpander     = strings.NewReplacer(" w/o ", " without ", " w/ ", " with ", " w/", " with ", " f/", " from ", "_", " ")
	// A spreadsheet rounds a long ID to 2.02008E+11, which thousands of cases then share.
	roundedIDPattern = regexp.MustCompile(`^\d[.,]\d+[Ee]\+\d+$`)
	nullValues       = lo.Keyify([]string{"", "NA", "N/A", "NAN", "NULL", "(NULL)", "NONE", "REDACTED", "-"})
)

type incidentType struct {
	label      string
	isNonCrime bool
}

// rowParser holds the decisions that apply to a whole column, and the cases seen so far.
type rowParser struct {
	options        Options
	dates          dateTable
	isNumberAnHour bool

	typesByText  map[string]incidentType
	importedIDs  map[string]bool
	hasTimeOfDay bool // Whether any row has a time other than midnight.
}

// parseRow returns an empty reason for a usable row.
func (p *rowParser) parseRow(row *row) (crime.Incident, SkipReason) {
	if row.isMalformed {
		return crime.Incident{}, SkipMalformedRow
	}
	parsedType := p.parseType(row.values[typeField])
	if parsedType.isNonCrime {
		return crime.Incident{}, SkipNonCrime
	}
	point, pointReason := parsePoint(row.values[latField], row.values[lngField])
	occurredAt, timeReason := p.parseTime(row.dateText, row.clockText)
	if reason := cmp.Or(pointReason, timeReason); reason != "" {
		return crime.Incident{}, reason
	}
	if caseID := row.values[idField]; p.importedIDs[caseID] {
		return crime.Incident{}, SkipRepeatedID
	} else if !isNull(caseID) && !roundedIDPattern.MatchString(caseID) {
		p.importedIDs[caseID] = true
	}
	return crime.Incident{Point: point, OccurredAt: occurredAt, Type: parsedType.label}, ""
}

func (p *rowParser) parseTime(dateText, clockText string) (time.Time, SkipReason) {
	date, isDateValid := p.dates[dateText]
	parsed, isClockValid := parseClock(clockText, p.isNumberAnHour)
	switch {
	case isNull(dateText):
		return time.Time{}, SkipBlankDate
	case isNull(clockText):
		return time.Time{}, SkipNoTimeOfDay
	case !isDateValid || !isClockValid:
		return time.Time{}, SkipUnreadableDate
	}
	zone := cmp.Or(p.options.SourceTimeZone, parsed.zone, p.options.TimeZone)
	occurredAt := time.Date(date.Year(), date.Month(), date.Day(), parsed.hour, parsed.minute, parsed.second, 0, zone).In(p.options.TimeZone)
	if occurredAt.After(p.options.Now) {
		return time.Time{}, SkipFutureDate
	}
	// A date without a time is exported as midnight, sometimes converted to UTC.
	local := clock{hour: occurredAt.Hour(), minute: occurredAt.Minute(), second: occurredAt.Second()}
	p.hasTimeOfDay = p.hasTimeOfDay || (!parsed.isMidnight() && !local.isMidnight())
	return occurredAt, ""
}

func (p *rowParser) parseType(text string) incidentType {
	parsed, isKnown := p.typesByText[text]
	if !isKnown {
		label := formatType(text)
		parsed = incidentType{label: label, isNonCrime: isNonCrime(strings.ToLower(label))}
		p.typesByText[text] = parsed
	}
	return parsed
}

// formatType turns "THEFT F/AUTO" and "theft-from-auto" into "Theft from auto".
func formatType(text string) string {
	if !strings.Contains(text, " ") {
		text = strings.ReplaceAll(text, "-", " ")
	}
	label := lo.Ellipsis(typeExpander.Replace(strings.ToLower(text)), maxTypeLength)
	if isNull(label) {
		return "Unspecified"
	}
	characters := []rune(label)
	characters[0] = unicode.ToUpper(characters[0])
	return string(characters)
}

func parsePoint(latText, lngText string) (geo.Point, SkipReason) {
	if isNull(latText) || isNull(lngText) {
		return geo.Point{}, SkipBlankCoordinates
	}
	lat, latError := strconv.ParseFloat(numberNormalizer.Replace(latText), 64)
	lng, lngError := strconv.ParseFloat(numberNormalizer.Replace(lngText), 64)
	switch {
	case latError != nil || lngError != nil || math.Abs(lat) > 90 || math.Abs(lng) > 180:
		return geo.Point{}, SkipNotDegrees
	case lat == 0 || lng == 0 || max(math.Abs(lat), math.Abs(lng)) <= maxPlaceholderDeg:
		return geo.Point{}, SkipZeroCoordinates
	}
	return geo.Point{Lat: lat, Lng: lng}, ""
}

func isNull(value string) bool {
	return lo.HasKey(nullValues, strings.ToUpper(value))
}
