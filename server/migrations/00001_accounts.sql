-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE users (
    id uuid PRIMARY KEY,
    auth_id uuid NOT NULL,
    role text NOT NULL CHECK (role IN ('driver', 'employer', 'admin')),
    email text,
    phone text,
    display_name text NOT NULL DEFAULT '',
    photo_id uuid,
    country text NOT NULL DEFAULT '',
    city_id integer,
    verified_until date,
    terms_accepted_at timestamptz,
    onboarded_at timestamptz,
    suspended_at timestamptz,
    suspension_reason text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL,
    deleted_at timestamptz
);
CREATE UNIQUE INDEX users_email_key ON users (email) WHERE deleted_at IS NULL;
CREATE UNIQUE INDEX users_phone_key ON users (phone) WHERE deleted_at IS NULL;
CREATE INDEX users_photo_id_idx ON users (photo_id) WHERE photo_id IS NOT NULL;
CREATE INDEX users_inactive_idx ON users (id) WHERE suspended_at IS NOT NULL OR deleted_at IS NOT NULL;

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users,
    blocked_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_id_idx ON blocks (blocked_id, blocker_id);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    device_name text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_idx ON sessions (user_id);

CREATE TABLE sign_in_codes (
    destination text NOT NULL,
    purpose text NOT NULL,
    code_hash bytea NOT NULL,
    role text NOT NULL CHECK (role IN ('', 'driver', 'employer')),
    attempt_count integer NOT NULL,
    sent_at timestamptz NOT NULL,
    PRIMARY KEY (destination, purpose)
);

CREATE TABLE sign_in_events (
    id uuid PRIMARY KEY,
    counter_key bytea NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX sign_in_events_counter_idx ON sign_in_events (counter_key, created_at);

CREATE TABLE media (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users,
    purpose text NOT NULL CHECK (purpose IN ('avatar', 'licence', 'logo', 'post', 'message')),
    width integer NOT NULL,
    height integer NOT NULL,
    byte_size integer NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX media_owner_id_idx ON media (owner_id);

ALTER TABLE users ADD FOREIGN KEY (photo_id) REFERENCES media ON DELETE SET NULL;
