-- +goose Up
CREATE TABLE feed_snapshots (
    name text PRIMARY KEY,
    payload bytea NOT NULL,
    checksum text NOT NULL,
    is_incomplete boolean NOT NULL,
    fetched_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE feed_snapshots;
