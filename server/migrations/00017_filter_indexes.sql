-- +goose Up
-- An active card also has a listing for each pair of a class and a credential, so that one index range answers both filters.
CREATE FUNCTION build_pair_qualification(class text, credential text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN 'pair:' || to_hex(hashtextextended(credential, hashtextextended(class, 0)));

-- +goose StatementBegin
CREATE OR REPLACE FUNCTION build_card_listings(card hire_me_cards) RETURNS SETOF hire_me_card_listings LANGUAGE sql IMMUTABLE
BEGIN ATOMIC
    SELECT card.id, card.driver_id, card.posted_at, card.expires_at, card.city_id, card.years_experience,
        card.available_from, card.verified_until, card.job_type, qualification
    FROM (SELECT '' UNION SELECT 'class:' || unnest(card.expanded_classes) UNION SELECT 'credential:' || unnest(card.credentials)
        UNION SELECT build_pair_qualification(class, credential) FROM unnest(card.expanded_classes) class, unnest(card.credentials) credential)
        AS qualifications (qualification)
    WHERE card.status = 'active';
END;
-- +goose StatementEnd

LOCK hire_me_cards IN SHARE MODE;
INSERT INTO hire_me_card_listings
SELECT listings.* FROM hire_me_cards, build_card_listings(hire_me_cards) listings
WHERE credentials <> '{}' AND qualification LIKE 'pair:%';

-- With the country in this index, a keyword search does not also read the country's range of business_pages_country_idx.
CREATE EXTENSION IF NOT EXISTS btree_gin;
CREATE INDEX business_pages_search_idx ON business_pages USING gin (search_terms, country);
DROP INDEX business_pages_search_terms_idx;

-- The filters of the admin console's user list.
CREATE INDEX users_employers_idx ON users (created_at, id) WHERE role = 'employer';
CREATE INDEX users_suspended_idx ON users (created_at, id) WHERE suspended_at IS NOT NULL;
-- With the default of 100, a rare name in the sample seems to match 1% of the users, and PostgreSQL scans them by date.
ALTER INDEX users_search_idx ALTER COLUMN 1 SET STATISTICS 1000;

ANALYZE hire_me_card_listings, users;
