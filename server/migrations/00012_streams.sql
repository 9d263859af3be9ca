-- +goose Up
CREATE TABLE streams (
    id uuid PRIMARY KEY,
    host_id uuid NOT NULL REFERENCES users,
    -- Not a foreign key: the stream outlives the session that published it.
    session_id uuid NOT NULL,
    title text NOT NULL,
    audience text NOT NULL CHECK (audience IN ('drivers', 'public')),
    status text NOT NULL CHECK (status IN ('scheduled', 'live', 'ended')),
    end_reason text CHECK (end_reason IN ('host', 'interrupted', 'moderator')),
    -- The node that transcodes the stream and serves its playlist, until its lease expires.
    node_url text NOT NULL,
    node_expires_at timestamptz NOT NULL,
    viewer_count integer NOT NULL,
    peak_viewer_count integer NOT NULL,
    message_count integer NOT NULL,
    thumbnail_version integer NOT NULL,
    started_at timestamptz,
    ended_at timestamptz,
    created_at timestamptz NOT NULL,
    CHECK ((status = 'ended') = (end_reason IS NOT NULL))
);
CREATE UNIQUE INDEX streams_open_host_id_key ON streams (host_id) WHERE status <> 'ended';
CREATE INDEX streams_host_id_idx ON streams (host_id);
CREATE INDEX streams_live_idx ON streams (started_at DESC, id DESC) WHERE status = 'live';
CREATE INDEX streams_ended_at_idx ON streams (ended_at) WHERE status = 'ended';

CREATE TABLE stream_thumbnails (
    stream_id uuid PRIMARY KEY REFERENCES streams ON DELETE CASCADE,
    jpeg bytea NOT NULL
);

CREATE TABLE stream_messages (
    id uuid PRIMARY KEY,
    stream_id uuid NOT NULL REFERENCES streams ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES users,
    body text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX stream_messages_stream_id_idx ON stream_messages (stream_id, created_at DESC, id DESC);
CREATE INDEX stream_messages_author_id_idx ON stream_messages (author_id);

CREATE TABLE stream_chat_bans (
    stream_id uuid NOT NULL REFERENCES streams ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users,
    PRIMARY KEY (stream_id, user_id)
);
CREATE INDEX stream_chat_bans_user_id_idx ON stream_chat_bans (user_id);
