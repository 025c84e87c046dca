package fake

import (
	"encoding/json"
	"fmt"
	"image/png"
	"net/http"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"

	"porchlight.app/server/internal/config"
	"porchlight.app/server/internal/geo"
)

// The paths that RoadFeed serves, all below RoadFeedPrefix, and the key that its cameras require.
const (
	RoadFeedPrefix  = "/dev/road-feed/"
	ClosuresPath    = RoadFeedPrefix + "wzdx"
	CamerasPath     = RoadFeedPrefix + "api/v2/get/cameras"
	CameraImagePath = RoadFeedPrefix + "map/Cctv"
	CameraKey       = "road-feed-key"
)

// Closure is a work zone in RoadFeed, in both directions of the road along Points.
type Closure struct {
	Description   string
	VehicleImpact string // A WZDx value, such as "all-lanes-closed".
	Points        []geo.Point
	StartsAt      time.Time
	EndsAt        time.Time
}

// Camera is a site with two views in RoadFeed.
type Camera struct {
	Name  string
	Point geo.Point
}

// RoadFeed is an http.Handler that answers like a WZDx feed and a 511 camera feed.
type RoadFeed struct {
	clock clockwork.Clock

	mutex     sync.Mutex
	closures  []Closure
	cameras   []Camera
	isOffline bool
}

// NewRoadFeed returns a feed without closures or cameras.
func NewRoadFeed(clock clockwork.Clock) *RoadFeed {
	return &RoadFeed{clock: clock}
}

// SetRoadFeedURLs points settings at a RoadFeed that is served at origin.
func SetRoadFeedURLs(settings *config.Config, origin string) {
	settings.ClosuresURL = origin + ClosuresPath
	settings.CamerasURL = origin + CamerasPath + "?key=" + CameraKey
}

// SetClosures replaces the closures.
func (f *RoadFeed) SetClosures(closures ...Closure) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.closures = closures
}

// SetCameras replaces the cameras.
func (f *RoadFeed) SetCameras(cameras ...Camera) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.cameras = cameras
}

// SetOffline makes every request fail with status 503, or succeed again.
func (f *RoadFeed) SetOffline(isOffline bool) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.isOffline = isOffline
}

func (f *RoadFeed) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	switch path := request.URL.Path; {
	case f.isOffline:
		writer.WriteHeader(http.StatusServiceUnavailable)
	case path == ClosuresPath:
		writeFeedJSON(writer, jsonObject{"type": "FeatureCollection", "features": lo.Map(f.closures, formatClosure)})
	case request.URL.Query().Get("key") != CameraKey:
		writer.WriteHeader(http.StatusUnauthorized)
	case path == CamerasPath:
		f.serveCameras(writer, request)
	case path == CameraImagePath:
		_ = png.Encode(writer, drawRoadScene(f.clock.Now(), request.URL.RawQuery)) // Fails only if the client has disconnected.
	default:
		writer.WriteHeader(http.StatusNotFound)
	}
}

func formatClosure(closure Closure, _ int) jsonObject {
	coordinates := lo.Map(closure.Points, func(point geo.Point, _ int) []float64 { return []float64{point.Lng, point.Lat} })
	return jsonObject{
		"type":     "Feature",
		"geometry": jsonObject{"type": "LineString", "coordinates": coordinates},
		"properties": jsonObject{
			"core_details":   jsonObject{"event_type": "work-zone", "direction": "undefined", "description": closure.Description},
			"vehicle_impact": closure.VehicleImpact,
			"start_date":     closure.StartsAt,
			"end_date":       closure.EndsAt,
		},
	}
}

func (f *RoadFeed) serveCameras(writer http.ResponseWriter, request *http.Request) {
	sites := lo.Map(f.cameras, func(camera Camera, cameraIndex int) jsonObject {
		views := lo.Map([]string{"Inbound", "Outbound"}, func(description string, viewIndex int) jsonObject {
			imageURL := fmt.Sprintf("http://%s%s?key=%s&id=%d", request.Host, CameraImagePath, CameraKey, 2*cameraIndex+viewIndex)
			return jsonObject{"Url": imageURL, "Status": "Enabled", "Description": description}
		})
		return jsonObject{"Location": camera.Name, "Latitude": camera.Point.Lat, "Longitude": camera.Point.Lng, "Views": views}
	})
	_ = json.NewEncoder(writer).Encode(sites) // Fails only if the client has disconnected.
}
