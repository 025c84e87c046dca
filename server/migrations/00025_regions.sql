-- +goose Up
-- Each import sets a new version, which tells the replicas to reload. NULL means never imported.
CREATE TABLE regions (
    id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    name text NOT NULL UNIQUE,
    time_zone text NOT NULL,
    roads_version uuid,
    crime_version uuid
);

-- The tables below are only ever written and read a whole region at a time.
CREATE TABLE road_ways (
    region_id integer NOT NULL REFERENCES regions ON DELETE CASCADE,
    row_index integer NOT NULL,
    way_id bigint NOT NULL,
    node_ids json NOT NULL,
    polyline text NOT NULL,
    tags json NOT NULL,
    PRIMARY KEY (region_id, row_index)
);

CREATE TABLE road_nodes (
    region_id integer NOT NULL REFERENCES regions ON DELETE CASCADE,
    row_index integer NOT NULL,
    node_id bigint NOT NULL,
    tags json NOT NULL,
    PRIMARY KEY (region_id, row_index)
);

CREATE TABLE road_restrictions (
    region_id integer NOT NULL REFERENCES regions ON DELETE CASCADE,
    row_index integer NOT NULL,
    from_way_id bigint NOT NULL,
    via_node_id bigint NOT NULL,
    via_way_ids json,
    to_way_id bigint NOT NULL,
    tags json NOT NULL,
    PRIMARY KEY (region_id, row_index)
);

CREATE TABLE geocoding_entries (
    region_id integer NOT NULL REFERENCES regions ON DELETE CASCADE,
    row_index integer NOT NULL,
    name text NOT NULL,
    category text NOT NULL,
    house_number text NOT NULL,
    street text NOT NULL,
    locality text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    PRIMARY KEY (region_id, row_index)
);

CREATE TABLE incidents (
    region_id integer NOT NULL REFERENCES regions ON DELETE CASCADE,
    occurred_at timestamptz NOT NULL,
    type text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL
);
CREATE INDEX ON incidents (region_id, occurred_at);

-- +goose Down
DROP TABLE incidents, geocoding_entries, road_restrictions, road_nodes, road_ways, regions;
