-- +goose Up
-- The time of the user's latest fix when their last pause began.
ALTER TABLE users ADD COLUMN pre_pause_fix_at timestamptz;

-- +goose Down
ALTER TABLE users DROP COLUMN pre_pause_fix_at;
