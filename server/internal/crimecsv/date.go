package crimecsv

import (
	"fmt"
	"maps"
	"regexp"
	"slices"
	"strings"
	"time"

	"github.com/samber/lo"
)

// DateOrder says how to read a date such as 04/07/2023.
type DateOrder string

// The values of DateOrder.
const (
	MonthFirst DateOrder = "month-first"
	DayFirst   DateOrder = "day-first"
)

// The layouts apply after every run of punctuation has become one space.
var (
	unambiguousLayouts = []string{
		"2006 1 2", "20060102", "2006 Jan 2",
		"Jan 2 2006", "January 2 2006", "2 Jan 2006", "2 January 2006", "2 Jan 06", "2Jan2006",
	}
	layoutsByOrder = map[DateOrder][]string{
		MonthFirst: slices.Concat(unambiguousLayouts, []string{"1 2 2006", "1 2 06"}),
		DayFirst:   slices.Concat(unambiguousLayouts, []string{"2 1 2006", "2 1 06"}),
	}
	// A weekday, an ordinal suffix, the T of "SEPT", and the word or letter before the time.
	dateNoisePattern = regexp.MustCompile(`^(?:MON|TUE|WED|THU|FRI|SAT|SUN)[A-Z]*|(\d)(?:ST|ND|RD|TH|T)\b|(SEP)T\b|\bAT\b`)
)

// dateTable maps each readable date text of a column to its midnight in UTC.
type dateTable map[string]time.Time

func parseDates(texts []string, order DateOrder) dateTable {
	dates := dateTable{}
	for _, text := range texts {
		normalized := strings.Join(strings.FieldsFunc(dateNoisePattern.ReplaceAllString(text, "$1$2"), isSeparator), " ")
		for _, layout := range layoutsByOrder[order] {
			if date, err := time.Parse(layout, normalized); err == nil {
				dates[text] = date
				break
			}
		}
	}
	return dates
}

func (t dateTable) countMonths() int {
	return len(lo.UniqBy(lo.Values(t), func(date time.Time) string { return date.Format("2006-01") }))
}

// inferDateOrder chooses one order for the whole column, since deciding per value would misread
// 04/07 in a file that also has 14/07. isCertain is false if both orders can read every text.
func inferDateOrder(texts []string, isKnownPortal bool) (order DateOrder, isCertain bool, err error) {
	monthFirst, dayFirst := parseDates(texts, MonthFirst), parseDates(texts, DayFirst)
	switch {
	case len(dayFirst) > len(monthFirst):
		return DayFirst, true, nil
	case len(monthFirst) > len(dayFirst), maps.Equal(monthFirst, dayFirst):
		return MonthFirst, true, nil
	// An export covers consecutive days, not the same day of consecutive months.
	case dayFirst.countMonths() == 1 && monthFirst.countMonths() > 1:
		return DayFirst, false, nil
	case monthFirst.countMonths() == 1 && dayFirst.countMonths() > 1, isKnownPortal: // No known portal writes the day first.
		return MonthFirst, false, nil
	}
	example, _ := lo.Find(texts, func(text string) bool { return !monthFirst[text].Equal(dayFirst[text]) })
	return "", false, fmt.Errorf("date %q is ambiguous; pass --date-order %s or %s", example, MonthFirst, DayFirst)
}
