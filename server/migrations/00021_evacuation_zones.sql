-- +goose Up
CREATE TABLE evacuation_zones (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    source text NOT NULL,
    name text NOT NULL,
    polygons json NOT NULL -- The coordinates of a GeoJSON MultiPolygon.
);

-- +goose Down
DROP TABLE evacuation_zones;
