-- +goose Up
-- application_counts includes suspended and deleted drivers. The flag finds their applications to a job
-- without a scan of its other applications.
ALTER TABLE applications ADD COLUMN is_driver_inactive boolean NOT NULL DEFAULT false;

-- +goose StatementBegin
CREATE FUNCTION set_application_driver_inactive() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    -- The lock orders this insert against a suspension or deletion, whose update would not see the new row.
    SELECT suspended_at IS NOT NULL OR deleted_at IS NOT NULL INTO NEW.is_driver_inactive
    FROM users WHERE id = NEW.driver_id FOR SHARE;
    RETURN NEW;
END $$;

CREATE FUNCTION update_application_driver_inactive() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE applications SET is_driver_inactive = NEW.suspended_at IS NOT NULL OR NEW.deleted_at IS NOT NULL
    WHERE driver_id = NEW.id;
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER applications_set_driver_inactive BEFORE INSERT ON applications
    FOR EACH ROW EXECUTE FUNCTION set_application_driver_inactive();
CREATE TRIGGER users_update_applications AFTER UPDATE OF suspended_at, deleted_at ON users
    FOR EACH ROW EXECUTE FUNCTION update_application_driver_inactive();

UPDATE applications SET is_driver_inactive = true
WHERE driver_id IN (SELECT id FROM users WHERE suspended_at IS NOT NULL OR deleted_at IS NOT NULL);

CREATE INDEX applications_inactive_driver_idx ON applications (job_id, status) WHERE is_driver_inactive;

-- The users whose names and alerts the body of a call room's report holds. The purge of any of them clears it.
ALTER TABLE reports ADD COLUMN named_user_ids uuid[];
-- A stored report has only the names, so it is tied to every driver whose name is in its body.
UPDATE reports SET named_user_ids = ARRAY(
    SELECT id FROM users WHERE role = 'driver' AND display_name <> ''
        AND (strpos(E'\n' || body, E'\n' || display_name || ' (') > 0
            OR strpos(', ' || substring(body FROM '^In the call: ([^\n]*)') || ', ', ', ' || display_name || ', ') > 0))
WHERE target_type = 'call_room';
CREATE INDEX reports_named_user_ids_idx ON reports USING gin (named_user_ids) WHERE named_user_ids IS NOT NULL;
