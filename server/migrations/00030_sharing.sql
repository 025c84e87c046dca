-- +goose Up
-- A row is an enabled grant.
CREATE TABLE share_grants (
    subject_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    viewer_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    PRIMARY KEY (subject_id, viewer_id)
);
CREATE INDEX ON share_grants (viewer_id);

-- A row exists while the subject has an open SOS with the viewer as a contact.
CREATE TABLE share_overrides (
    subject_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    viewer_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    PRIMARY KEY (subject_id, viewer_id)
);
CREATE INDEX ON share_overrides (viewer_id);

CREATE TABLE location_accesses (
    subject_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    viewer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    date date NOT NULL, -- In the subject's time zone.
    PRIMARY KEY (subject_id, viewer_id, date)
);
CREATE INDEX ON location_accesses (viewer_id);

-- +goose Down
DROP TABLE location_accesses, share_overrides, share_grants;
