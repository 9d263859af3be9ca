-- Ends the connections that the previous test left open, and deletes its rows.
SELECT pg_terminate_backend(pid) FROM pg_stat_activity
WHERE datname = current_database() AND pid <> pg_backend_pid() AND backend_type = 'client backend';

-- Disables triggers and foreign key checks for this session.
SET session_replication_role = replica;

DO $$
DECLARE
    table_name regclass;
BEGIN
    FOR table_name IN
        SELECT oid FROM pg_class
        WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace
            AND relname <> 'goose_db_version' AND pg_relation_size(oid) > 0
    LOOP
        EXECUTE format('DELETE FROM %s', table_name);
    END LOOP;
END $$;
