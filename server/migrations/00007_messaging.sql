-- +goose Up
CREATE EXTENSION IF NOT EXISTS unaccent;

CREATE TABLE connections (
    id uuid PRIMARY KEY,
    requester_id uuid NOT NULL REFERENCES users,
    addressee_id uuid NOT NULL REFERENCES users,
    status text NOT NULL CHECK (status IN ('pending', 'accepted', 'declined')),
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    CHECK (requester_id <> addressee_id)
);
CREATE UNIQUE INDEX connections_pair_key
    ON connections (least(requester_id, addressee_id), greatest(requester_id, addressee_id));
CREATE INDEX connections_direction_idx ON connections (requester_id, addressee_id);
CREATE INDEX connections_requester_id_idx ON connections (requester_id, status, updated_at DESC, id DESC);
CREATE INDEX connections_addressee_id_idx ON connections (addressee_id, status, updated_at DESC, id DESC);

-- Each connection as each of its two users sees it.
CREATE VIEW connection_members AS
    SELECT id, requester_id AS user_id, addressee_id AS peer_id, true AS is_requester, status, updated_at FROM connections
    UNION ALL
    SELECT id, addressee_id, requester_id, false, status, updated_at FROM connections;

CREATE INDEX blocks_blocker_id_idx ON blocks (blocker_id, created_at DESC, blocked_id DESC);

-- One row holds the counters of both users, so that sending a message locks and updates a single row.
CREATE TABLE conversations (
    id uuid PRIMARY KEY,
    low_user_id uuid NOT NULL REFERENCES users,
    high_user_id uuid NOT NULL REFERENCES users,
    last_sequence bigint NOT NULL,
    last_message_at timestamptz NOT NULL,
    low_read_sequence bigint NOT NULL DEFAULT 0,
    high_read_sequence bigint NOT NULL DEFAULT 0,
    low_unread_count integer NOT NULL CHECK (low_unread_count >= 0),
    high_unread_count integer NOT NULL CHECK (high_unread_count >= 0),
    CONSTRAINT conversations_pair_key UNIQUE (low_user_id, high_user_id),
    CHECK (low_user_id < high_user_id)
);
CREATE INDEX conversations_low_user_id_idx ON conversations (low_user_id, last_message_at DESC, id DESC);
CREATE INDEX conversations_high_user_id_idx ON conversations (high_user_id, last_message_at DESC, id DESC);

-- Each conversation as each of its two users sees it.
CREATE VIEW conversation_members AS
    SELECT id, low_user_id AS user_id, high_user_id AS peer_id, last_sequence, last_message_at,
        low_read_sequence AS read_sequence, high_read_sequence AS peer_read_sequence, low_unread_count AS unread_count
    FROM conversations
    UNION ALL
    SELECT id, high_user_id, low_user_id, last_sequence, last_message_at,
        high_read_sequence, low_read_sequence, high_unread_count
    FROM conversations;

CREATE TABLE messages (
    id uuid PRIMARY KEY,
    conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    sequence bigint NOT NULL,
    sender_id uuid NOT NULL REFERENCES users,
    body text NOT NULL,
    image_id uuid REFERENCES media ON DELETE SET NULL,
    created_at timestamptz NOT NULL,
    CONSTRAINT messages_sequence_key UNIQUE (conversation_id, sequence)
);
CREATE INDEX messages_sender_id_idx ON messages (sender_id);
CREATE INDEX messages_image_id_idx ON messages (image_id) WHERE image_id IS NOT NULL;

-- The words of each driver's name. A prefix search reads one page of this index, whatever the number of matches.
CREATE TABLE driver_name_words (
    user_id uuid NOT NULL REFERENCES users,
    word text COLLATE "C" NOT NULL,
    city_id integer NOT NULL,
    PRIMARY KEY (user_id, word)
);
CREATE INDEX driver_name_words_word_idx ON driver_name_words (word, user_id);
CREATE INDEX driver_name_words_city_id_idx ON driver_name_words (city_id, word, user_id);
CREATE INDEX users_driver_city_id_idx ON users (city_id, id DESC) WHERE role = 'driver';
CREATE INDEX users_driver_country_idx ON users (country, id DESC) WHERE role = 'driver';

-- Returns the words of a name in lower case, without accents or punctuation.
CREATE FUNCTION split_name_words(full_name text) RETURNS SETOF text LANGUAGE sql STABLE
RETURN unnest(array_remove(regexp_split_to_array(
    translate(lower(unaccent(full_name)), '''`', ''), '[[:space:]!-/:-@\[-_{-~]+'), ''));

-- +goose StatementBegin
CREATE FUNCTION index_driver_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM driver_name_words WHERE user_id = NEW.id;
    INSERT INTO driver_name_words (user_id, word, city_id)
    SELECT DISTINCT NEW.id, left(word, 100), NEW.city_id FROM split_name_words(NEW.display_name) word
    WHERE NEW.city_id IS NOT NULL AND NEW.deleted_at IS NULL;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER users_index_driver_name AFTER INSERT OR UPDATE OF display_name, city_id, deleted_at ON users
    FOR EACH ROW WHEN (NEW.role = 'driver') EXECUTE FUNCTION index_driver_name();
