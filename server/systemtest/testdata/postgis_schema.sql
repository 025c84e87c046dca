-- The tuning: planar coordinates (UTM zone 18N) instead of geography, a stored hour, no date filter,
-- rows in index order, and neither JIT compilation nor parallel workers.
CREATE EXTENSION postgis;
ALTER DATABASE postgres SET jit = off;
ALTER DATABASE postgres SET max_parallel_workers_per_gather = 0;

CREATE FUNCTION project_point(lat float8, lng float8) RETURNS geometry LANGUAGE sql IMMUTABLE
RETURN ST_Transform(ST_SetSRID(ST_MakePoint(lng, lat), 4326), 32618);

CREATE TABLE postgis_incidents AS
SELECT project_point(lat, lng) AS point, extract(hour FROM occurred_at AT TIME ZONE 'America/New_York')::smallint AS hour
FROM incidents;
CREATE INDEX postgis_incidents_point ON postgis_incidents USING gist (point);
CLUSTER postgis_incidents USING postgis_incidents_point;

CREATE TABLE postgis_query_points (id integer PRIMARY KEY, point geometry NOT NULL);
