// Package timezone loads IANA time zones.
package timezone

import (
	"sync"
	"time"
	_ "time/tzdata" // A minimal container has no zone files.

	"porchlight.app/server/internal/apperror"
)

// ErrUnknown means that a name is not in the IANA database.
var ErrUnknown = apperror.New(apperror.Invalid, "unknown_time_zone", "We don't know that time zone.")

// time.LoadLocation parses the zone's file on every call.
var locationsByName sync.Map

// Load returns the zone called name. "" and "Local" are refused, since they name no fixed zone.
func Load(name string) (*time.Location, error) {
	if cached, ok := locationsByName.Load(name); ok {
		return cached.(*time.Location), nil
	}
	location, err := time.LoadLocation(name)
	if err != nil || name == "" || name == "Local" {
		return nil, ErrUnknown.WithDetail("time zone %q is not an IANA name such as America/New_York", name)
	}
	locationsByName.Store(name, location)
	return location, nil
}
