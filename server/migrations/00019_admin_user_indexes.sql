-- +goose Up
-- The filters of the admin console's user list.
CREATE INDEX users_employers_idx ON users (created_at, id) WHERE role = 'employer';
CREATE INDEX users_suspended_idx ON users (created_at, id) WHERE suspended_at IS NOT NULL;
-- With the default of 100, a rare name in the sample seems to match 1% of the users, and PostgreSQL scans them by date.
ALTER INDEX users_search_idx ALTER COLUMN 1 SET STATISTICS 1000;

ANALYZE users;
