package memberalert

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/database"
)

type store struct{ db *database.DB }

// containmentMap says whether a user is inside each geofence, by geofence.computeKey.
type containmentMap map[uint64]bool

// Scan implements sql.Scanner. It replaces the map, since database.ScanRows reuses its target.
func (m *containmentMap) Scan(value any) error {
	encoded, isBytes := value.([]byte)
	if !isBytes {
		return fmt.Errorf("scan containmentMap: value has type %T, not []byte", value)
	}
	*m = nil
	return json.Unmarshal(encoded, m)
}

// listStates returns a state for each of userIDs who is in a circle.
func (s store) listStates(ctx context.Context, userIDs []uuid.UUID) ([]state, error) {
	query := s.db.WithContext(ctx).Raw(`
		SELECT user_id, circle_id, COALESCE(is_inside_by_geofence, '{}'), is_in_vehicle IS TRUE, is_battery_low IS TRUE,
			COALESCE(changed_at, 'epoch'), COALESCE(version, 0)
		FROM memberships LEFT JOIN member_alert_states USING (user_id)
		WHERE user_id = ANY(?)`,
		database.NewKeyArray(userIDs))
	return database.ScanRows(query, func(row *state) []any {
		return []any{&row.UserID, &row.CircleID, &row.IsInsideByGeofence, &row.IsInVehicle, &row.IsBatteryLow, &row.ChangedAt, &row.Version}
	})
}

// listGeofences returns each circle's geofences in the order of compareGeofences.
func (s store) listGeofences(ctx context.Context, circleIDs []uuid.UUID) (map[uuid.UUID][]geofence, error) {
	query := s.db.WithContext(ctx).Raw(`
		WITH owners AS (SELECT circle_id, user_id AS owner_id FROM memberships WHERE circle_id = ANY(?))
		SELECT circle_id, owner_id, id, is_shared, name, lat, lng, radius_m::float8
		FROM owners JOIN places USING (owner_id)
		UNION ALL
		SELECT circle_id, owner_id, NULL, false, '', home_lat, home_lng, home_radius_m
		FROM owners JOIN users ON id = owner_id AND home_lat IS NOT NULL`,
		database.NewKeyArray(circleIDs))
	geofences, err := database.ScanRows(query, func(row *geofence) []any {
		return []any{&row.CircleID, &row.OwnerID, &row.PlaceID, &row.IsShared, &row.Name, &row.Lat, &row.Lng, &row.RadiusM}
	})
	geofencesByCircle := lo.GroupBy(geofences, func(fence geofence) uuid.UUID { return fence.CircleID })
	for _, circleGeofences := range geofencesByCircle {
		slices.SortFunc(circleGeofences, compareGeofences)
	}
	return geofencesByCircle, err
}

// saveStates stores each state whose Version is still the stored one, and returns their users.
// The order keeps replicas from deadlocking, and SKIP LOCKED leaves out a departing member.
func (s store) saveStates(ctx context.Context, states []state) ([]uuid.UUID, error) {
	encoded, err := json.Marshal(states)
	if err != nil {
		return nil, err
	}
	var savedUserIDs []uuid.UUID
	err = s.db.WithContext(ctx).Raw(`
		INSERT INTO member_alert_states AS stored (user_id, is_inside_by_geofence, is_in_vehicle, is_battery_low, changed_at, version)
		SELECT user_id, is_inside_by_geofence, is_in_vehicle, is_battery_low, changed_at, version + 1
		FROM json_populate_recordset(NULL::member_alert_states, ?::json) JOIN memberships USING (user_id)
		ORDER BY user_id
		FOR KEY SHARE OF memberships SKIP LOCKED
		ON CONFLICT (user_id) DO UPDATE SET (is_inside_by_geofence, is_in_vehicle, is_battery_low, changed_at, version) = (
			excluded.is_inside_by_geofence, excluded.is_in_vehicle, excluded.is_battery_low, excluded.changed_at, excluded.version
		)
		WHERE stored.version = excluded.version - 1
		RETURNING user_id`,
		string(encoded)).Scan(&savedUserIDs).Error
	return savedUserIDs, err
}
