package testserver

import (
	"slices"

	"github.com/samber/lo"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/location"
)

const maxPingsPerUpload = 1000

// UploadHistory uploads any number of fixes as user.
func (s *Server) UploadHistory(user *User, fixes []location.Fix) {
	s.t.Helper()
	for chunk := range slices.Chunk(fixes, maxPingsPerUpload) {
		s.UploadPings(user, lo.Map(chunk, func(fix location.Fix, _ int) api.Ping {
			ping := NewPing(fix.Point, fix.At)
			ping.AccuracyM, ping.SpeedMps = fix.AccuracyM, lo.FromPtrOr(fix.SpeedMps, -1)
			return ping
		})...)
	}
}
