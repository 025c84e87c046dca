-- +goose Up
CREATE TABLE places (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    is_shared boolean NOT NULL, -- With the owner's circle. Leaving the circle resets it.
    name text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    radius_m integer NOT NULL
);
CREATE INDEX ON places (owner_id);

-- +goose Down
DROP TABLE places;
