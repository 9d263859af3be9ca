package migrations_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/migrations"
)

// undoInactiveAccountsSQL returns the schema to its state before the migration.
const undoInactiveAccountsSQL = `
	DROP FUNCTION set_application_driver_inactive, update_application_driver_inactive CASCADE;
	ALTER TABLE applications DROP COLUMN is_driver_inactive;
	ALTER TABLE reports DROP COLUMN named_user_ids`

func TestInactiveAccountsMigration_FlagsStoredApplicationsOfSuspendedDrivers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	jobID := server.CreateEmployer(t).CreateJob(t).ID
	active, suspended := server.CreateDriver(t), server.CreateDriver(t)
	active.CreateApplication(t, jobID)
	suspended.CreateApplication(t, jobID)
	require.NoError(t, server.DB.Exec(undoInactiveAccountsSQL).Error)
	require.NoError(t, server.DB.Exec("UPDATE users SET suspended_at = now() WHERE id = ?", suspended.ID).Error)
	migration, err := migrations.Files.ReadFile("00015_inactive_accounts.sql")
	require.NoError(t, err)

	require.NoError(t, server.DB.Exec(string(migration)).Error)

	assert.Equal(t, 2, server.CountRows(t, "applications", "is_driver_inactive = (driver_id = ?)", suspended.ID))
}
