package integration

import (
	"log/slog"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"highbeam/server/internal/clock"
	"highbeam/server/internal/database"
	"highbeam/server/internal/testdb"
)

func TestOpen_LogsFailedStatementWithoutValues(t *testing.T) {
	t.Parallel()
	const statement = "SELECT missing_column WHERE ? <> ''"
	var result string
	for name, runStatement := range map[string]func(*gorm.DB) *gorm.DB{
		"Exec": func(db *gorm.DB) *gorm.DB { return db.Exec(statement, "private text") },
		"Find": func(db *gorm.DB) *gorm.DB { return db.Raw(statement, "private text").Find(&result) },
		"Scan": func(db *gorm.DB) *gorm.DB { return db.Raw(statement, "private text").Scan(&result) },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			var output strings.Builder
			db, err := database.Open(database.Config{URL: testdb.Create(t)}, clock.System{}, slog.New(slog.NewTextHandler(&output, nil)))
			require.NoError(t, err)
			t.Cleanup(func() { assert.NoError(t, database.Close(db)) })

			require.Error(t, runStatement(db).Error)

			assert.Contains(t, output.String(), "SELECT missing_column WHERE $1")
			assert.NotContains(t, output.String(), "private text")
		})
	}
}
