package testserver

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"porchlight.app/server/dev/fake"
	"porchlight.app/server/internal/app"
	"porchlight.app/server/internal/config"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/hazard"
	"porchlight.app/server/internal/shelter"
)

var hazardJobs = []string{hazard.AlertsJob, hazard.ZonesJob, hazard.CyclonesJob, shelter.RefreshJob}

// HazardFeed is the loopback feed of a Server. Its Publish methods return once the server has
// read the change.
type HazardFeed struct {
	*fake.HazardFeed

	server    *Server
	mutex     sync.Mutex
	overrides map[string]http.HandlerFunc
}

// StartWithHazardFeed returns a server whose alert, cyclone and shelter feeds are connected,
// current and empty.
func StartWithHazardFeed(t testing.TB, options ...Option) (*Server, *HazardFeed) {
	t.Helper()
	feed := &HazardFeed{overrides: map[string]http.HandlerFunc{}}
	connectFeed := func(settings *config.Config, dependencies *app.Dependencies) {
		feed.HazardFeed = fake.NewHazardFeed(dependencies.Clock)
		feedServer := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
			feed.findHandler(request.URL.Path).ServeHTTP(writer, request)
		}))
		t.Cleanup(feedServer.Close)
		fake.SetHazardFeedURLs(settings, feedServer.URL)
	}
	feed.server = Start(t, append(options, connectFeed)...)
	// The startup reads must finish before a test changes the feed: RunJob waits for a running job.
	WaitUntil(t, func() bool {
		var snapshotCount int64
		return feed.server.App.DB.WithContext(t.Context()).Table("feed_snapshots").Where("name IN ?", hazardJobs).Count(&snapshotCount).Error == nil &&
			int(snapshotCount) == len(hazardJobs)
	})
	for _, name := range hazardJobs {
		feed.server.RunJob(name)
	}
	return feed.server, feed
}

func (f *HazardFeed) PublishAlert(alert fake.Alert) {
	f.AddAlert(alert)
	f.server.RunJob(hazard.AlertsJob)
	if alert.UsesZone {
		f.server.RunJob(hazard.ZonesJob)
	}
}

func (f *HazardFeed) PublishHurricane(target geo.Point) {
	f.SetHurricane(target)
	f.server.RunJob(hazard.CyclonesJob)
}

func (f *HazardFeed) PublishShelters(shelters ...fake.Shelter) {
	f.SetShelters(shelters...)
	f.server.RunJob(shelter.RefreshJob)
}

// OverrideHandler makes handler answer the paths that start with pathPrefix.
func (f *HazardFeed) OverrideHandler(pathPrefix string, handler http.HandlerFunc) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.overrides[pathPrefix] = handler
}

// OverrideBody answers the paths that start with pathPrefix with status 200 and body.
func (f *HazardFeed) OverrideBody(pathPrefix string, body []byte) {
	f.OverrideHandler(pathPrefix, func(writer http.ResponseWriter, _ *http.Request) { _, _ = writer.Write(body) })
}

func (f *HazardFeed) findHandler(path string) http.Handler {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	for pathPrefix, handler := range f.overrides {
		if strings.HasPrefix(path, pathPrefix) {
			return handler
		}
	}
	return f.HazardFeed
}
