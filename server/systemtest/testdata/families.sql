-- Each user has a session with the user's ID, and shares with and alerts the whole circle.
WITH seed AS (
    SELECT * FROM unnest(?::uuid[], ?::uuid[], ?::float8[], ?::float8[]) AS seed (id, owner_id, lat, lng)
), pairs AS (
    SELECT subject.id AS subject_id, other.id AS other_id
    FROM seed AS subject JOIN seed AS other USING (owner_id)
    WHERE subject.id <> other.id
), inserted_users AS (
    INSERT INTO users (id, email, password_hash, display_name, home_lat, home_lng, home_radius_m, tier, created_at)
    SELECT id, id || '@example.com', '', 'Member', lat, lng, 150, 'free', now() FROM seed
), inserted_sessions AS (
    INSERT INTO sessions (id, user_id, device_name, created_at, renewed_at)
    SELECT id, id, 'Phone', now(), now() FROM seed
), inserted_circles AS (
    INSERT INTO circles (id, name, owner_id, plan_type, invite_code)
    SELECT id, 'Family', id, 'family_plus', id FROM seed WHERE id = owner_id
), inserted_memberships AS (
    INSERT INTO memberships (user_id, circle_id, joined_at)
    SELECT id, owner_id, now() FROM seed
), inserted_grants AS (
    INSERT INTO share_grants (subject_id, viewer_id) SELECT * FROM pairs
), inserted_log_entries AS (
    INSERT INTO location_accesses (subject_id, viewer_id, date) SELECT *, current_date - 2 FROM pairs
)
INSERT INTO sos_contacts (user_id, contact_id) SELECT * FROM pairs
