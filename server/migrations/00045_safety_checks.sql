-- +goose Up
-- A circle's latest "Ask who's safe".
CREATE TABLE safety_checks (
    circle_id uuid PRIMARY KEY REFERENCES circles ON DELETE CASCADE,
    id uuid NOT NULL,
    requester_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    requested_at timestamptz NOT NULL
);
CREATE INDEX ON safety_checks (requester_id);

-- A member's latest answer, which outlives the check that check_id names.
CREATE TABLE safety_check_answers (
    user_id uuid PRIMARY KEY REFERENCES memberships ON DELETE CASCADE,
    check_id uuid NOT NULL,
    status text NOT NULL CHECK (status IN ('safe', 'needs_help')),
    answered_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE safety_check_answers, safety_checks;
