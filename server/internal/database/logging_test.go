package database_test

import (
	"bytes"
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"highbeam/server/internal/clock"
	"highbeam/server/internal/database"
	"highbeam/server/internal/testdb"
)

func TestOpen_LogsAFailedStatementWithoutItsValues(t *testing.T) {
	t.Parallel()
	const statement, value = "SELECT id FROM missing_table WHERE body = ?", "private text"
	var log bytes.Buffer
	db, err := database.Open(database.Config{URL: testdb.Create(t), PoolSize: 1}, clock.System{}, slog.New(slog.NewJSONHandler(&log, nil)))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })

	for method, runStatement := range map[string]func() *gorm.DB{
		"Exec": func() *gorm.DB { return db.Exec(statement, value) },
		"Find": func() *gorm.DB { return db.Raw(statement, value).Find(new([]int)) },
		"Scan": func() *gorm.DB { return db.Raw(statement, value).Scan(new([]int)) },
	} {
		log.Reset()

		require.Error(t, runStatement().Error)

		assert.Contains(t, log.String(), "FROM missing_table", method)
		assert.NotContains(t, log.String(), value, method)
	}
}
