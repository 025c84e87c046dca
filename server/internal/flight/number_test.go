package flight_test

import (
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/flight"
)

var expectedNumbersByInput = map[string]string{
	"UA123":         "UA123",
	"ua 123":        "UA123",
	"UA0123":        "UA123",
	" Ua-123\n":     "UA123",
	"UA\u00a00123.": "UA123",
	"UA 1000":       "UA1000",
	"B6 12":         "B612",
	"b60012":        "B612",
	"9W7":           "9W7",
	"B0 100":        "B0100",
	"ba 12a":        "BA12A",
}

func TestNormalizeNumberRemovesCaseSeparatorsAndLeadingZeros(t *testing.T) {
	for input, expected := range expectedNumbersByInput {
		assert.Equal(t, expected, flight.NormalizeNumber(input), "input %q", input)
	}
}

func FuzzNormalizeNumber(f *testing.F) {
	contract, err := api.LoadContract()
	require.NoError(f, err)
	contractPattern := regexp.MustCompile(contract.Components.Schemas["FlightNumber"].Value.Pattern)
	for input := range expectedNumbersByInput {
		require.Regexp(f, contractPattern, input)
		f.Add(input)
	}
	f.Fuzz(func(t *testing.T, input string) {
		if actual := flight.NormalizeNumber(input); contractPattern.MatchString(input) {
			assert.Regexp(t, `^[A-Z0-9]{2}[1-9][0-9]{0,3}[A-Z]?$`, actual)
		}
	})
}
