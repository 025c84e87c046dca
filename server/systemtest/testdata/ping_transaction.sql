\set user_id random(1, :row_count)
BEGIN;
INSERT INTO pgbench_pings VALUES (:user_id, clock_timestamp(), 38.92, -77.03, 5, 12, 90, 80)
ON CONFLICT DO NOTHING;
INSERT INTO pgbench_latest_pings VALUES (:user_id, clock_timestamp(), 38.92, -77.03, 5, 12, 90, 80)
ON CONFLICT (user_id) DO UPDATE SET at = excluded.at, lat = excluded.lat, lng = excluded.lng;
COMMIT;
