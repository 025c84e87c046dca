-- +goose Up
-- A row is an alert that user_id has switched off.
CREATE TABLE alert_mutes (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL,
    place_id uuid REFERENCES places ON DELETE CASCADE,
    member_id uuid REFERENCES memberships ON DELETE CASCADE,
    target_id uuid GENERATED ALWAYS AS (COALESCE(place_id, member_id, '00000000-0000-0000-0000-000000000000')) STORED,
    PRIMARY KEY (user_id, kind, target_id)
);
CREATE INDEX ON alert_mutes (place_id);
CREATE INDEX ON alert_mutes (member_id);

-- A row ends with the membership, and expires with the user's latest position.
CREATE TABLE member_alert_states (
    user_id uuid PRIMARY KEY REFERENCES memberships ON DELETE CASCADE REFERENCES location_states ON DELETE CASCADE,
    is_inside_by_geofence jsonb NOT NULL,
    is_in_vehicle boolean NOT NULL,
    is_battery_low boolean NOT NULL,
    changed_at timestamptz NOT NULL,
    version bigint NOT NULL
);

-- +goose Down
DROP TABLE member_alert_states, alert_mutes;
