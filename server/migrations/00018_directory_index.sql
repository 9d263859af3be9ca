-- +goose Up
CREATE EXTENSION IF NOT EXISTS btree_gin;

-- The drop takes the stronger lock first. Upgrading a lock would deadlock with a request that reads a page and then writes it.
DROP INDEX business_pages_search_terms_idx;
-- With the country in this index, a keyword search does not also read the country's range of business_pages_country_idx.
CREATE INDEX business_pages_search_idx ON business_pages USING gin (search_terms, country);
