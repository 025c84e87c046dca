package crimecsv

import (
	"fmt"
	"strings"

	"github.com/samber/lo"
)

const maxExampleValueLength = 60

// SkipReason says why a row was not imported.
type SkipReason string

// The values of SkipReason.
const (
	SkipRepeatedID       SkipReason = "repeated case ID"
	SkipNonCrime         SkipReason = "not a crime"
	SkipBlankCoordinates SkipReason = "blank coordinates"
	SkipZeroCoordinates  SkipReason = "near-zero coordinates"
	SkipBlankDate        SkipReason = "blank date"
	SkipFutureDate       SkipReason = "future date"
	SkipNotDegrees       SkipReason = "coordinates not in degrees of latitude and longitude"
	SkipNoTimeOfDay      SkipReason = "no time of day"
	SkipUnreadableDate   SkipReason = "unreadable date or time"
	SkipMalformedRow     SkipReason = "wrong field count or stray quote"
)

// These reasons mean that the file or its column mapping is wrong when they are common.
var formatErrors = []SkipReason{SkipNotDegrees, SkipNoTimeOfDay, SkipUnreadableDate, SkipMalformedRow}

var exampleFieldsByReason = map[SkipReason][]int{
	SkipRepeatedID:      {idField},
	SkipNonCrime:        {typeField},
	SkipZeroCoordinates: {latField, lngField},
	SkipNotDegrees:      {latField, lngField},
	SkipFutureDate:      {dateField, timeField},
	SkipNoTimeOfDay:     {dateField, timeField},
	SkipUnreadableDate:  {dateField, timeField},
}

// Skip counts the rows that were skipped for one reason.
type Skip struct {
	Reason   SkipReason
	RowCount int
	Example  string // The first such row, as in `line 2, Month "2024-01"`.
}

func formatExample(row *row, reason SkipReason, header *header) string {
	parts := []string{fmt.Sprintf("line %d", row.lineNumber)}
	for _, field := range exampleFieldsByReason[reason] {
		if columnIndex := header.columnIndexes[field]; columnIndex != absentColumn {
			parts = append(parts, fmt.Sprintf("%s %q", header.names[columnIndex], lo.Ellipsis(row.values[field], maxExampleValueLength)))
		}
	}
	return strings.Join(parts, ", ")
}
