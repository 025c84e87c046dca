-- +goose Up
-- The primary key deduplicates uploads and serves retention, so ingest maintains one index.
CREATE TABLE pings (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    at timestamptz NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    accuracy_m double precision NOT NULL,
    speed_mps double precision,
    heading_deg double precision,
    battery integer,
    PRIMARY KEY (user_id, at)
);

-- Every ping rewrites its user's row. The free space keeps those updates within the page.
CREATE TABLE location_states (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    at timestamptz NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    accuracy_m double precision NOT NULL,
    speed_mps double precision,
    heading_deg double precision,
    battery integer,
    is_driving boolean NOT NULL,
    fast_since timestamptz,
    slow_since timestamptz,
    outlier_at timestamptz,
    outlier_lat double precision NOT NULL,
    outlier_lng double precision NOT NULL,
    version bigint NOT NULL
) WITH (fillfactor = 50);

-- +goose Down
DROP TABLE location_states, pings;
