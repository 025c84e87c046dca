package camera

import (
	"bytes"
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"net/url"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/textutil"
)

const maxNameLength = 100

// site511 is a record of the 511 platform's /api/v2/get/cameras.
type site511 struct {
	Location  string
	Roadway   string
	Latitude  float64
	Longitude float64
	Views     []struct{ URL, Status, Description string }
}

type featureCollection struct {
	Features []struct {
		Geometry   struct{ Coordinates [2]float64 }
		Properties struct {
			Name        string
			Description string
			ImageURL    string `json:"image_url"`
			Active      *bool
		}
	}
}

// ParseFeed reads a 511 array or a GeoJSON FeatureCollection that came from feedURL. It leaves out
// cameras without a position or without a working view.
func ParseFeed(body []byte, feedURL *url.URL) ([]Camera, error) {
	parse := parseGeoJSON
	if bytes.HasPrefix(bytes.TrimSpace(body), []byte("[")) {
		parse = parse511
	}
	records, err := parse(body)
	if err != nil {
		return nil, fmt.Errorf("parse the camera feed: %w", err)
	}
	var cameras []Camera
	for _, camera := range records {
		camera.Views = slices.DeleteFunc(camera.Views, func(view View) bool { return !isImageURLAllowed(view.ImageURL, feedURL) })
		hasPosition := camera.Point != geo.Point{} && math.Abs(camera.Point.Lat) <= 90 && math.Abs(camera.Point.Lng) <= 180
		if len(camera.Views) == 0 || !hasPosition {
			continue
		}
		camera.Name = cmp.Or(cleanName(camera.Name), "Road camera")
		// A stored trip finds its cameras again after a refresh, whatever IDs the feed uses.
		camera.ID = uuid.NewSHA1(uuid.Nil, fmt.Append(nil, camera.Name, camera.Point))
		cameras = append(cameras, camera)
	}
	if len(cameras) == 0 && len(records) > 0 {
		return nil, fmt.Errorf("none of the feed's %d records has a position and an enabled HTTPS image URL", len(records))
	}
	return lo.UniqBy(cameras, func(camera Camera) uuid.UUID { return camera.ID }), nil
}

func parse511(body []byte) ([]Camera, error) {
	var sites []site511
	if err := json.Unmarshal(body, &sites); err != nil {
		return nil, err
	}
	return lo.Map(sites, func(site site511, _ int) Camera {
		camera := Camera{Name: cmp.Or(site.Location, site.Roadway), Point: geo.Point{Lat: site.Latitude, Lng: site.Longitude}}
		for _, view := range site.Views {
			if view.Status != "Disabled" {
				camera.Views = append(camera.Views, View{Name: cleanName(view.Description), ImageURL: view.URL})
			}
		}
		return camera
	}), nil
}

func parseGeoJSON(body []byte) ([]Camera, error) {
	var collection featureCollection
	if err := json.Unmarshal(body, &collection); err != nil {
		return nil, err
	}
	if collection.Features == nil {
		return nil, errors.New(`the body has no "features" array`)
	}
	var cameras []Camera
	for _, feature := range collection.Features {
		properties, position := feature.Properties, feature.Geometry.Coordinates
		camera := Camera{Name: cmp.Or(properties.Description, properties.Name), Point: geo.Point{Lat: position[1], Lng: position[0]}}
		if lo.FromPtrOr(properties.Active, true) {
			camera.Views = []View{{ImageURL: properties.ImageURL}}
		}
		cameras = append(cameras, camera)
	}
	return cameras, nil
}

// Agencies serve images from other hosts than their feed. Requiring HTTPS there keeps a feed from
// directing the server to plain HTTP services on its own network.
func isImageURLAllowed(imageURL string, feedURL *url.URL) bool {
	parsed, err := url.Parse(imageURL)
	return err == nil && (parsed.Scheme == "https" || parsed.Scheme == feedURL.Scheme && parsed.Host == feedURL.Host)
}

func cleanName(name string) string {
	return lo.Ellipsis(textutil.CollapseSpaces(name), maxNameLength)
}
