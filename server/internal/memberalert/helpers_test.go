package memberalert_test

import (
	"bytes"
	"slices"
	"testing"
	"time"

	"github.com/samber/lo"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/notification"
	"porchlight.app/server/internal/testserver"
)

var (
	home   = geo.Point{Lat: 38.9, Lng: -77.03}
	street = getPointNorthOfHome(400)
	school = getPointNorthOfHome(1000)
)

func getPointNorthOfHome(distanceM float64) geo.Point {
	return geo.ComputeDestination(home, 0, distanceM)
}

// family is Maya, who has a Home and shares with Dana.
type family struct {
	*testserver.Server
	parent, teen *testserver.User
	pingTime     time.Time
}

// The pings start 14 min in the past, so that 15 of them are fresh without advancing the clock.
func startFamily(t *testing.T) *family {
	server := testserver.Start(t)
	parent, teen := server.CreateFamily()
	teen.SetHome(home)
	teen.ShareWith(parent)
	return &family{Server: server, parent: parent, teen: teen, pingTime: testserver.StartTime.Add(-14 * time.Minute)}
}

// sendChangedPings uploads one ping of Maya per point, interval apart, after change has edited it.
func (f *family) sendChangedPings(interval time.Duration, change func(*api.Ping), points ...geo.Point) {
	for _, point := range points {
		f.pingTime = f.pingTime.Add(interval)
		ping := testserver.NewPing(point, f.pingTime)
		change(&ping)
		f.UploadPings(f.teen, ping)
	}
}

func (f *family) sendPings(points ...geo.Point) {
	f.sendChangedPings(time.Minute, func(*api.Ping) {}, points...)
}

func (f *family) sendFastPings(points ...geo.Point) {
	f.sendChangedPings(30*time.Second, func(ping *api.Ping) { ping.SpeedMps = 12 }, points...)
}

func (f *family) sendPingsWithoutSpeed(points ...geo.Point) {
	f.sendChangedPings(time.Minute, func(ping *api.Ping) { ping.SpeedMps = -1 }, points...)
}

func (f *family) sendBatteryLevels(percents ...int) {
	for _, percent := range percents {
		f.sendChangedPings(time.Second, func(ping *api.Ping) { ping.Battery = percent }, street)
	}
}

func (f *family) listAlertTitles(viewer *testserver.User) []string {
	pushes := slices.Concat(f.ListPushes(viewer, "arrival"), f.ListPushes(viewer, "departure"), f.ListPushes(viewer, "low_battery"))
	slices.SortFunc(pushes, func(a, b notification.Push) int { return bytes.Compare(a.NotificationID[:], b.NotificationID[:]) })
	return lo.Map(pushes, func(push notification.Push, _ int) string { return push.Title })
}
