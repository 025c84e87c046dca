-- +goose Up
CREATE TABLE threads (
    id uuid PRIMARY KEY,
    circle_id uuid NOT NULL REFERENCES circles ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('circle', 'direct')),
    last_sequence bigint NOT NULL DEFAULT 0
);
CREATE INDEX ON threads (circle_id);

-- A row outlives the membership, so that old messages keep their sender's name.
CREATE TABLE thread_participants (
    thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    join_sequence bigint NOT NULL,
    read_sequence bigint NOT NULL,
    PRIMARY KEY (thread_id, user_id)
);
CREATE INDEX ON thread_participants (user_id);

CREATE TABLE read_receipts (
    thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    sequence bigint NOT NULL,
    read_at timestamptz NOT NULL,
    PRIMARY KEY (thread_id, user_id, sequence)
);
CREATE INDEX ON read_receipts (user_id);

-- A held message has sequence 0, which is below every participant's readable range.
CREATE TABLE messages (
    id uuid PRIMARY KEY,
    thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
    sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    sequence bigint NOT NULL,
    revision bigint NOT NULL,
    kind text NOT NULL CHECK (kind IN ('text', 'photo', 'place', 'storm')),
    body text NOT NULL,
    payload json NOT NULL,
    search_terms tsvector NOT NULL,
    sent_at timestamptz NOT NULL,
    is_deleted boolean NOT NULL
);
CREATE INDEX ON messages (thread_id, sequence);
CREATE INDEX ON messages (thread_id, revision);
CREATE INDEX ON messages (sender_id);
CREATE INDEX ON messages (sent_at) WHERE sequence = 0 AND NOT is_deleted;
-- Every search would scan a pending list, and one unlucky send would merge it.
CREATE INDEX ON messages USING gin (search_terms) WITH (fastupdate = off);

-- The upload precedes its message, so message_id has no foreign key.
CREATE TABLE message_photos (
    message_id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    file_id uuid NOT NULL,
    thumbnail_file_id uuid NOT NULL,
    width_px integer NOT NULL,
    height_px integer NOT NULL,
    uploaded_at timestamptz NOT NULL
);
CREATE INDEX ON message_photos (owner_id);

-- +goose Down
DROP TABLE message_photos, messages, read_receipts, thread_participants, threads;
