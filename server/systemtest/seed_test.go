//go:build system

package systemtest

import (
	"fmt"
	"math/rand/v2"
	"strconv"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/circle"
	"porchlight.app/server/internal/crime"
	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/geocoding"
	"porchlight.app/server/internal/region"
	"porchlight.app/server/internal/road/roadtest"
	"porchlight.app/server/internal/testserver"
)

const (
	// 24 km square, about the area of Chicago.
	cityBlockCount        = 120
	cityAddressCount      = 100_000
	incidentClusterCount  = 200
	incidentTypeCount     = 30
	ordinaryIncidentCount = 60_000
	seededUserCount       = 10_000
)

var cityGrid = roadtest.NewGrid(geo.Point{Lat: 38.8, Lng: -77.15}, cityBlockCount)

// seeder writes bulk data straight to PostgreSQL. Signing up seededUserCount users would take minutes.
type seeder struct {
	t      testing.TB
	db     *database.DB
	random *rand.Rand
}

type seededUser struct {
	id    uuid.UUID
	token string
	home  geo.Point
}

// startSeededReplica returns a replica that serves a city and seededUserCount users with one ping each.
func (c *cluster) startSeededReplica(incidentCount int) (*replica, *seeder, []seededUser) {
	db, err := database.Open(c.t.Context(), c.postgres.url)
	require.NoError(c.t, err)
	c.t.Cleanup(func() { db.Close() })
	s := &seeder{t: c.t, db: db, random: rand.New(rand.NewPCG(1, 2))}
	s.insertCity(incidentCount)
	users := s.insertFamilies(seededUserCount)
	s.insertPings(1, 0)
	s.runMaintenance()
	return c.startReplica(), s, users
}

func (s *seeder) executeSQL(statement string, arguments ...any) {
	s.t.Helper()
	require.NoError(s.t, s.db.WithContext(s.t.Context()).Exec(statement, arguments...).Error)
}

func (s *seeder) queryCount(query string, arguments ...any) (count int) {
	s.t.Helper()
	require.NoError(s.t, s.db.WithContext(s.t.Context()).Raw(query, arguments...).Scan(&count).Error)
	return count
}

// runMaintenance does now what PostgreSQL would otherwise do in the middle of a measurement. Like
// autovacuum, it leaves empty tables alone.
func (s *seeder) runMaintenance() {
	var tableNames string
	query := "SELECT string_agg(relname, ', ') FROM pg_stat_user_tables WHERE pg_relation_size(relid) > 0"
	require.NoError(s.t, s.db.WithContext(s.t.Context()).Raw(query).Scan(&tableNames).Error)
	s.executeSQL("VACUUM ANALYZE " + tableNames)
	s.executeSQL("CHECKPOINT")
}

func (s *seeder) createCityPoint() geo.Point {
	return cityGrid.GetPoint(s.random.Float64()*cityBlockCount, s.random.Float64()*cityBlockCount)
}

// insertCity stores streets, addresses and incidents. Half of the incidents are clustered, and all
// are recent enough to count toward a score.
func (s *seeder) insertCity(incidentCount int) {
	addresses := lo.Times(cityAddressCount, func(index int) geocoding.Entry {
		streetIndex := index % cityBlockCount
		point := cityGrid.GetPoint(s.random.Float64()*cityBlockCount, float64(streetIndex)+0.1)
		return geocoding.Entry{HouseNumber: strconv.Itoa(1 + index/cityBlockCount), Street: fmt.Sprint("Street ", streetIndex), Point: point}
	})
	clusterCenters := lo.Times(incidentClusterCount, func(int) geo.Point { return s.createCityPoint() })
	now := time.Now()
	incidents := lo.Times(incidentCount, func(index int) crime.Incident {
		point := s.createCityPoint()
		if index%2 == 0 {
			point = geo.ComputeDestination(clusterCenters[s.random.IntN(incidentClusterCount)], s.random.Float64()*360, 300*s.random.ExpFloat64())
		}
		age := time.Duration(s.random.Int64N(int64(crime.RecentWindow)))
		return crime.Incident{Point: point, OccurredAt: now.Add(-age), Type: fmt.Sprint("Type ", s.random.IntN(incidentTypeCount))}
	})
	store := region.NewStore(s.db)
	require.NoError(s.t, store.ReplaceRoads(s.t.Context(), testserver.Region, cityGrid.Network, addresses))
	require.NoError(s.t, store.ReplaceIncidents(s.t.Context(), testserver.Region, incidents))
}

// insertFamilies returns userCount users, in full circles of consecutive elements.
func (s *seeder) insertFamilies(userCount int) []seededUser {
	users := lo.Times(userCount, func(int) seededUser {
		id := uuid.New()
		claims := jwt.RegisteredClaims{ID: id.String(), Subject: id.String(), ExpiresAt: jwt.NewNumericDate(time.Now().Add(time.Hour))}
		token := lo.Must(jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(jwtSecret)))
		return seededUser{id: id, token: token, home: s.createCityPoint()}
	})
	s.executeSQL(readTextFile(s.t, "testdata/families.sql"),
		database.NewUUIDArray(lo.Map(users, func(user seededUser, _ int) uuid.UUID { return user.id })),
		database.NewUUIDArray(lo.Times(userCount, func(index int) uuid.UUID { return users[index-index%circle.MaxMembers].id })),
		database.NewArray(lo.Map(users, func(user seededUser, _ int) float64 { return user.home.Lat })),
		database.NewArray(lo.Map(users, func(user seededUser, _ int) float64 { return user.home.Lng })),
	)
	return users
}

// insertPings gives each user who has a Home pingCount pings there, a minute apart and older than
// minAge, and a latest position.
func (s *seeder) insertPings(pingCount int, minAge time.Duration) {
	// Time order interleaves the users' rows, as ingest does.
	s.executeSQL(`
		INSERT INTO pings (user_id, at, lat, lng, accuracy_m)
		SELECT id, ?::timestamptz - make_interval(mins => age_min), home_lat, home_lng, 5
		FROM generate_series(1, ?) AS age_min, users WHERE home_lat IS NOT NULL
		ORDER BY age_min DESC`,
		time.Now().Add(-minAge), pingCount)
	s.executeSQL(`
		INSERT INTO location_states (user_id, at, lat, lng, accuracy_m, is_driving, outlier_lat, outlier_lng, version)
		SELECT id, now() - interval '1 minute', home_lat, home_lng, 5, false, 0, 0, 1 FROM users WHERE home_lat IS NOT NULL
		ON CONFLICT DO NOTHING`)
}

func (r *replica) connectSeededUser(user seededUser) *testserver.User {
	connected := &testserver.User{Client: *r.newClient(), ID: user.id}
	connected.Token = user.token
	return connected
}
