-- +goose Up
-- A device token lives on its session, so that revoking the session drops it.
ALTER TABLE sessions
    ADD COLUMN push_token text,
    ADD COLUMN push_platform text CHECK (push_platform IN ('ios', 'android'));
CREATE UNIQUE INDEX sessions_push_token_key ON sessions (push_token) WHERE push_token IS NOT NULL;

CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    actor_id uuid REFERENCES users,
    category text NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    link_path text NOT NULL,
    dedupe_key text NOT NULL,
    read_at timestamptz,
    created_at timestamptz NOT NULL,
    UNIQUE (user_id, dedupe_key)
);
CREATE INDEX notifications_user_id_idx ON notifications (user_id, created_at DESC, id DESC);
CREATE INDEX notifications_unread_idx ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX notifications_actor_id_idx ON notifications (actor_id) WHERE actor_id IS NOT NULL;
CREATE INDEX notifications_created_at_idx ON notifications (created_at);

CREATE TABLE notification_opt_outs (
    user_id uuid NOT NULL REFERENCES users,
    category text NOT NULL,
    PRIMARY KEY (user_id, category)
);

CREATE TABLE pending_pushes (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    actor_id uuid REFERENCES users,
    category text NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    link_path text NOT NULL,
    attempt_count integer NOT NULL,
    retry_at timestamptz NOT NULL
);
CREATE INDEX pending_pushes_user_id_idx ON pending_pushes (user_id);
CREATE INDEX pending_pushes_actor_id_idx ON pending_pushes (actor_id) WHERE actor_id IS NOT NULL;
CREATE INDEX pending_pushes_retry_at_idx ON pending_pushes (retry_at);
