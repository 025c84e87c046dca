package crimecsv

import (
	"bytes"
	"cmp"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/samber/lo"
	"golang.org/x/text/encoding/charmap"
	unicodeencoding "golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"
)

const (
	// MaxFileBytes limits an export after decompression.
	MaxFileBytes = 1 << 30
	// Titles and export details can precede the header.
	maxHeaderRecordIndex = 30
)

var delimiters = []rune{',', ';', '\t', '|'}

type row struct {
	lineNumber  int
	values      [fieldCount]string
	dateText    string
	clockText   string // From the time column if the file has one.
	isMalformed bool
}

func readTable(source io.Reader, overrides Columns) (*header, []row, error) {
	text, err := io.ReadAll(io.LimitReader(transform.NewReader(source, unicodeencoding.BOMOverride(transform.Nop)), MaxFileBytes+1))
	switch {
	case err != nil:
		return nil, nil, err
	case len(text) > MaxFileBytes:
		return nil, nil, fmt.Errorf("the file exceeds %d bytes; export only the last year, which is all that scores use", MaxFileBytes)
	case bytes.HasPrefix(text, []byte("PK\x03\x04")):
		return nil, nil, errors.New("the file is a workbook or a ZIP archive; save or extract it as CSV")
	case !bytes.Contains(text, []byte("\n")): // Excel's "CSV (Macintosh)".
		text = bytes.ReplaceAll(text, []byte("\r"), []byte("\n"))
	}
	header, reader, err := findHeader(text, overrides)
	if err != nil && bytes.ContainsRune(text, 0) {
		return nil, nil, errors.New("the file is not text; save it as CSV in UTF-8, or end its name in .gz if it is gzipped")
	}
	if err != nil {
		return nil, nil, err
	}
	rows, err := readRows(reader, header)
	return header, rows, err
}

// findHeader returns a reader positioned after the header. If no record is a usable header, the
// error describes the one with the most values.
func findHeader(text []byte, overrides Columns) (*header, *csv.Reader, error) {
	bestError, maxValueCount := errors.New("the file has no CSV rows"), 0
	for _, delimiter := range delimiters {
		reader := csv.NewReader(bytes.NewReader(text))
		reader.Comma, reader.FieldsPerRecord, reader.ReuseRecord = delimiter, -1, true
		reader.TrimLeadingSpace = delimiter != '\t' // It would merge adjacent tabs.
		for range maxHeaderRecordIndex {
			record, err := reader.Read()
			if err != nil {
				continue
			}
			header, err := parseHeader(record, overrides)
			if err == nil {
				return header, reader, nil
			}
			if valueCount := len(lo.Compact(record)); valueCount > maxValueCount {
				bestError, maxValueCount = err, valueCount
			}
		}
	}
	return nil, nil, bestError
}

func readRows(reader *csv.Reader, header *header) ([]row, error) {
	var rows []row
	for {
		record, err := reader.Read()
		parseError, _ := errors.AsType[*csv.ParseError](err)
		switch {
		case errors.Is(err, io.EOF):
			return rows, nil
		// An error that spans lines is an unclosed quote, which has swallowed an unknown number of rows.
		case parseError != nil && parseError.StartLine == parseError.Line:
			rows = append(rows, row{lineNumber: parseError.Line, isMalformed: true})
		case err != nil:
			return nil, err
		case !isBlank(record):
			lineNumber, _ := reader.FieldPos(0)
			rows = append(rows, newRow(lineNumber, record, header))
		}
	}
}

func newRow(lineNumber int, record []string, header *header) row {
	result := row{lineNumber: lineNumber, isMalformed: !header.isAligned(record)}
	for field, columnIndex := range header.columnIndexes {
		if columnIndex != absentColumn && !result.isMalformed {
			// The clone lets go of the record's other columns.
			result.values[field] = strings.Clone(cleanText(record[columnIndex]))
		}
	}
	result.dateText, result.clockText = splitTimestamp(result.values[dateField])
	if header.columnIndexes[timeField] != absentColumn {
		// A spreadsheet can put a placeholder date before the time.
		otherText, clockText := splitTimestamp(result.values[timeField])
		result.clockText = cmp.Or(clockText, otherText)
	}
	return result
}

func isBlank(values []string) bool {
	return lo.EveryBy(values, func(value string) bool { return strings.TrimSpace(value) == "" })
}

// cleanText returns NFKC text with single spaces and no control characters.
func cleanText(value string) string {
	if !utf8.ValidString(value) { // Excel's plain "CSV" on Windows.
		value = lo.Must(charmap.Windows1252.NewDecoder().String(value)) // Every byte decodes.
	}
	return strings.Join(strings.FieldsFunc(norm.NFKC.String(value), func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character)
	}), " ")
}
