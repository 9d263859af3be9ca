-- +goose Up
CREATE TABLE reports (
    id uuid PRIMARY KEY,
    reporter_id uuid NOT NULL REFERENCES users,
    target_type text NOT NULL,
    -- Not a foreign key: a report outlives its target.
    target_id uuid,
    reason text NOT NULL,
    details text NOT NULL,
    owner_id uuid REFERENCES users,
    title text NOT NULL,
    body text NOT NULL,
    image_id uuid REFERENCES media ON DELETE SET NULL,
    context text NOT NULL,
    context_owner_id uuid REFERENCES users,
    status text NOT NULL CHECK (status IN ('open', 'dismissed', 'removed', 'suspended')),
    created_at timestamptz NOT NULL,
    resolved_at timestamptz,
    CHECK ((status = 'open') = (resolved_at IS NULL))
);
CREATE UNIQUE INDEX reports_open_key ON reports (target_id, target_type, reporter_id) WHERE status = 'open';
CREATE INDEX reports_queue_idx ON reports (created_at, id) WHERE status = 'open';
CREATE INDEX reports_resolved_at_idx ON reports (resolved_at DESC, id DESC) WHERE status <> 'open';
CREATE INDEX reports_reporter_id_idx ON reports (reporter_id);
CREATE INDEX reports_owner_id_idx ON reports (owner_id, created_at DESC);
CREATE INDEX reports_context_owner_id_idx ON reports (context_owner_id) WHERE context_owner_id IS NOT NULL;
CREATE INDEX reports_image_id_idx ON reports (image_id) WHERE image_id IS NOT NULL;

CREATE TABLE support_tickets (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    category text NOT NULL CHECK (category IN ('bug', 'feedback', 'account')),
    message text NOT NULL,
    device_info text NOT NULL,
    status text NOT NULL CHECK (status IN ('open', 'closed')),
    is_answered boolean NOT NULL,
    reply_count integer NOT NULL,
    created_at timestamptz NOT NULL,
    status_changed_at timestamptz NOT NULL
);
CREATE INDEX support_tickets_user_id_idx ON support_tickets (user_id, status_changed_at DESC, id DESC);
CREATE INDEX support_tickets_open_idx ON support_tickets (is_answered, status_changed_at, id) WHERE status = 'open';
CREATE INDEX support_tickets_closed_idx ON support_tickets (status_changed_at, id) WHERE status = 'closed';

CREATE TABLE support_replies (
    id uuid PRIMARY KEY,
    ticket_id uuid NOT NULL REFERENCES support_tickets ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES users,
    body text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX support_replies_ticket_id_idx ON support_replies (ticket_id, created_at, id);
CREATE INDEX support_replies_author_id_idx ON support_replies (author_id);

-- subject_id has no foreign key: each scope has its own kind of account.
CREATE TABLE web_sessions (
    token_hash bytea PRIMARY KEY,
    scope text NOT NULL,
    subject_id uuid NOT NULL,
    notice text NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX web_sessions_subject_id_idx ON web_sessions (subject_id);

CREATE TABLE admin_credentials (
    user_id uuid PRIMARY KEY REFERENCES users,
    encrypted_totp_secret bytea NOT NULL,
    last_totp_step bigint NOT NULL,
    failure_count integer NOT NULL,
    last_failure_at timestamptz NOT NULL
);

CREATE TABLE audit_entries (
    id uuid PRIMARY KEY,
    admin_id uuid NOT NULL REFERENCES users,
    action text NOT NULL,
    subject_id uuid REFERENCES users,
    detail text NOT NULL,
    link_path text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX audit_entries_created_at_idx ON audit_entries (created_at DESC, id DESC);
CREATE INDEX audit_entries_action_idx ON audit_entries (action, created_at DESC, id DESC);
CREATE INDEX audit_entries_admin_id_idx ON audit_entries (admin_id);
CREATE INDEX audit_entries_subject_id_idx ON audit_entries (subject_id, created_at DESC, id DESC);

-- Returns a licence number without the case, spaces and punctuation that vary between two entries of it.
CREATE FUNCTION normalize_licence_number(licence_number text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN upper(regexp_replace(licence_number, '[[:space:][:punct:]]', '', 'g'));
CREATE INDEX driver_profiles_licence_number_idx ON driver_profiles (normalize_licence_number(licence_number));

-- Returns text in lower case without accents. unaccent itself is not immutable, so an index cannot call it.
CREATE FUNCTION fold_search_text(source text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN lower(unaccent('unaccent'::regdictionary, source));

CREATE INDEX users_created_at_idx ON users (created_at, id);
CREATE INDEX users_search_idx ON users
    USING gin (fold_search_text(display_name || ' ' || coalesce(email, '') || ' ' || coalesce(phone, '')) gin_trgm_ops);
CREATE INDEX business_pages_created_at_idx ON business_pages (created_at, id);
CREATE INDEX business_pages_name_idx ON business_pages USING gin (fold_search_text(name) gin_trgm_ops);
CREATE INDEX applications_created_at_idx ON applications (created_at);
CREATE INDEX application_events_hired_idx ON application_events (created_at) WHERE status = 'hired';
