-- +goose Up
CREATE TABLE circles (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    owner_id uuid NOT NULL REFERENCES users,
    -- The highest family_plan of the members or, until plan_ends_at, that of one who left.
    plan_type text NOT NULL CHECK (plan_type IN ('none', 'family_core', 'family_plus')),
    plan_ends_at timestamptz,
    invite_code text NOT NULL UNIQUE
);
CREATE INDEX ON circles (owner_id);
CREATE INDEX ON circles (plan_ends_at) WHERE plan_ends_at IS NOT NULL;

-- Rows that must end with a membership, such as grants, reference user_id here with a cascade.
CREATE TABLE memberships (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    circle_id uuid NOT NULL REFERENCES circles ON DELETE CASCADE,
    joined_at timestamptz NOT NULL,
    join_order bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX ON memberships (circle_id);

-- +goose Down
DROP TABLE memberships, circles;
