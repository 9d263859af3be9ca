-- +goose Up
CREATE EXTENSION IF NOT EXISTS cube;

CREATE TABLE jobs (
    id uuid PRIMARY KEY,
    page_id uuid NOT NULL REFERENCES business_pages ON DELETE CASCADE,
    owner_id uuid NOT NULL REFERENCES users,
    title text NOT NULL,
    city_id integer NOT NULL,
    job_type text NOT NULL CHECK (job_type IN ('full_time', 'part_time', 'contract', 'gig')),
    vehicle_type text NOT NULL,
    pay_min bigint CHECK (pay_min > 0),
    pay_max bigint CHECK (pay_max > 0),
    currency text NOT NULL,
    pay_period text NOT NULL CHECK (pay_period IN ('hour', 'day', 'week', 'month', 'year', 'mile', 'km', 'trip')),
    description text NOT NULL,
    closing_date date NOT NULL,
    status text NOT NULL CHECK (status IN ('draft', 'open', 'closed')),
    required_class text NOT NULL DEFAULT '',
    required_credentials text[] NOT NULL DEFAULT '{}',
    required_years integer NOT NULL DEFAULT 0,
    home_time text NOT NULL DEFAULT '',
    shift text NOT NULL DEFAULT '',
    opening_count integer NOT NULL DEFAULT 1 CHECK (opening_count > 0),
    view_count integer NOT NULL DEFAULT 0,
    -- job.SetDerivedFields computes the next five columns.
    closes_at timestamptz NOT NULL,
    pay_group text NOT NULL,
    comparable_pay bigint NOT NULL,
    coordinates cube NOT NULL,
    search_words text[] NOT NULL,
    published_at timestamptz,
    removed_at timestamptz,
    created_at timestamptz NOT NULL,
    CONSTRAINT jobs_pay_range CHECK (pay_max >= pay_min),
    CONSTRAINT jobs_published CHECK ((status = 'draft') = (published_at IS NULL))
);
CREATE INDEX jobs_page_id_idx ON jobs (page_id, status, published_at DESC, id DESC) INCLUDE (closes_at);
CREATE INDEX jobs_owner_id_idx ON jobs (owner_id, created_at DESC, id DESC);
CREATE INDEX jobs_closes_at_idx ON jobs (closes_at) WHERE status = 'open';

-- The columns that a search filters and sorts by, for each job whose status is open. The trigger
-- jobs_update_listing maintains them. A view does not rewrite this row, so index-only scans stay possible.
CREATE TABLE job_listings (
    id uuid PRIMARY KEY REFERENCES jobs ON DELETE CASCADE,
    page_id uuid NOT NULL,
    owner_id uuid NOT NULL,
    published_at timestamptz NOT NULL,
    closes_at timestamptz NOT NULL,
    comparable_pay bigint NOT NULL,
    city_id integer NOT NULL,
    pay_group text NOT NULL,
    job_type text NOT NULL,
    vehicle_type text NOT NULL,
    required_class text NOT NULL,
    required_credentials text[] NOT NULL,
    search_words text[] NOT NULL
) WITH (parallel_workers = 0);
CREATE INDEX job_listings_newest_idx ON job_listings (published_at DESC, id DESC)
    INCLUDE (closes_at, owner_id, city_id, pay_group, comparable_pay, job_type, vehicle_type);
CREATE INDEX job_listings_pay_idx ON job_listings (pay_group DESC, comparable_pay DESC, id DESC)
    INCLUDE (closes_at, owner_id, city_id, published_at);
CREATE INDEX job_listings_city_id_idx ON job_listings (city_id, id)
    INCLUDE (closes_at, owner_id, published_at, pay_group, comparable_pay);
CREATE INDEX job_listings_page_id_idx ON job_listings (page_id);
CREATE INDEX job_listings_job_type_idx ON job_listings (job_type, vehicle_type)
    INCLUDE (id, closes_at, owner_id, city_id, published_at, pay_group, comparable_pay);
CREATE INDEX job_listings_vehicle_type_idx ON job_listings (vehicle_type);
CREATE INDEX job_listings_required_class_idx ON job_listings (required_class);
CREATE INDEX job_listings_search_words_idx ON job_listings USING gin (search_words) WITH (fastupdate = off);

-- Each city that has had an open job.
CREATE TABLE job_locations (
    city_id integer PRIMARY KEY,
    coordinates cube NOT NULL
);
CREATE INDEX job_locations_coordinates_idx ON job_locations USING gist (coordinates);

-- The prefixes and misspellings of each word that a job has had. job.IndexWords adds them.
CREATE TABLE job_search_terms (
    term text COLLATE "C" NOT NULL,
    word text COLLATE "C" NOT NULL,
    PRIMARY KEY (term, word)
);

