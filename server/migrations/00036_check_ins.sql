-- +goose Up
CREATE TABLE check_ins (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('crash', 'timer', 'hike')),
    note text NOT NULL,
    state text NOT NULL CHECK (state IN ('pending', 'confirmed', 'missed')),
    lat double precision,
    lng double precision,
    started_at timestamptz NOT NULL,
    deadline_at timestamptz NOT NULL
);
CREATE INDEX ON check_ins (user_id);
CREATE INDEX ON check_ins (deadline_at) WHERE state = 'pending';

-- +goose Down
DROP TABLE check_ins;
