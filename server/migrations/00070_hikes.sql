-- +goose Up
CREATE TABLE hikes (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    name text NOT NULL,
    started_at timestamptz NOT NULL,
    duration_s integer NOT NULL,
    distance_m double precision NOT NULL,
    elevation_gain_m double precision,
    points jsonb NOT NULL,
    PRIMARY KEY (user_id, id)
);

-- +goose Down
DROP TABLE hikes;
