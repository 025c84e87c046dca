-- +goose Up
CREATE TABLE planned_trips (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    origin jsonb,
    destination jsonb NOT NULL,
    depart_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX ON planned_trips (depart_at);

-- +goose Down
DROP TABLE planned_trips;
