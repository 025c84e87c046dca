package crimecsv

import (
	"regexp"
	"strconv"
	"strings"
	"time"
)

// The patterns take upper case.
var (
	clockStartPattern = regexp.MustCompile(`\d{1,2}(?::\d\d| ?[AP]\.?M\b)`)
	clockPattern      = regexp.MustCompile(`^(\d{1,2})(?:[:.](\d\d)(?:[:.](\d\d)(?:[.,]\d+)?)?)? ?(?:([AP])\.? ?M\.?)? ?(Z|UTC|GMT)?(?:([+-])(\d{1,2}):?(\d\d)?)?$`)
	// A spreadsheet drops the leading zeros of 0001 and can append ".0".
	clockNumberPattern = regexp.MustCompile(`^(\d{1,4})(?:[.,]0)?$`)
)

// clock is a time of day.
type clock struct {
	hour, minute, second int
	zone                 *time.Location // Nil if the text has no offset.
}

func (c clock) isMidnight() bool {
	return c.hour == 0 && c.minute == 0 && c.second == 0
}

func (c clock) isValid() bool {
	return (c.hour < 24 && c.minute < 60 && c.second < 60) || (c.hour == 24 && c.minute == 0 && c.second == 0)
}

// splitTimestamp returns both parts in upper case. clockText is empty if value has no time of day.
func splitTimestamp(value string) (dateText, clockText string) {
	value = strings.ToUpper(value)
	if match := clockStartPattern.FindStringIndex(value); match != nil {
		return strings.TrimSpace(value[:match[0]]), value[match[0]:]
	}
	return value, ""
}

func parseClockNumber(text string) (number int, isNumber bool) {
	match := clockNumberPattern.FindStringSubmatch(text)
	if match == nil {
		return 0, false
	}
	return parseDigits(match[1]), true
}

// parseClock reads a bare number as HHMM, or as the hour if isNumberAnHour.
func parseClock(text string, isNumberAnHour bool) (parsed clock, isValid bool) {
	if number, isNumber := parseClockNumber(text); isNumber {
		if isNumberAnHour {
			number *= 100
		}
		parsed = clock{hour: number / 100, minute: number % 100}
		return parsed, parsed.isValid()
	}
	match := clockPattern.FindStringSubmatch(text)
	if match == nil {
		return clock{}, false
	}
	parsed = clock{hour: parseDigits(match[1]), minute: parseDigits(match[2]), second: parseDigits(match[3])}
	meridiem, zoneName, offsetSign := match[4], match[5], match[6]
	if meridiem == "P" && parsed.hour < 12 {
		parsed.hour += 12
	} else if meridiem == "A" && parsed.hour == 12 {
		parsed.hour = 0
	}
	if zoneName != "" || offsetSign != "" {
		offsetS := parseDigits(match[7])*3600 + parseDigits(match[8])*60
		if offsetSign == "-" {
			offsetS = -offsetS
		}
		parsed.zone = time.FixedZone("", offsetS)
	}
	return parsed, parsed.isValid()
}

// parseDigits returns 0 for a group that did not match.
func parseDigits(digits string) int {
	number, _ := strconv.Atoi(digits)
	return number
}
