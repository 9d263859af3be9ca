-- +goose Up
-- A deleted account whose data has not been purged yet.
CREATE TABLE pending_purges (
    user_id uuid PRIMARY KEY REFERENCES users,
    due_at timestamptz NOT NULL
);
CREATE INDEX pending_purges_due_at_idx ON pending_purges (due_at);
