-- +goose Up
-- A game's cover belongs to a developer, who is not a user.
ALTER TABLE media
    ALTER owner_id DROP NOT NULL,
    DROP CONSTRAINT media_purpose_check,
    ADD CONSTRAINT media_purpose_check CHECK (purpose IN ('avatar', 'licence', 'logo', 'post', 'message', 'game_cover')),
    ADD CONSTRAINT media_owner_check CHECK ((owner_id IS NULL) = (purpose = 'game_cover'));

CREATE TABLE game_developers (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL
);

CREATE TABLE games (
    id uuid PRIMARY KEY,
    developer_id uuid NOT NULL REFERENCES game_developers,
    title text NOT NULL,
    url text NOT NULL,
    description text NOT NULL,
    cover_id uuid NOT NULL REFERENCES media,
    category text NOT NULL CHECK (category IN ('racing', 'arcade', 'puzzle', 'quiz', 'cards', 'strategy')),
    score_type text NOT NULL CHECK (score_type IN ('time', 'points')),
    min_players integer NOT NULL,
    max_players integer NOT NULL,
    duration_minutes integer NOT NULL CHECK (duration_minutes > 0),
    status text NOT NULL CHECK (status IN ('submitted', 'approved', 'removed')),
    removal_reason text NOT NULL DEFAULT '',
    version integer NOT NULL,
    submitted_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    CONSTRAINT games_player_range CHECK (2 <= min_players AND min_players <= max_players AND max_players <= 8)
);
CREATE INDEX games_developer_id_idx ON games (developer_id);
CREATE INDEX games_cover_id_idx ON games (cover_id);
CREATE INDEX games_status_idx ON games (status, submitted_at DESC, id DESC);

CREATE TABLE matches (
    id uuid PRIMARY KEY,
    game_id uuid NOT NULL REFERENCES games ON DELETE CASCADE,
    -- These four are copied from the game, so that an edit leaves a running match unchanged.
    min_players integer NOT NULL,
    max_players integer NOT NULL,
    score_type text NOT NULL,
    duration_minutes integer NOT NULL,
    version integer NOT NULL,
    rematch_id uuid REFERENCES matches ON DELETE SET NULL,
    is_cancelled boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    starts_at timestamptz,
    expires_at timestamptz NOT NULL,
    finished_at timestamptz
);
CREATE INDEX matches_game_id_idx ON matches (game_id);
CREATE INDEX matches_unfinished_idx ON matches (game_id, created_at DESC) WHERE finished_at IS NULL;
CREATE INDEX matches_rematch_id_idx ON matches (rematch_id) WHERE rematch_id IS NOT NULL;
CREATE INDEX matches_expires_at_idx ON matches (expires_at);

CREATE TABLE match_players (
    match_id uuid NOT NULL REFERENCES matches ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users,
    -- The join that last confirmed the player's presence. Only its socket's close removes the player.
    presence_id uuid NOT NULL,
    is_name_shared boolean NOT NULL DEFAULT false,
    token_id uuid UNIQUE,
    session_id uuid REFERENCES sessions ON DELETE SET NULL,
    has_loaded boolean NOT NULL DEFAULT false,
    score bigint,
    has_left boolean NOT NULL DEFAULT false,
    joined_at timestamptz NOT NULL,
    PRIMARY KEY (match_id, user_id)
);
CREATE INDEX match_players_user_id_idx ON match_players (user_id);
CREATE INDEX match_players_session_id_idx ON match_players (session_id) WHERE session_id IS NOT NULL;

CREATE TABLE weekly_scores (
    game_id uuid NOT NULL REFERENCES games ON DELETE CASCADE,
    score_type text NOT NULL,
    week_start date NOT NULL,
    user_id uuid NOT NULL REFERENCES users,
    score bigint NOT NULL,
    -- The best score has the lowest key, for both score types.
    sort_key bigint NOT NULL,
    PRIMARY KEY (game_id, score_type, week_start, user_id)
);
CREATE INDEX weekly_scores_ranking_idx ON weekly_scores (game_id, score_type, week_start, sort_key, user_id);
CREATE INDEX weekly_scores_user_id_idx ON weekly_scores (user_id);
