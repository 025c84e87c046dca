package roadgraph

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight.app/server/internal/road/roadtest"
)

func TestSpeedLimitIsReadInItsUnit(t *testing.T) {
	for value, expectedKmh := range map[string]float64{"50": 50, "50 km/h": 50, "25 mph": 40.23, "25mph": 40.23, "30;50": 30} {
		assert.InDelta(t, expectedKmh, parseSpeedLimitKmh(value), 0.01, value)
	}
}

func TestUnusableSpeedLimitIsIgnored(t *testing.T) {
	for _, value := range []string{"", "none", "DE:urban", "0", "-30", "NaN", "Inf", "2500"} {
		assert.Zero(t, parseSpeedLimitKmh(value), value)
	}
}

func TestDirectionsFollowOnewayTags(t *testing.T) {
	for _, testCase := range []struct {
		tags     roadtest.Tags
		expected [2]bool
	}{
		{roadtest.Tags{"highway": "primary"}, [2]bool{true, true}},
		{roadtest.Tags{"highway": "primary", "oneway": "yes"}, [2]bool{true, false}},
		{roadtest.Tags{"highway": "primary", "oneway": "-1"}, [2]bool{false, true}},
		{roadtest.Tags{"highway": "primary", "junction": "roundabout"}, [2]bool{true, false}},
		{roadtest.Tags{"highway": "motorway"}, [2]bool{true, false}},
		{roadtest.Tags{"highway": "motorway", "oneway": "no"}, [2]bool{true, true}},
	} {
		speedsMps := parseRoad(1, testCase.tags).speedsMps
		assert.Equal(t, testCase.expected, [2]bool{speedsMps[0] > 0, speedsMps[1] > 0}, testCase.tags)
	}
}

func TestMostSpecificAccessTagWins(t *testing.T) {
	assert.Equal(t, accessPublic, parseAccess(roadtest.Tags{"access": "no", "motorcar": "yes"}, accessPublic))
	assert.Equal(t, accessDenied, parseAccess(roadtest.Tags{"access": "yes", "motor_vehicle": "no"}, accessPublic))
}

func TestRestrictionIsReadForCars(t *testing.T) {
	for _, testCase := range []struct {
		tags     roadtest.Tags
		expected string
	}{
		{roadtest.Tags{"restriction": "no_left_turn", "except": "psv;bicycle"}, "no_left_turn"},
		{roadtest.Tags{"restriction": "no_left_turn", "except": "psv; motorcar"}, ""},
		{roadtest.Tags{"restriction:conditional": "no_left_turn @ (Mo-Fr 07:00-09:30)"}, "no_left_turn"},
		{roadtest.Tags{"restriction:hgv": "no_left_turn"}, ""},
		{roadtest.Tags{"restriction": "no_right_turn_on_red"}, ""},
	} {
		assert.Equal(t, testCase.expected, parseRestriction(testCase.tags), testCase.tags)
	}
}

func FuzzSpeedLimitIsZeroOrPlausible(f *testing.F) {
	f.Add("25 mph")
	f.Fuzz(func(t *testing.T, value string) {
		assert.InDelta(t, 80, parseSpeedLimitKmh(value), 80)
	})
}
