package flight

import (
	"regexp"
	"strings"
)

var (
	separatorPattern = regexp.MustCompile(`\W`)
	// An airline code has two characters, either of which can be a digit.
	airlineCodePattern = regexp.MustCompile(`^(..)0*`)
)

// NormalizeNumber turns each spelling that the contract's FlightNumber allows, such as "ua 0123", into "UA123".
func NormalizeNumber(number string) string {
	return airlineCodePattern.ReplaceAllString(strings.ToUpper(separatorPattern.ReplaceAllString(number, "")), "$1")
}

// formatNumber turns "B612" into "B6 12".
func formatNumber(number string) string {
	return airlineCodePattern.ReplaceAllString(number, "$1 ")
}
