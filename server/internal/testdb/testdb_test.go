package testdb

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestCreate_GivesConcurrentUsersDifferentDatabases(t *testing.T) {
	assert.NotEqual(t, Create(t), Create(t))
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
