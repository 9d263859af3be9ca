-- +goose Up
-- A tsvector is sorted, so testing a row for a word is a binary search.
DROP INDEX job_listings_search_words_idx;
ALTER TABLE job_listings ALTER search_words TYPE tsvector USING array_to_tsvector(search_words);
ALTER TABLE job_listings RENAME search_words TO search_vector;
CREATE INDEX job_listings_search_vector_idx ON job_listings USING gin (search_vector) WITH (fastupdate = off);
CREATE INDEX job_listings_no_credentials_idx ON job_listings (required_class)
    INCLUDE (id, closes_at, owner_id, city_id, published_at, pay_group, comparable_pay, job_type, vehicle_type) WHERE required_credentials = '{}';
CREATE INDEX job_listings_credentials_idx ON job_listings (required_class, job_type, vehicle_type) WHERE required_credentials <> '{}';

-- During an upgrade, nodes of the previous release still select jobs.search_words, which resolves to this function.
CREATE FUNCTION search_words(listing job_listings) RETURNS text[] LANGUAGE sql IMMUTABLE
RETURN tsvector_to_array(listing.search_vector);

-- +goose StatementBegin
CREATE OR REPLACE FUNCTION update_job_listing() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM job_listings WHERE id = NEW.id;
    IF NEW.status = 'open' THEN
        INSERT INTO job_locations VALUES (NEW.city_id, NEW.coordinates) ON CONFLICT DO NOTHING;
        INSERT INTO job_listings VALUES (NEW.id, NEW.page_id, NEW.owner_id, NEW.published_at, NEW.closes_at, NEW.comparable_pay,
            NEW.city_id, NEW.pay_group, NEW.job_type, NEW.vehicle_type, NEW.required_class, NEW.required_credentials,
            array_to_tsvector(NEW.search_words));
    END IF;
    RETURN NULL;
END $$;
-- +goose StatementEnd

-- The columns that the Drivers list filters and sorts by. An active card has one row for each of its classes and
-- credentials, and one with an empty qualification, so that one index range answers a filter in sort order.
-- A view of the card does not rewrite these rows, so index-only scans stay possible.
CREATE TABLE hire_me_card_listings (
    id uuid NOT NULL,
    driver_id uuid NOT NULL,
    posted_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    city_id integer NOT NULL,
    years_experience integer NOT NULL,
    available_from date NOT NULL,
    verified_until date,
    job_type text COLLATE "C" NOT NULL,
    qualification text COLLATE "C" NOT NULL
) WITH (parallel_workers = 0);

-- +goose StatementBegin
CREATE FUNCTION build_card_listings(card hire_me_cards) RETURNS SETOF hire_me_card_listings LANGUAGE sql IMMUTABLE
BEGIN ATOMIC
    SELECT card.id, card.driver_id, card.posted_at, card.expires_at, card.city_id, card.years_experience,
        card.available_from, card.verified_until, card.job_type, qualification
    FROM (SELECT '' UNION SELECT 'class:' || unnest(card.expanded_classes) UNION SELECT 'credential:' || unnest(card.credentials))
        AS qualifications (qualification)
    WHERE card.status = 'active';
END;

CREATE FUNCTION update_card_listings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM hire_me_card_listings WHERE id = NEW.id;
    INSERT INTO hire_me_card_listings SELECT * FROM build_card_listings(NEW);
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER hire_me_cards_update_listings AFTER INSERT OR UPDATE OF status, driver_id, posted_at, expires_at, city_id,
    years_experience, available_from, verified_until, job_type, expanded_classes, credentials ON hire_me_cards
    FOR EACH ROW EXECUTE FUNCTION update_card_listings();

INSERT INTO hire_me_card_listings SELECT listings.* FROM hire_me_cards, build_card_listings(hire_me_cards) listings;

ALTER TABLE hire_me_card_listings ADD PRIMARY KEY (id, qualification), ADD FOREIGN KEY (id) REFERENCES hire_me_cards ON DELETE CASCADE;
-- A B-tree tests its key columns several times faster than the executor tests included ones.
CREATE INDEX hire_me_card_listings_newest_idx ON hire_me_card_listings
    (qualification, posted_at DESC, id DESC, years_experience, available_from, verified_until, job_type)
    INCLUDE (city_id, expires_at, driver_id);
CREATE INDEX hire_me_card_listings_city_id_idx ON hire_me_card_listings
    (qualification, city_id, years_experience, available_from, verified_until, job_type)
    INCLUDE (posted_at, expires_at, id, driver_id);
CREATE INDEX hire_me_card_listings_years_experience_idx ON hire_me_card_listings (qualification, years_experience);
DROP INDEX hire_me_cards_posted_at_idx, hire_me_cards_city_id_idx, hire_me_cards_years_experience_idx, hire_me_cards_licence_idx;

-- word_starts lets the index reject most drivers who lack a search's other words. It holds the first three
-- characters of each word of the name, each after a space, because whole words could exceed the size of an index entry.
TRUNCATE driver_name_words;
DROP INDEX driver_name_words_word_idx, driver_name_words_city_id_idx;
ALTER TABLE driver_name_words ADD word_starts text COLLATE "C" NOT NULL;

-- +goose StatementBegin
CREATE FUNCTION build_driver_name_words(driver users) RETURNS SETOF driver_name_words LANGUAGE sql STABLE
BEGIN ATOMIC
    SELECT DISTINCT driver.id, left(word, 100), driver.city_id, string_agg(' ' || left(word, 3), '') OVER ()
    FROM split_name_words(driver.display_name) word
    WHERE driver.role = 'driver' AND driver.city_id IS NOT NULL AND driver.deleted_at IS NULL;
END;

CREATE OR REPLACE FUNCTION index_driver_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM driver_name_words WHERE user_id = NEW.id;
    INSERT INTO driver_name_words SELECT * FROM build_driver_name_words(NEW);
    RETURN NULL;
END $$;
-- +goose StatementEnd

INSERT INTO driver_name_words SELECT words.* FROM users, build_driver_name_words(users) words;
CREATE INDEX driver_name_words_word_idx ON driver_name_words (word, user_id) INCLUDE (word_starts);
CREATE INDEX driver_name_words_city_id_idx ON driver_name_words (city_id, word, user_id) INCLUDE (word_starts);

DROP INDEX groups_member_count_idx;
CREATE INDEX groups_member_count_idx ON groups (member_count DESC, id DESC) INCLUDE (city_id);

ANALYZE job_listings, hire_me_card_listings, driver_name_words;
