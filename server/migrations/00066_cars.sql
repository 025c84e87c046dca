-- +goose Up
CREATE TABLE cars (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    link_id text NOT NULL,
    name text NOT NULL,
    state jsonb,
    refreshed_at timestamptz
);

-- +goose Down
DROP TABLE cars;
