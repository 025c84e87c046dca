\set point_id random(1, :row_count)
SELECT hour, count(*) FROM postgis_incidents
WHERE ST_DWithin(point, (SELECT point FROM postgis_query_points WHERE id = :point_id), 805)
GROUP BY hour;
