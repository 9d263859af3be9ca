-- +goose NO TRANSACTION
-- +goose Up
-- With fastupdate, every search reads all the entries that were written since the last vacuum, up to 4 MB.
-- Each statement commits by itself, so that it holds the lock of one index at a time.
ALTER INDEX business_pages_search_idx SET (fastupdate = off);
ALTER INDEX business_pages_name_idx SET (fastupdate = off);
ALTER INDEX groups_search_terms_idx SET (fastupdate = off);
ALTER INDEX users_search_idx SET (fastupdate = off);

SELECT gin_clean_pending_list('business_pages_search_idx');
SELECT gin_clean_pending_list('business_pages_name_idx');
SELECT gin_clean_pending_list('groups_search_terms_idx');
SELECT gin_clean_pending_list('users_search_idx');
