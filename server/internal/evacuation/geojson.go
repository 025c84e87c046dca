package evacuation

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"maps"
	"regexp"
	"slices"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"porchlight.app/server/internal/area"
	"porchlight.app/server/internal/textutil"
)

const maxZoneNameBytes = 60

var (
	zonePrefixPattern = regexp.MustCompile(`(?i)^(evacuation )?zone\b[ :-]*`)
	// Publishers give these names to the land outside every zone.
	unzonedNames = []string{"", "0", "NONE", "N/A"}
)

// ZoneFile is the content of a GeoJSON file.
type ZoneFile struct {
	Zones          []Zone
	UnzonedCount   int // Skipped features whose zone is one of unzonedNames.
	NoPolygonCount int // Skipped features without a polygon.
}

type zoneFeature struct {
	Geometry   area.Geometry
	Properties map[string]any
}

// ParseZoneFile reads a FeatureCollection in which zoneProperty, in any case, names each zone.
func ParseZoneFile(reader io.Reader, zoneProperty string) (ZoneFile, error) {
	features, err := decodeFeatures(reader)
	if err != nil {
		return ZoneFile{}, err
	}
	propertyName, err := resolvePropertyName(features, zoneProperty)
	if err != nil {
		return ZoneFile{}, err
	}
	var file ZoneFile
	for index, feature := range features {
		if err := file.addFeature(feature, propertyName); err != nil {
			return ZoneFile{}, fmt.Errorf("feature %d: %w", index+1, err)
		}
	}
	if len(file.Zones) == 0 {
		return ZoneFile{}, fmt.Errorf("the file has no zone: %d features have no zone in %q and %d have no polygon",
			file.UnzonedCount, propertyName, file.NoPolygonCount)
	}
	return file, nil
}

func (f *ZoneFile) addFeature(feature zoneFeature, propertyName string) error {
	name, err := parseZoneName(feature.Properties[propertyName])
	if err != nil {
		return fmt.Errorf("property %q: %w", propertyName, err)
	}
	polygons, err := area.ParseGeometry(feature.Geometry)
	switch {
	case errors.Is(err, area.ErrNotDegrees):
		return fmt.Errorf("%w; the file appears to use projected coordinates, so convert it to WGS 84 (ogr2ogr -t_srs EPSG:4326)", err)
	case errors.Is(err, area.ErrNoPolygon):
		f.NoPolygonCount++
	case err != nil:
		return err
	case slices.Contains(unzonedNames, strings.ToUpper(name)):
		f.UnzonedCount++
	default:
		f.Zones = append(f.Zones, Zone{Name: name, Polygons: polygons})
	}
	return nil
}

func decodeFeatures(reader io.Reader) ([]zoneFeature, error) {
	content, err := io.ReadAll(transform.NewReader(reader, unicode.BOMOverride(transform.Nop)))
	if err != nil {
		return nil, err
	}
	var collection struct {
		Type     string
		Features []zoneFeature
		// ArcGIS sets one of these on a query's result that it has cut off.
		ExceededTransferLimit bool
		Properties            struct{ ExceededTransferLimit bool }
	}
	if err := json.Unmarshal(content, &collection); err != nil {
		return nil, fmt.Errorf("the file is not a GeoJSON FeatureCollection: %w", err)
	}
	if collection.Type != "FeatureCollection" {
		return nil, fmt.Errorf("the file is not a GeoJSON FeatureCollection: its type is %q", collection.Type)
	}
	if collection.ExceededTransferLimit || collection.Properties.ExceededTransferLimit {
		return nil, fmt.Errorf("the file has exceededTransferLimit set, so it holds only %d of the layer's features; download the whole layer", len(collection.Features))
	}
	if len(collection.Features) == 0 {
		return nil, errors.New("the file has no features")
	}
	return collection.Features, nil
}

func resolvePropertyName(features []zoneFeature, requestedName string) (string, error) {
	properties := map[string]any{}
	for _, feature := range features {
		maps.Copy(properties, feature.Properties)
	}
	if _, ok := properties[requestedName]; ok {
		return requestedName, nil
	}
	names := slices.Sorted(maps.Keys(properties))
	if index := slices.IndexFunc(names, func(name string) bool { return strings.EqualFold(name, requestedName) }); index >= 0 {
		return names[index], nil
	}
	return "", fmt.Errorf("no feature has the property %q; set --zone-property to one of %q", requestedName, names)
}

// parseZoneName reduces "ZONE A" to "A" and the number 3 to "3".
func parseZoneName(value any) (string, error) {
	switch value.(type) {
	case nil:
		return "", nil
	case string, float64:
		name := zonePrefixPattern.ReplaceAllString(textutil.CollapseSpaces(fmt.Sprint(value)), "")
		if len(name) > maxZoneNameBytes {
			return "", fmt.Errorf("the value has %d bytes; the limit is %d", len(name), maxZoneNameBytes)
		}
		return name, nil
	default:
		return "", fmt.Errorf("the value %v is neither text nor a number", value)
	}
}
