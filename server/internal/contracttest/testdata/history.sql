-- An active family's history. At ten times this scale the pings are 10 s apart for 30 days.

-- A commute of 30 minutes in each direction, at 12:00 and 21:00 UTC.
INSERT INTO pings (user_id, at, lat, lng, accuracy_m, speed_mps, battery)
SELECT '$userId', at, 38.9 + 0.2 * progress, -77.04, 5, CASE WHEN progress IN (0, 1) THEN 0 ELSE 12 END, 80
FROM generate_series($now - interval '30 days', $now - interval '1 hour', interval '100 seconds' / $scale) AS at,
    LATERAL (SELECT extract(epoch FROM at) % 86400 / 1800 AS half_hour) AS time_of_day,
    LATERAL (SELECT greatest(0, least(1, half_hour - 24, 43 - half_hour)) AS progress) AS commute;

INSERT INTO messages (id, thread_id, sender_id, sequence, revision, kind, body, payload, search_terms, sent_at, is_deleted)
SELECT gen_random_uuid(), '$threadId', '$userId', number, number, 'text', 'message ' || number, '{}',
    array_to_tsvector(ARRAY[left('$threadId', 8) || 'message', left('$threadId', 8) || number]), $now - interval '1 day', false
FROM generate_series(1, 5000 * $scale) AS number;
UPDATE threads SET last_sequence = 5000 * $scale WHERE id = '$threadId';

INSERT INTO notifications (id, user_id, title, body, priority, state, attempt_count, next_attempt_at, created_at)
SELECT gen_random_uuid(), '$userId', 'Title', 'Body', 'normal', 'delivered', 1, $now, $now
FROM generate_series(1, 300 * $scale);

WITH inserted_events AS (
    INSERT INTO events (id, circle_id, title, notes, start_at, end_at, last_end_at, next_start_at, time_zone, is_all_day,
        lat, lng, place_name, place_address, repeats_weekly)
    SELECT gen_random_uuid(), circle_id, 'Practice', '', start_at, end_at, end_at, CASE WHEN start_at > $now THEN start_at END,
        'America/New_York', false, 38.9018, -77.04, 'Field', '', false
    FROM memberships,
        generate_series($now - interval '300 days', $now + interval '60 days', interval '1 day' / $scale) AS start_at,
        LATERAL (SELECT start_at + interval '1 hour' AS end_at) AS event
    WHERE user_id = '$userId'
    RETURNING id
)
INSERT INTO event_attendees (event_id, user_id) SELECT id, '$userId' FROM inserted_events;

INSERT INTO tasks (id, circle_id, title)
SELECT gen_random_uuid(), circle_id, 'Task' FROM memberships, generate_series(1, 50 * $scale) WHERE user_id = '$userId';

INSERT INTO places (id, owner_id, is_shared, name, lat, lng, radius_m)
SELECT gen_random_uuid(), '$userId', true, 'Spot ' || number, 38.9 + number / 100.0, -77.04, 150
FROM generate_series(1, 2 * $scale) AS number;

INSERT INTO hikes (user_id, id, name, started_at, duration_s, distance_m, points)
SELECT '$userId', gen_random_uuid(), 'Hike', $now - number * interval '1 day', 5000, 5000, (
    SELECT jsonb_agg(jsonb_build_object('lat', 38.9 + elapsed_s / 1e5, 'lng', -77.04, 'elapsedS', elapsed_s))
    FROM generate_series(0, 5000, 10) AS elapsed_s
)
FROM generate_series(1, 20 * $scale) AS number;
