package testdb

import (
	"database/sql"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestCreate_GivesConcurrentUsersDifferentDatabases(t *testing.T) {
	assert.NotEqual(t, Create(t), Create(t))
}

func TestBuildURL_ReplacesTheDatabaseOfDatabaseURL(t *testing.T) {
	for _, databaseURL := range []string{"postgres:///highbeam_dev", "postgres:///?dbname=highbeam_dev", "postgres:///?database=highbeam_dev"} {
		t.Setenv("DATABASE_URL", databaseURL)

		config, err := pgx.ParseConfig(buildURL(t, "highbeam_test"))

		require.NoError(t, err)
		assert.Equal(t, "highbeam_test", config.Database, databaseURL)
	}
}

func TestDeleteRows_EmptiesTables(t *testing.T) {
	databaseURL := Create(t)
	executeScript(t, databaseURL, "INSERT INTO job_search_terms VALUES ('tank', 'tanker')")

	executeScript(t, databaseURL, deleteRowsSQL)

	connection := connect(t, databaseURL)
	defer func() { assert.NoError(t, connection.Close(t.Context())) }()
	var rowCount int
	require.NoError(t, connection.QueryRow(t.Context(), "SELECT count(*) FROM job_search_terms").Scan(&rowCount))
	assert.Zero(t, rowCount)
}

func TestIsReusable_IsFalseAfterSchemaChange(t *testing.T) {
	connection := connect(t, Create(t))
	defer func() { assert.NoError(t, connection.Close(t.Context())) }()
	name := connection.Config().Database
	require.True(t, isReusable(t, connection, name))

	_, err := connection.Exec(t.Context(), "DROP SCHEMA public CASCADE")
	require.NoError(t, err)

	assert.False(t, isReusable(t, connection, name))
}

func TestCreateWithConnector_ReusesTheBackendWithoutItsSessionState(t *testing.T) {
	var backendIDs []int
	for _, name := range []string{"first test", "next test"} {
		t.Run(name, func(t *testing.T) {
			_, connector := CreateWithConnector(t)
			pool := sql.OpenDB(connector)
			defer func() { assert.NoError(t, pool.Close()) }()
			var backendID int
			var replicationRole, lockTimeout string

			row := pool.QueryRowContext(t.Context(),
				"SELECT pg_backend_pid(), current_setting('session_replication_role'), current_setting('lock_timeout')")

			require.NoError(t, row.Scan(&backendID, &replicationRole, &lockTimeout))
			assert.Equal(t, "origin", replicationRole)
			assert.NotEqual(t, "7s", lockTimeout)
			backendIDs = append(backendIDs, backendID)
			_, err := pool.ExecContext(t.Context(), "SET lock_timeout = '7s'")
			require.NoError(t, err)
		})
	}

	require.Len(t, backendIDs, 2)
	assert.Equal(t, backendIDs[0], backendIDs[1])
}

func TestListDatabases_SelectsByPoolIndexAndAge(t *testing.T) {
	t.Run("create", func(t *testing.T) { Create(t) })
	locked := idle.databases[0]

	assert.Contains(t, listDatabases(t, locked.server, locked.poolIndex, 0), locked.name)
	assert.NotContains(t, listDatabases(t, locked.server, locked.poolIndex+1, 0), locked.name)
	assert.NotContains(t, listDatabases(t, locked.server, locked.poolIndex, 1_000_000*time.Hour), locked.name)
}
