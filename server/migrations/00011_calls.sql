-- +goose Up
CREATE TABLE call_rooms (
    id uuid PRIMARY KEY,
    city_id integer NOT NULL,
    name text NOT NULL,
    -- A city's traffic room has no creator, and its row exists only while the room is in use.
    is_traffic_room boolean NOT NULL,
    created_by uuid REFERENCES users,
    max_participants integer NOT NULL CHECK (max_participants > 0),
    -- Orders the room's state events.
    version bigint NOT NULL,
    -- The node that relays the room's media, until its lease expires.
    node_url text NOT NULL,
    node_expires_at timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX call_rooms_city_id_idx ON call_rooms (city_id, id);
CREATE INDEX call_rooms_created_by_idx ON call_rooms (created_by) WHERE created_by IS NOT NULL;

CREATE TABLE call_participants (
    user_id uuid PRIMARY KEY REFERENCES users,
    room_id uuid NOT NULL REFERENCES call_rooms ON DELETE CASCADE,
    join_id uuid NOT NULL,
    -- Not a foreign key: the room must be told when a session ends.
    session_id uuid NOT NULL,
    joined_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX call_participants_room_id_idx ON call_participants (room_id, joined_at);
CREATE INDEX call_participants_session_id_idx ON call_participants (session_id);
CREATE INDEX call_participants_expires_at_idx ON call_participants (expires_at);

CREATE TABLE traffic_alerts (
    room_id uuid NOT NULL REFERENCES call_rooms ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES users,
    kind text NOT NULL CHECK (kind IN ('accident', 'jam', 'closure', 'weather', 'parking')),
    note text NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (room_id, author_id, kind)
);
CREATE INDEX traffic_alerts_author_id_idx ON traffic_alerts (author_id);
