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
    search_terms text[] NOT NULL,
    published_at timestamptz,
    removed_at timestamptz,
    created_at timestamptz NOT NULL,
    CONSTRAINT jobs_pay_range CHECK (pay_max >= pay_min),
    CONSTRAINT jobs_published CHECK ((status = 'draft') = (published_at IS NULL))
);
CREATE INDEX jobs_page_id_idx ON jobs (page_id, status, published_at DESC, id DESC);
CREATE INDEX jobs_owner_id_idx ON jobs (owner_id, created_at DESC, id DESC);
CREATE INDEX jobs_newest_idx ON jobs (published_at DESC, id DESC) WHERE status = 'open';
CREATE INDEX jobs_city_id_idx ON jobs (city_id, published_at DESC, id DESC) WHERE status = 'open';
CREATE INDEX jobs_job_type_idx ON jobs (job_type, published_at DESC, id DESC) WHERE status = 'open';
CREATE INDEX jobs_vehicle_type_idx ON jobs (vehicle_type, published_at DESC, id DESC) WHERE status = 'open';
CREATE INDEX jobs_pay_idx ON jobs (pay_group DESC, comparable_pay DESC, id DESC) WHERE status = 'open';
CREATE INDEX jobs_coordinates_idx ON jobs USING gist (coordinates) WHERE status = 'open';
CREATE INDEX jobs_search_terms_idx ON jobs USING gin (search_terms) WHERE status = 'open';
CREATE INDEX jobs_closes_at_idx ON jobs (closes_at) WHERE status = 'open';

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