-- +goose StatementBegin
CREATE FUNCTION update_job_listing() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM job_listings WHERE id = NEW.id;
    IF NEW.status = 'open' THEN
        INSERT INTO job_locations VALUES (NEW.city_id, NEW.coordinates) ON CONFLICT DO NOTHING;
        INSERT INTO job_listings VALUES (NEW.id, NEW.page_id, NEW.owner_id, NEW.published_at, NEW.closes_at, NEW.comparable_pay,
            NEW.city_id, NEW.pay_group, NEW.job_type, NEW.vehicle_type, NEW.required_class, NEW.required_credentials, NEW.search_words);
    END IF;
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER jobs_update_listing AFTER INSERT OR UPDATE OF status, page_id, owner_id, published_at, closes_at, comparable_pay,
    city_id, pay_group, job_type, vehicle_type, required_class, required_credentials, search_words ON jobs
    FOR EACH ROW EXECUTE FUNCTION update_job_listing();

CREATE TABLE job_views (
    job_id uuid NOT NULL REFERENCES jobs ON DELETE CASCADE,
    driver_id uuid NOT NULL REFERENCES users,
    PRIMARY KEY (job_id, driver_id)
);
CREATE INDEX job_views_driver_id_idx ON job_views (driver_id);

CREATE TABLE saved_jobs (
    driver_id uuid NOT NULL REFERENCES users,
    job_id uuid NOT NULL REFERENCES jobs ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (job_id, driver_id)
);
CREATE INDEX saved_jobs_driver_id_idx ON saved_jobs (driver_id, created_at DESC, job_id DESC);

CREATE TABLE job_alerts (
    id uuid PRIMARY KEY,
    driver_id uuid NOT NULL REFERENCES users,
    filter jsonb NOT NULL,
    city_id integer NOT NULL GENERATED ALWAYS AS (coalesce((filter ->> 'cityId')::integer, 0)) STORED,
    created_at timestamptz NOT NULL
);
CREATE INDEX job_alerts_driver_id_idx ON job_alerts (driver_id);
CREATE INDEX job_alerts_city_id_idx ON job_alerts (city_id, id);

CREATE TABLE pending_alert_dispatches (
    job_id uuid PRIMARY KEY REFERENCES jobs ON DELETE CASCADE,
    last_alert_id uuid NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE job_invitations (
    job_id uuid NOT NULL REFERENCES jobs ON DELETE CASCADE,
    driver_id uuid NOT NULL REFERENCES users,
    employer_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (job_id, driver_id)
);
CREATE INDEX job_invitations_driver_id_idx ON job_invitations (driver_id);
CREATE INDEX job_invitations_employer_id_idx ON job_invitations (employer_id, created_at);

CREATE TABLE applications (
    id uuid PRIMARY KEY,
    job_id uuid NOT NULL REFERENCES jobs ON DELETE CASCADE,
    driver_id uuid NOT NULL REFERENCES users,
    note text NOT NULL DEFAULT '',
    status text NOT NULL CHECK (status IN ('submitted', 'viewed', 'shortlisted', 'rejected', 'hired', 'withdrawn')),
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    CONSTRAINT applications_job_driver_key UNIQUE (job_id, driver_id)
);
CREATE INDEX applications_job_id_idx ON applications (job_id, created_at DESC, id DESC);
CREATE INDEX applications_driver_id_idx ON applications (driver_id, created_at DESC, id DESC);

CREATE TABLE application_events (
    id uuid PRIMARY KEY,
    application_id uuid NOT NULL REFERENCES applications ON DELETE CASCADE,
    status text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX application_events_application_id_idx ON application_events (application_id, created_at, id);

CREATE TABLE application_counts (
    job_id uuid NOT NULL REFERENCES jobs ON DELETE CASCADE,
    status text NOT NULL,
    application_count integer NOT NULL,
    PRIMARY KEY (job_id, status)
);

-- +goose StatementBegin
CREATE FUNCTION update_application_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP <> 'INSERT' THEN
        UPDATE application_counts SET application_count = application_count - 1
        WHERE job_id = OLD.job_id AND status = OLD.status;
    END IF;
    IF TG_OP <> 'DELETE' THEN
        INSERT INTO application_counts VALUES (NEW.job_id, NEW.status, 1)
        ON CONFLICT (job_id, status) DO UPDATE SET application_count = application_counts.application_count + 1;
    END IF;
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER applications_update_counts AFTER INSERT OR DELETE OR UPDATE OF status ON applications
    FOR EACH ROW EXECUTE FUNCTION update_application_counts();
