package osmfile

import (
	"fmt"
	"io"
	"os"
	"regexp"
)

const trailerBytes = 4096

// Overpass ends a query that ran out of time or memory with well-formed XML and this element,
// which osmxml skips.
var overpassErrorPattern = regexp.MustCompile(`<remark>\s*runtime error: ([^<]*?)\s*</remark>`)

func checkOverpassError(path string) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()
	info, err := file.Stat()
	if err != nil {
		return err
	}
	trailer, err := io.ReadAll(io.NewSectionReader(file, max(0, info.Size()-trailerBytes), trailerBytes))
	if match := overpassErrorPattern.FindSubmatch(trailer); match != nil {
		return fmt.Errorf("the export is incomplete: Overpass reported %q", match[1])
	}
	return err
}
