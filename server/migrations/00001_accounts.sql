-- +goose Up
CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    is_email_confirmed boolean NOT NULL DEFAULT false,
    password_hash bytea NOT NULL,
    display_name text NOT NULL,
    phone text NOT NULL DEFAULT '',
    avatar_id uuid,
    home_lat double precision,
    home_lng double precision,
    home_radius_m integer NOT NULL,
    time_zone text NOT NULL DEFAULT 'UTC',
    tier text NOT NULL CHECK (tier IN ('free', 'core', 'plus')),
    family_plan text NOT NULL DEFAULT 'none' CHECK (family_plan IN ('none', 'family_core', 'family_plus')),
    -- A plan change that the user's phones have yet to be told of.
    plan_notice text CHECK (plan_notice IN ('changed', 'sharing_ended')),
    paused boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    CHECK ((home_lat IS NULL) = (home_lng IS NULL))
);
CREATE INDEX ON users (id) WHERE plan_notice IS NOT NULL;

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    device_name text NOT NULL,
    created_at timestamptz NOT NULL,
    renewed_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (renewed_at);

CREATE TABLE one_time_codes (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    request_count integer NOT NULL DEFAULT 1,
    expires_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE one_time_codes, sessions, users;
