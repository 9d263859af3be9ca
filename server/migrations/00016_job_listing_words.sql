-- +goose Up
-- A licence code can take 2,000 bytes, so an index entry that needs several of them holds their 64-bit hashes.
CREATE FUNCTION hash_codes(codes text[]) RETURNS bigint[] LANGUAGE sql IMMUTABLE
RETURN ARRAY(SELECT hashtextextended(code, 0) FROM unnest(codes) code);

-- Returns the distance from the equator to the point of city.FormatCoordinates. It is negative in the south.
CREATE FUNCTION compute_northing_km(coordinates cube) RETURNS smallint LANGUAGE sql IMMUTABLE
RETURN round(6371 * asin(cube_ll_coord(coordinates, 3)));

-- One row for each search word of each open job, with the columns that a search filters and sorts by. The jobs that have
-- a word are one index range, and those near a city are one part of it. The trigger jobs_update_listing_words maintains it.
-- An index-only scan skips only vacuumed pages, so autovacuum runs after 1% of the rows have changed instead of 20%.
CREATE TABLE job_listing_words (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    published_at timestamptz NOT NULL,
    closes_at timestamptz NOT NULL,
    comparable_pay bigint NOT NULL,
    city_id integer NOT NULL,
    northing_km smallint NOT NULL,
    word text COLLATE "C" NOT NULL,
    pay_group text NOT NULL,
    job_type text NOT NULL,
    vehicle_type text NOT NULL,
    required_class text NOT NULL,
    credential_hashes bigint[] NOT NULL
) WITH (parallel_workers = 0, autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);

-- +goose StatementBegin
CREATE FUNCTION build_job_listing_words(job jobs) RETURNS SETOF job_listing_words LANGUAGE sql IMMUTABLE
BEGIN ATOMIC
    SELECT job.id, job.owner_id, job.published_at, job.closes_at, job.comparable_pay, job.city_id, shared.northing_km,
        word, job.pay_group, job.job_type, job.vehicle_type, job.required_class, shared.credential_hashes
    FROM (SELECT compute_northing_km(job.coordinates) AS northing_km, hash_codes(job.required_credentials) AS credential_hashes
        OFFSET 0) shared, unnest(tsvector_to_array(array_to_tsvector(job.search_words))) word
    WHERE job.status = 'open';
END;

-- It writes only the rows that differ, so a new business name costs a few rows for each job.
CREATE FUNCTION update_job_listing_words() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP <> 'INSERT' THEN
        DELETE FROM job_listing_words WHERE id = OLD.id AND northing_km = compute_northing_km(OLD.coordinates) AND word = ANY (ARRAY(
            SELECT word FROM (SELECT * FROM build_job_listing_words(OLD) EXCEPT SELECT * FROM build_job_listing_words(NEW)) removed));
    END IF;
    INSERT INTO job_listing_words SELECT * FROM build_job_listing_words(NEW) EXCEPT SELECT * FROM build_job_listing_words(OLD);
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER jobs_update_listing_words AFTER INSERT OR DELETE OR UPDATE OF status, owner_id, published_at, closes_at, comparable_pay,
    city_id, coordinates, search_words, pay_group, job_type, vehicle_type, required_class, required_credentials ON jobs
    FOR EACH ROW EXECUTE FUNCTION update_job_listing_words();

INSERT INTO job_listing_words SELECT words.* FROM jobs, build_job_listing_words(jobs) words;

ALTER TABLE job_listing_words ADD PRIMARY KEY (word, northing_km, id) INCLUDE
    (owner_id, published_at, closes_at, comparable_pay, city_id, pay_group, job_type, vehicle_type, required_class, credential_hashes);

DROP INDEX job_listings_no_credentials_idx, job_listings_credentials_idx;
CREATE INDEX job_listings_no_credentials_idx ON job_listings (required_class, job_type, vehicle_type)
    INCLUDE (id, closes_at, owner_id, city_id, published_at, pay_group, comparable_pay) WHERE required_credentials = '{}';
-- The index rejects the jobs whose first credential the driver lacks.
CREATE INDEX job_listings_credentials_idx ON job_listings (required_class, ((hash_codes(required_credentials))[1]), job_type, vehicle_type)
    WHERE required_credentials <> '{}';

ANALYZE job_listings, job_listing_words;
