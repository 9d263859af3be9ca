-- +goose Up
CREATE TABLE groups (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    scope text NOT NULL CHECK (scope IN ('global', 'local')),
    city_id integer,
    description text NOT NULL DEFAULT '',
    owner_id uuid NOT NULL REFERENCES users,
    member_count integer NOT NULL CHECK (member_count >= 0),
    -- group.SetDerivedFields computes the next two columns.
    name_hash bytea NOT NULL,
    search_terms text[] NOT NULL,
    created_at timestamptz NOT NULL,
    CONSTRAINT groups_local_city CHECK ((scope = 'local') = (city_id IS NOT NULL)),
    CONSTRAINT groups_name_key UNIQUE NULLS NOT DISTINCT (name_hash, city_id)
);
CREATE INDEX groups_owner_id_idx ON groups (owner_id);
CREATE INDEX groups_member_count_idx ON groups (member_count DESC, id DESC);
CREATE INDEX groups_scope_idx ON groups (scope, member_count DESC, id DESC);
CREATE INDEX groups_city_id_idx ON groups (city_id, member_count DESC, id DESC) WHERE city_id IS NOT NULL;
CREATE INDEX groups_search_terms_idx ON groups USING gin (search_terms);

CREATE TABLE group_members (
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users,
    role text NOT NULL CHECK (role IN ('owner', 'member')),
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, group_id)
);
CREATE INDEX group_members_group_id_idx ON group_members (group_id, created_at, user_id);
CREATE UNIQUE INDEX group_members_owner_key ON group_members (group_id) WHERE role = 'owner';

CREATE TABLE group_bans (
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (group_id, user_id)
);
CREATE INDEX group_bans_user_id_idx ON group_bans (user_id);

CREATE TABLE group_posts (
    id uuid PRIMARY KEY,
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES users,
    body text NOT NULL,
    image_id uuid REFERENCES media ON DELETE SET NULL,
    -- Not a foreign key: a post outlives its job, and then says that the job is unavailable.
    job_id uuid,
    like_count integer NOT NULL DEFAULT 0 CHECK (like_count >= 0),
    reply_count integer NOT NULL DEFAULT 0 CHECK (reply_count >= 0),
    created_at timestamptz NOT NULL,
    edited_at timestamptz
);
-- With author_id included, the Feed filters and merges its sources from the index alone.
CREATE INDEX group_posts_group_id_idx ON group_posts (group_id, created_at DESC, id DESC) INCLUDE (author_id);
CREATE INDEX group_posts_author_id_idx ON group_posts (author_id);
CREATE INDEX group_posts_image_id_idx ON group_posts (image_id) WHERE image_id IS NOT NULL;

CREATE TABLE group_post_likes (
    post_id uuid NOT NULL REFERENCES group_posts ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users,
    PRIMARY KEY (post_id, user_id)
);
CREATE INDEX group_post_likes_user_id_idx ON group_post_likes (user_id);

CREATE TABLE group_replies (
    id uuid PRIMARY KEY,
    post_id uuid NOT NULL REFERENCES group_posts ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES users,
    body text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX group_replies_post_id_idx ON group_replies (post_id, created_at DESC, id DESC);
CREATE INDEX group_replies_author_id_idx ON group_replies (author_id);
