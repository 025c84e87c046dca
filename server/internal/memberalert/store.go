package memberalert

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"

	"porchlight.app/server/internal/database"
)

type store struct{ db *database.DB }

// listStates returns a state for each of userIDs who is in a circle.
func (s store) listStates(ctx context.Context, userIDs []uuid.UUID) ([]state, error) {
	var states []state
	err := s.db.WithContext(ctx).Raw(`
		SELECT user_id, circle_id, is_inside_by_geofence, is_in_vehicle, is_battery_low, changed_at, version
		FROM memberships LEFT JOIN member_alert_states USING (user_id)
		WHERE user_id = ANY(?::uuid[])`,
		database.NewUUIDArray(userIDs)).Scan(&states).Error
	return states, err
}

// listGeofences returns the Homes first, and then the Spots from the smallest to the largest.
func (s store) listGeofences(ctx context.Context, circleIDs []uuid.UUID) ([]geofence, error) {
	var geofences []geofence
	err := s.db.WithContext(ctx).Raw(`
		WITH owners AS (SELECT circle_id, user_id AS owner_id FROM memberships WHERE circle_id = ANY(?::uuid[]))
		SELECT * FROM (
			SELECT circle_id, owner_id, id AS place_id, is_shared, name, lat, lng, radius_m
			FROM owners JOIN places USING (owner_id)
			UNION ALL
			SELECT circle_id, owner_id, NULL, false, '', home_lat, home_lng, home_radius_m
			FROM owners JOIN users ON id = owner_id AND home_lat IS NOT NULL
		) AS geofences
		ORDER BY place_id IS NOT NULL, radius_m`,
		database.NewUUIDArray(circleIDs)).Scan(&geofences).Error
	return geofences, err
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
