package osmfile

import (
	"cmp"
	"slices"
	"strings"

	"github.com/paulmach/osm"

	"porchlight.app/server/internal/geocoding"
)

var (
	drivableHighways = []string{
		"motorway", "motorway_link", "trunk", "trunk_link", "primary", "primary_link",
		"secondary", "secondary_link", "tertiary", "tertiary_link",
		"unclassified", "residential", "living_street", "service", "road",
	}
	drivingNodeKeys = []string{"barrier", "highway", "railway", "traffic_calming", "ford", "access", "vehicle", "motor_vehicle", "motorcar"}
	// These namespaces record where an element came from and say nothing about driving on it.
	provenanceNamespaces = []string{"tiger", "source", "note", "fixme", "created_by", "attribution", "wikidata", "wikipedia"}
	// In order of precedence. A named element without one of these keys is not a destination.
	categoryKeys = []string{
		"place", "amenity", "shop", "tourism", "leisure", "healthcare", "office", "craft", "historic",
		"aeroway", "emergency", "man_made", "natural", "landuse", "building",
	}
)

func isDrivable(tags osm.Tags) bool {
	return slices.Contains(drivableHighways, tags.Find("highway")) && tags.Find("area") != "yes"
}

func affectsDriving(tags osm.Tags) bool {
	return slices.ContainsFunc(drivingNodeKeys, tags.HasTag)
}

func toRoadTags(tags osm.Tags) map[string]string {
	roadTags := map[string]string{}
	for _, tag := range tags {
		if namespace, _, _ := strings.Cut(tag.Key, ":"); !slices.Contains(provenanceNamespaces, namespace) {
			roadTags[tag.Key] = tag.Value
		}
	}
	return roadTags
}

// parseEntry returns an entry without its position, or false if tags describe no destination.
func parseEntry(tags osm.Tags) (geocoding.Entry, bool) {
	entry := geocoding.Entry{Locality: tags.Find("addr:city")}
	houseNumber, street := tags.Find("addr:housenumber"), cmp.Or(tags.Find("addr:street"), tags.Find("addr:place"))
	hasAddress := houseNumber != "" && street != ""
	if hasAddress {
		entry.HouseNumber, entry.Street = houseNumber, street
	}
	name := tags.Find("name")
	if name == "" {
		return entry, hasAddress
	}
	entry.Name, entry.Category = name, findCategory(tags)
	return entry, hasAddress || entry.Category != ""
}

func findCategory(tags osm.Tags) string {
	if tags.Find("highway") == "bus_stop" {
		return "bus_stop"
	}
	if railway := tags.Find("railway"); railway == "station" || railway == "halt" {
		return "station"
	}
	if tags.HasTag("public_transport") {
		return "transit_stop"
	}
	for _, key := range categoryKeys {
		if value := tags.Find(key); value == "yes" {
			return key
		} else if value != "" && value != "no" {
			return value
		}
	}
	return ""
}
