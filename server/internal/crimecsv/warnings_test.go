package crimecsv_test

import (
	"slices"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"porchlight.app/server/internal/crimecsv"
)

func TestReadWarnsOfSwappedCoordinates(t *testing.T) {
	export := requireExport(t, "date,lat,lng\n2023-07-14 21:05,-87.5,41.5\n", crimecsv.Options{})

	assert.Contains(t, lo.FirstOrEmpty(export.Warnings), "the median longitude 41.50 is far from America/Chicago")
}

func TestReadWarnsOfOneDateLongAfterTheOthers(t *testing.T) {
	dates := append(slices.Repeat([]string{"2023-01-14 21:05"}, 300), "2023-10-14 21:05")

	export := requireExport(t, buildFile("date", dates...), crimecsv.Options{})

	assert.Contains(t, lo.FirstOrEmpty(export.Warnings), "the newest date, 2023-10-14, hold only 1 of 301 incidents")
}
