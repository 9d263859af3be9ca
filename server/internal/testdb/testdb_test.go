package testdb

import (
	"testing"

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
