-- +goose Up
CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    -- The recipient of a push, or the user on whose behalf an email is sent.
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    email_address text,
    title text NOT NULL,
    body text NOT NULL,
    data jsonb,
    location_subject_ids jsonb,
    mentioned_user_ids jsonb,
    deduplication_key text, -- A SHA-256 hash, since the key can name a user or a position.
    priority text NOT NULL CHECK (priority IN ('normal', 'high', 'sos')),
    state text NOT NULL CHECK (state IN ('pending', 'delivered', 'dropped', 'failed')),
    attempt_count integer NOT NULL,
    -- While an attempt runs, this is the end of its lease.
    next_attempt_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (user_id, deduplication_key)
);
CREATE INDEX ON notifications (priority, next_attempt_at) WHERE state = 'pending';
CREATE INDEX ON notifications (email_address, created_at) WHERE email_address IS NOT NULL;
CREATE INDEX ON notifications (created_at);

CREATE TABLE push_devices (
    token text PRIMARY KEY,
    platform text NOT NULL CHECK (platform IN ('ios', 'android')),
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX ON push_devices (session_id);

-- +goose Down
DROP TABLE push_devices, notifications;
