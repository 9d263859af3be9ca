-- Sets the database's comment to 'reusable'. Any later schema change clears the comment.
CREATE SCHEMA testdb;

CREATE FUNCTION testdb.clear_reusable_comment() RETURNS event_trigger LANGUAGE plpgsql AS $$
BEGIN
    EXECUTE format('COMMENT ON DATABASE %I IS NULL', current_database());
END $$;

CREATE EVENT TRIGGER clear_reusable_comment ON ddl_command_end EXECUTE FUNCTION testdb.clear_reusable_comment();

DO $$
BEGIN
    EXECUTE format('COMMENT ON DATABASE %I IS %L', current_database(), 'reusable');
END $$;
