package fake

import (
	"encoding/json"
	"net/http"
	"sync"

	"github.com/jonboulle/clockwork"

	"porchlight.app/server/internal/config"
	"porchlight.app/server/internal/geo"
)

// The paths that HazardFeed serves, all below HazardFeedPrefix.
const (
	HazardFeedPrefix = "/dev/hazard-feed/"
	AlertsPath       = HazardFeedPrefix + "alerts/active"
	ZonesPath        = HazardFeedPrefix + "zones/"
	CyclonesPath     = HazardFeedPrefix + "CurrentStorms.json"
	ConePath         = HazardFeedPrefix + "cone.kmz"
	TrackPath        = HazardFeedPrefix + "track.kmz"
	SheltersPath     = HazardFeedPrefix + "FeatureServer/0/query"
)

type jsonObject = map[string]any

// HazardFeed is an http.Handler that answers in the formats of the National Weather Service, the
// National Hurricane Center and FEMA.
type HazardFeed struct {
	clock clockwork.Clock
	mux   *http.ServeMux

	mutex     sync.Mutex
	alerts    []issuedAlert
	hurricane *issuedHurricane
	shelters  []Shelter
	isOffline bool
}

// Shelter is an open shelter in HazardFeed.
type Shelter struct {
	Name       string
	Address    string
	Point      geo.Point
	AllowsPets bool
}

// NewHazardFeed returns a feed that reports calm weather.
func NewHazardFeed(clock clockwork.Clock) *HazardFeed {
	feed := &HazardFeed{clock: clock, mux: http.NewServeMux()}
	feed.mux.HandleFunc("GET "+AlertsPath, feed.serveAlerts)
	feed.mux.HandleFunc("GET "+ZonesPath+"{id}", feed.serveZone)
	feed.mux.HandleFunc("GET "+CyclonesPath, feed.serveCyclones)
	feed.mux.HandleFunc("GET "+ConePath, feed.serveKMZ((*issuedHurricane).formatCone))
	feed.mux.HandleFunc("GET "+TrackPath, feed.serveKMZ((*issuedHurricane).formatTrack))
	feed.mux.HandleFunc("GET "+SheltersPath, feed.serveShelters)
	return feed
}

// SetHazardFeedURLs points settings at a HazardFeed that is served at origin.
func SetHazardFeedURLs(settings *config.Config, origin string) {
	settings.StormAlertsURL = origin + AlertsPath
	settings.StormCyclonesURL = origin + CyclonesPath
	settings.SheltersURL = origin + SheltersPath
}

func (f *HazardFeed) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	if f.isOffline {
		writer.WriteHeader(http.StatusServiceUnavailable)
		return
	}
	f.mux.ServeHTTP(writer, request)
}

// SetShelters replaces the open shelters.
func (f *HazardFeed) SetShelters(shelters ...Shelter) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.shelters = shelters
}

// SetOffline makes every request fail with status 503, or succeed again.
func (f *HazardFeed) SetOffline(isOffline bool) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.isOffline = isOffline
}

// Clear removes the alerts, the hurricane and the shelters.
func (f *HazardFeed) Clear() {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.alerts, f.hurricane, f.shelters = nil, nil, nil
}

func (f *HazardFeed) serveShelters(writer http.ResponseWriter, _ *http.Request) {
	features := []jsonObject{}
	for index, shelter := range f.shelters {
		properties := jsonObject{"shelter_id": index + 1, "shelter_name": shelter.Name, "address": shelter.Address, "shelter_status": "OPEN"}
		if shelter.AllowsPets {
			properties["pet_accommodations_code"] = "COHABIT"
		}
		geometry := jsonObject{"type": "Point", "coordinates": []float64{shelter.Point.Lng, shelter.Point.Lat}}
		features = append(features, jsonObject{"type": "Feature", "geometry": geometry, "properties": properties})
	}
	writeFeedJSON(writer, jsonObject{"type": "FeatureCollection", "features": features})
}

func writeFeedJSON(writer http.ResponseWriter, body jsonObject) {
	writer.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(writer).Encode(body) // Fails only if the client has disconnected.
}
