// Package geocoding finds places by text and names positions, in memory.
package geocoding

import "porchlight.app/server/internal/geo"

// Entry is an imported feature with a name, an address or both. Streets and intersections need no
// entries, since the index derives them from the road network.
type Entry struct {
	Name        string
	Category    string // An OpenStreetMap value such as "cafe", "school" or "neighbourhood".
	HouseNumber string
	Street      string
	Locality    string // The city of the address.
	geo.Point
}
