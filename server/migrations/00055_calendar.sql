-- +goose Up
-- start_at and end_at are those of the first occurrence.
CREATE TABLE events (
    id uuid PRIMARY KEY,
    circle_id uuid NOT NULL REFERENCES circles ON DELETE CASCADE,
    title text NOT NULL,
    notes text NOT NULL,
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL CHECK (end_at > start_at),
    time_zone text NOT NULL,
    is_all_day boolean NOT NULL,
    lat double precision,
    lng double precision CHECK ((lat IS NULL) = (lng IS NULL)),
    place_name text NOT NULL,
    place_address text NOT NULL,
    repeats_weekly boolean NOT NULL,
    repeats_until date,
    deleted_indexes jsonb,
    -- Both are derived from the columns above, so that queries need not expand a series.
    last_end_at timestamptz NOT NULL,
    next_start_at timestamptz
);
CREATE INDEX ON events (circle_id, last_end_at);
CREATE INDEX ON events (next_start_at) WHERE next_start_at IS NOT NULL;

CREATE TABLE event_attendees (
    event_id uuid REFERENCES events ON DELETE CASCADE,
    user_id uuid REFERENCES memberships ON DELETE CASCADE,
    PRIMARY KEY (event_id, user_id)
);
CREATE INDEX ON event_attendees (user_id);

-- +goose Down
DROP TABLE event_attendees, events;
