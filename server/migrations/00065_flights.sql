-- +goose Up
CREATE TABLE flights (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    number text NOT NULL,
    date date NOT NULL,
    status text NOT NULL CHECK (status IN ('scheduled', 'departed', 'landed', 'canceled', 'diverted')),
    origin jsonb NOT NULL,
    destination jsonb NOT NULL,
    departure_at timestamptz NOT NULL,
    scheduled_arrival_at timestamptz NOT NULL,
    arrival_at timestamptz NOT NULL,
    terminal text NOT NULL,
    baggage_claim text NOT NULL,
    refreshed_at timestamptz NOT NULL,
    next_refresh_at timestamptz,
    announced_arrival_at timestamptz NOT NULL,
    prompted_arrival_at timestamptz,
    UNIQUE (user_id, number, date)
);
CREATE INDEX ON flights (number, date);
CREATE INDEX ON flights (next_refresh_at);
CREATE INDEX ON flights (arrival_at);

-- +goose Down
DROP TABLE flights;
