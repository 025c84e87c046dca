-- +goose Up
CREATE TABLE sos_contacts (
    user_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    contact_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    PRIMARY KEY (user_id, contact_id)
);
CREATE INDEX ON sos_contacts (contact_id);

CREATE TABLE sos_external_contacts (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    name text NOT NULL,
    phone text NOT NULL,
    email text NOT NULL,
    PRIMARY KEY (user_id, id)
);

CREATE TABLE sos_events (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    cause text NOT NULL CHECK (cause IN ('manual', 'crash', 'timer', 'hike')),
    note text NOT NULL,
    state text NOT NULL CHECK (state IN ('active', 'acknowledged', 'resolved', 'cancelled')),
    lat double precision,
    lng double precision,
    located_at timestamptz NOT NULL,
    started_at timestamptz NOT NULL,
    -- When the latest series of alerts began.
    alerted_at timestamptz NOT NULL,
    repeat_count integer NOT NULL,
    next_repeat_at timestamptz,
    ended_at timestamptz
);
CREATE INDEX ON sos_events (user_id);
CREATE UNIQUE INDEX ON sos_events (user_id) WHERE ended_at IS NULL;
CREATE INDEX ON sos_events (next_repeat_at) WHERE next_repeat_at IS NOT NULL;

-- One row per client-generated ID that raised or joined an event. The first is the event's own ID.
CREATE TABLE sos_triggers (
    id uuid PRIMARY KEY,
    event_id uuid NOT NULL REFERENCES sos_events ON DELETE CASCADE,
    is_withdrawn boolean NOT NULL DEFAULT false
);
CREATE INDEX ON sos_triggers (event_id);

-- Access to an event ends with the contact link that granted it.
CREATE TABLE sos_recipients (
    event_id uuid NOT NULL REFERENCES sos_events ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    member_id uuid,
    external_contact_id uuid,
    contact_id uuid GENERATED ALWAYS AS (coalesce(member_id, external_contact_id)) STORED,
    channel text NOT NULL CHECK (channel IN ('push', 'email', 'none')),
    delivery text NOT NULL CHECK (delivery IN ('pending', 'sent', 'unreached')),
    delivery_deadline_at timestamptz NOT NULL,
    token_hash bytea UNIQUE,
    acknowledged_at timestamptz,
    PRIMARY KEY (event_id, contact_id),
    FOREIGN KEY (user_id, member_id) REFERENCES sos_contacts ON DELETE CASCADE,
    FOREIGN KEY (user_id, external_contact_id) REFERENCES sos_external_contacts ON DELETE CASCADE
);
CREATE INDEX ON sos_recipients (user_id);
CREATE INDEX ON sos_recipients (member_id);
CREATE INDEX ON sos_recipients (delivery_deadline_at) WHERE delivery = 'pending';

-- +goose Down
DROP TABLE sos_recipients, sos_triggers, sos_events, sos_external_contacts, sos_contacts;
