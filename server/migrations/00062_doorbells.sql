-- +goose Up
CREATE TABLE doorbells (
    owner_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    device_id text NOT NULL UNIQUE,
    name text NOT NULL,
    linked_at timestamptz NOT NULL
);

CREATE TABLE doorbell_rings (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES doorbells ON DELETE CASCADE,
    event_id text NOT NULL,
    rang_at timestamptz NOT NULL,
    UNIQUE (owner_id, event_id)
);
CREATE INDEX ON doorbell_rings (rang_at);

-- What viewer_id was allowed to know of subject_id at the time of the ring.
CREATE TABLE doorbell_presences (
    ring_id uuid NOT NULL REFERENCES doorbell_rings ON DELETE CASCADE,
    viewer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    subject_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    status text NOT NULL CHECK (status IN ('home', 'nearly_home', 'away', 'unknown')),
    PRIMARY KEY (ring_id, viewer_id, subject_id)
);
CREATE INDEX ON doorbell_presences (viewer_id);
CREATE INDEX ON doorbell_presences (subject_id);

-- +goose Down
DROP TABLE doorbell_presences, doorbell_rings, doorbells;
