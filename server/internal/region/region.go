// Package region stores imported roads, places and incidents, and keeps each replica's in-memory
// indexes of them current.
package region

import (
	"fmt"
	"strings"
	"time"
	"unicode/utf8"

	"porchlight.app/server/internal/crime"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/geocoding"
	"porchlight.app/server/internal/road"
	"porchlight.app/server/internal/textutil"
	"porchlight.app/server/internal/timezone"
)

const maxNameLength = 80

// Identity is what every import says about its region.
type Identity struct {
	Name     string
	TimeZone *time.Location
}

// ParseIdentity ignores the name's case and extra spaces, so that "Tucson" replaces "tucson".
func ParseIdentity(name, timeZoneName string) (Identity, error) {
	normalizedName := normalizeName(name)
	if normalizedName == "" || utf8.RuneCountInString(normalizedName) > maxNameLength {
		return Identity{}, fmt.Errorf("region name %q must have 1 to %d characters", name, maxNameLength)
	}
	timeZone, err := timezone.Load(timeZoneName)
	return Identity{Name: normalizedName, TimeZone: timeZone}, err
}

func normalizeName(name string) string {
	return strings.ToLower(textutil.CollapseSpaces(name))
}

// Region is an immutable snapshot. After an import, the parts that it left unchanged keep their
// pointers, so a listener can compare them to skip work.
type Region struct {
	Identity
	Bounds geo.Bounds       // Of the roads or, without roads, of the incidents.
	Roads  *road.Network    // Nil until roads are imported. Elements with equal tags share one map.
	Places *geocoding.Index // Nil until roads are imported.
	Crime  *crime.Index     // Empty until incidents are imported.

	source regionRow
}
