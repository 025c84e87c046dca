package testserver

import (
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/geo"
)

// ShareWith turns on the user's grant to each of viewers.
func (u *User) ShareWith(viewers ...*User) {
	u.t.Helper()
	for _, viewer := range viewers {
		u.Put("/grants", JSON{"toUserId": viewer.ID, "enabled": true}).RequireSuccess()
	}
}

// StopSharingWith turns off the user's grant to viewer.
func (u *User) StopSharingWith(viewer *User) {
	u.t.Helper()
	u.Put("/grants", JSON{"toUserId": viewer.ID, "enabled": false}).RequireSuccess()
}

// SetPaused pauses or resumes the user's sharing.
func (u *User) SetPaused(isPaused bool) {
	u.t.Helper()
	u.Put("/me/pause", JSON{"paused": isPaused}).RequireSuccess()
}

// SetHome sets the user's Home.
func (u *User) SetHome(point geo.Point) {
	u.t.Helper()
	u.Patch("/me", JSON{"homeLat": point.Lat, "homeLng": point.Lng}).RequireSuccess()
}

// FindOnMap returns subject's entry on the user's map, or nil.
func (u *User) FindOnMap(subject *User) *api.MapMember {
	u.t.Helper()
	members := Decode[api.CircleMap](u.Get("/circle/map")).Members
	member, found := lo.Find(members, func(member api.MapMember) bool { return member.UserID == subject.ID })
	if !found {
		return nil
	}
	return &member
}

// NewPing returns an accurate, stationary ping with the battery at 80%.
func NewPing(point geo.Point, at time.Time) api.Ping {
	return api.Ping{Lat: point.Lat, Lng: point.Lng, AccuracyM: 5, Battery: 80, At: at}
}

// UploadPings uploads valid pings as user and waits until every listener has processed them.
func (s *Server) UploadPings(user *User, pings ...api.Ping) {
	s.t.Helper()
	require.Empty(s.t, Decode[api.PingUploadResult](user.Post("/pings", JSON{"pings": pings})).Rejected)
	s.App.Locations.FlushListeners(s.t.Context())
}

// SendPing puts user at point at the current time. A second ping needs a later time, by which
// point is reachable.
func (s *Server) SendPing(user *User, point geo.Point) {
	s.t.Helper()
	s.UploadPings(user, NewPing(point, s.Clock.Now()))
}

// SendDrivingPings uploads a minute of driving north at speedMps that reaches point now.
func (s *Server) SendDrivingPings(user *User, point geo.Point, speedMps float64) {
	s.t.Helper()
	var pings []api.Ping
	for age := time.Minute; age >= 0; age -= 10 * time.Second {
		ping := NewPing(geo.ComputeDestination(point, 180, speedMps*age.Seconds()), s.Clock.Now().Add(-age))
		ping.SpeedMps, ping.Heading = speedMps, new(0.0)
		pings = append(pings, ping)
	}
	s.UploadPings(user, pings...)
}
