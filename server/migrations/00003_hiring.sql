-- +goose Up
ALTER TABLE driver_profiles
    ADD availability text NOT NULL DEFAULT ''
        CHECK (availability IN ('', 'immediate', 'one_week', 'two_weeks', 'one_month', 'not_looking')),
    ADD expanded_classes text[] NOT NULL DEFAULT '{}',
    ADD licence_version integer NOT NULL DEFAULT 1,
    ADD licence_submitted_at timestamptz NOT NULL DEFAULT now(),
    ADD licence_reminder_days integer,
    ADD rejection_reason text NOT NULL DEFAULT '';
CREATE INDEX driver_profiles_review_queue_idx ON driver_profiles (licence_submitted_at, user_id)
    WHERE verification = 'pending' AND licence_photo_id IS NOT NULL;
CREATE INDEX driver_profiles_licence_expiry_idx ON driver_profiles (licence_expiry);

CREATE TABLE work_entries (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    employer_name text NOT NULL,
    role text NOT NULL,
    start_date date NOT NULL,
    end_date date CHECK (end_date >= start_date),
    description text NOT NULL DEFAULT ''
);
CREATE INDEX work_entries_user_id_idx ON work_entries (user_id);

CREATE TABLE hire_me_cards (
    id uuid PRIMARY KEY,
    driver_id uuid NOT NULL REFERENCES users,
    headline text NOT NULL,
    city_id integer NOT NULL,
    job_type text NOT NULL CHECK (job_type IN ('full_time', 'part_time', 'contract', 'gig')),
    available_from date NOT NULL,
    status text NOT NULL CHECK (status IN ('active', 'withdrawn', 'expired')),
    view_count integer NOT NULL DEFAULT 0,
    is_reminder_sent boolean NOT NULL DEFAULT false,
    posted_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    -- The triggers below copy these four from the profile to an active card, so that the list filters one table.
    years_experience integer NOT NULL DEFAULT 0,
    verified_until date,
    expanded_classes text[] NOT NULL DEFAULT '{}',
    credentials text[] NOT NULL DEFAULT '{}'
) WITH (parallel_workers = 0);
CREATE UNIQUE INDEX hire_me_cards_active_key ON hire_me_cards (driver_id) WHERE status = 'active';
CREATE INDEX hire_me_cards_driver_id_idx ON hire_me_cards (driver_id, posted_at DESC, id DESC);
CREATE INDEX hire_me_cards_posted_at_idx ON hire_me_cards (posted_at DESC, id DESC) WHERE status = 'active';
CREATE INDEX hire_me_cards_city_id_idx ON hire_me_cards (city_id)
    INCLUDE (id, driver_id, posted_at, expires_at) WHERE status = 'active';
CREATE INDEX hire_me_cards_expires_at_idx ON hire_me_cards (expires_at) WHERE status = 'active';
CREATE INDEX hire_me_cards_years_experience_idx ON hire_me_cards (years_experience, verified_until) WHERE status = 'active';
CREATE INDEX hire_me_cards_licence_idx ON hire_me_cards USING gin (expanded_classes, credentials)
    WITH (fastupdate = off) WHERE status = 'active';

-- +goose StatementBegin
CREATE FUNCTION copy_profile_to_card() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    SELECT years_experience, CASE verification WHEN 'verified' THEN licence_expiry END, expanded_classes, credentials
    INTO NEW.years_experience, NEW.verified_until, NEW.expanded_classes, NEW.credentials
    FROM driver_profiles WHERE user_id = NEW.driver_id;
    RETURN NEW;
END $$;

-- Setting status fires hire_me_cards_copy_profile.
CREATE FUNCTION refresh_active_card() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE hire_me_cards SET status = 'active' WHERE driver_id = NEW.user_id AND status = 'active';
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER hire_me_cards_copy_profile BEFORE INSERT OR UPDATE OF status ON hire_me_cards
    FOR EACH ROW WHEN (NEW.status = 'active') EXECUTE FUNCTION copy_profile_to_card();
CREATE TRIGGER driver_profiles_refresh_card
    AFTER UPDATE OF years_experience, verification, licence_expiry, expanded_classes, credentials ON driver_profiles
    FOR EACH ROW EXECUTE FUNCTION refresh_active_card();

CREATE TABLE hire_me_card_views (
    card_id uuid NOT NULL REFERENCES hire_me_cards ON DELETE CASCADE,
    employer_id uuid NOT NULL REFERENCES users,
    PRIMARY KEY (card_id, employer_id)
);
CREATE INDEX hire_me_card_views_employer_id_idx ON hire_me_card_views (employer_id);

-- page_id has no foreign key: an owner who deletes the page still must not see the card.
CREATE TABLE hidden_businesses (
    driver_id uuid NOT NULL REFERENCES users,
    page_id uuid NOT NULL,
    page_name text NOT NULL,
    owner_id uuid NOT NULL REFERENCES users,
    PRIMARY KEY (driver_id, page_id)
);
CREATE INDEX hidden_businesses_owner_id_idx ON hidden_businesses (owner_id, driver_id);

CREATE TABLE shortlist_entries (
    employer_id uuid NOT NULL REFERENCES users,
    driver_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (employer_id, driver_id)
);
CREATE INDEX shortlist_entries_created_at_idx ON shortlist_entries (employer_id, created_at DESC, driver_id DESC);
CREATE INDEX shortlist_entries_driver_id_idx ON shortlist_entries (driver_id);

-- A note outlives its entry, so that removing a star by accident loses no text.
CREATE TABLE shortlist_notes (
    employer_id uuid NOT NULL REFERENCES users,
    driver_id uuid NOT NULL REFERENCES users,
    note text NOT NULL,
    PRIMARY KEY (employer_id, driver_id)
);
CREATE INDEX shortlist_notes_driver_id_idx ON shortlist_notes (driver_id);
