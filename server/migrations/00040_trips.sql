-- +goose Up
CREATE TABLE trips (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    state text NOT NULL CHECK (state IN ('planned', 'active', 'ended')),
    dest_lat double precision NOT NULL,
    dest_lng double precision NOT NULL,
    dest_name text NOT NULL,
    ignores_crime boolean NOT NULL,
    active_route_id uuid NOT NULL,
    sources jsonb NOT NULL,
    started_at timestamptz NOT NULL,
    planned_at timestamptz NOT NULL
);
CREATE INDEX ON trips (user_id, started_at);
CREATE INDEX ON trips (started_at);
CREATE UNIQUE INDEX ON trips (user_id) WHERE state = 'active';

CREATE TABLE routes (
    id uuid PRIMARY KEY,
    trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('fastest', 'safe', 'safest')),
    same_as text NOT NULL,
    polyline text NOT NULL,
    distance_m integer NOT NULL,
    eta_s integer NOT NULL,
    safety_score smallint CHECK (safety_score BETWEEN 1 AND 10),
    exposure_reduction_percent smallint NOT NULL,
    crime_coverage_percent smallint NOT NULL,
    lane_closure_count integer NOT NULL,
    steps jsonb NOT NULL,
    segments jsonb NOT NULL,
    UNIQUE (trip_id, kind)
);

-- +goose Down
DROP TABLE routes, trips;
