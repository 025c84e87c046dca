-- +goose Up
CREATE TABLE tasks (
    id uuid PRIMARY KEY,
    circle_id uuid NOT NULL REFERENCES circles ON DELETE CASCADE,
    title text NOT NULL,
    assignee_id uuid REFERENCES memberships ON DELETE SET NULL,
    due date,
    done_at timestamptz,
    creation_order bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX ON tasks (circle_id);
CREATE INDEX ON tasks (assignee_id);

-- +goose Down
DROP TABLE tasks;
