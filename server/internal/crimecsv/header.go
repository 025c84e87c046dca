package crimecsv

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
	"unicode"

	"github.com/samber/lo"
)

// The fields of a row, in the order of Columns.
const (
	idField = iota
	dateField
	timeField
	typeField
	latField
	lngField
	fieldCount
)

const absentColumn = -1

var (
	flagNames      = [fieldCount]string{"--id-column", "--date-column", "--time-column", "--type-column", "--lat-column", "--lng-column"}
	requiredFields = []int{dateField, latField, lngField}
)

func (c Columns) listNames() []string {
	return []string{c.ID, c.Date, c.Time, c.Type, c.Lat, c.Lng}
}

type header struct {
	names         []string
	portalName    string
	columnIndexes [fieldCount]int
}

// parseHeader takes each column from overrides, or else from the portal that record belongs to, or
// else by its conventional name.
func parseHeader(record []string, overrides Columns) (*header, error) {
	parsed := &header{names: lo.Map(record, func(name string, _ int) string { return cleanText(name) })}
	namesByField := conventionalNames
	for _, portal := range portals {
		if names := portal.columns.listNames(); lo.EveryBy(lo.Compact(names), parsed.hasColumn) {
			parsed.portalName, namesByField = portal.name, [fieldCount][]string(lo.Chunk(names, 1))
			break
		}
	}

	var missingFlags []string
	for field, override := range overrides.listNames() {
		if override != "" && !parsed.hasColumn(override) {
			return nil, fmt.Errorf("%s %q is not in the header: %s", flagNames[field], override, parsed.formatNames())
		}
		name, _ := lo.Find(namesByField[field], parsed.hasColumn)
		parsed.columnIndexes[field] = parsed.findColumn(cmp.Or(override, name))
		if parsed.columnIndexes[field] == absentColumn && slices.Contains(requiredFields, field) {
			missingFlags = append(missingFlags, flagNames[field])
		}
	}
	if len(missingFlags) > 0 {
		return nil, fmt.Errorf("the header matches no known portal; pass %s with names from it: %s", strings.Join(missingFlags, ", "), parsed.formatNames())
	}
	return parsed, nil
}

func (h *header) findColumn(name string) int {
	key := toColumnKey(name)
	if key == "" {
		return absentColumn
	}
	return slices.IndexFunc(h.names, func(candidate string) bool { return toColumnKey(candidate) == key })
}

func (h *header) hasColumn(name string) bool {
	return h.findColumn(name) != absentColumn
}

func (h *header) formatNames() string {
	const maxLength = 600
	return lo.Ellipsis(strings.Join(lo.Compact(h.names), ", "), maxLength)
}

func (h *header) listUsedNames() []string {
	return lo.Map(lo.Without(h.columnIndexes[:], absentColumn), func(columnIndex, _ int) string { return h.names[columnIndex] })
}

// isAligned is false for a record with extra values, whose columns may have shifted, and for one
// that was cut off at or before a used column.
func (h *header) isAligned(record []string) bool {
	if len(record) >= len(h.names) {
		return isBlank(record[len(h.names):])
	}
	return isBlank(h.names[len(record):]) || len(record) > slices.Max(h.columnIndexes[:])+1
}

func toColumnKey(name string) string {
	return strings.Join(strings.FieldsFunc(strings.ToLower(cleanText(name)), isSeparator), "")
}

func isSeparator(character rune) bool {
	return !unicode.IsLetter(character) && !unicode.IsDigit(character)
}
