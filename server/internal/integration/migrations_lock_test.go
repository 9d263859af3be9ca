package integration

import (
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/migrations"
)

func TestFilterIndexMigrations_WaitForARequestWithoutDeadlock(t *testing.T) {
	for name, request := range map[string]struct{ firstStatement, secondStatement string }{
		"account purge": {"UPDATE users SET verified_until = NULL", "DELETE FROM hire_me_cards"},
		"page update":   {"SELECT FROM business_pages FOR UPDATE", "UPDATE business_pages SET name = 'Pennine Haulage'"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			db := migratePreviousRows(t)
			provider, err := goose.NewProvider(goose.DialectPostgres, db, migrations.Files)
			require.NoError(t, err)
			_, err = provider.UpTo(t.Context(), listingWordsVersion)
			require.NoError(t, err)
			tx, err := db.BeginTx(t.Context(), nil)
			require.NoError(t, err)
			_, err = tx.ExecContext(t.Context(), request.firstStatement)
			require.NoError(t, err)
			migrationResult := make(chan error, 1)

			go func() {
				_, err := provider.Up(t.Context())
				migrationResult <- err
			}()
			apitest.WaitForBlockedStatements(t, db, 1)
			_, err = tx.ExecContext(t.Context(), request.secondStatement)

			assert.NoError(t, err)
			assert.NoError(t, tx.Commit())
			assert.NoError(t, <-migrationResult)
		})
	}
}
