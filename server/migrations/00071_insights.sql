-- +goose Up
-- A row is both the user's consent and all that was learned, so one DELETE ends both.
CREATE TABLE insight_profiles (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    time_zone text NOT NULL,
    places jsonb NOT NULL,
    learned_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE insight_profiles;
