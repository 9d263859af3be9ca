package integration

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

func applyInactiveAccountsMigration(t *testing.T, server *apitest.Server) {
	t.Helper()
	migration, err := migrations.Files.ReadFile("00015_inactive_accounts.sql")
	require.NoError(t, err)
	require.NoError(t, server.DB.Exec(string(migration)).Error)
}

func TestInactiveAccountsMigration_FlagsStoredApplicationsOfSuspendedDrivers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	jobID := server.CreateEmployer(t).CreateJob(t).ID
	active, suspended := server.CreateDriver(t), server.CreateDriver(t)
	active.CreateApplication(t, jobID)
	suspended.CreateApplication(t, jobID)
	require.NoError(t, server.DB.Exec(undoInactiveAccountsSQL).Error)
	require.NoError(t, server.DB.Exec("UPDATE users SET suspended_at = now() WHERE id = ?", suspended.ID).Error)

	applyInactiveAccountsMigration(t, server)

	assert.Equal(t, 2, server.CountRows(t, "applications", "is_driver_inactive = (driver_id = ?)", suspended.ID))
}

func TestInactiveAccountsMigration_TiesStoredCallReportsToTheDriversThatTheyName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	participant := server.CreateDriver(t, apitest.UserOptions{Name: "Amara Okafor"})
	alertAuthor := server.CreateDriver(t, apitest.UserOptions{Name: "Tom Reed"})
	reporter := server.CreateDriver(t, apitest.UserOptions{Name: "Amara"})
	require.NoError(t, server.DB.Exec(undoInactiveAccountsSQL).Error)
	require.NoError(t, server.DB.Exec(`
		INSERT INTO reports (id, reporter_id, target_type, reason, details, title, body, context, status, created_at)
		VALUES (gen_random_uuid(), ?, 'call_room', 'spam', '', 'Leeds traffic', ?, '', 'open', now())`,
		reporter.ID, "In the call: Jo Lee, Amara Okafor\n\nTom Reed (jam): M62").Error)

	applyInactiveAccountsMigration(t, server)

	assert.Equal(t, 1, server.CountRows(t, "reports",
		"cardinality(named_user_ids) = 2 AND named_user_ids @> ARRAY[?::uuid, ?::uuid]", participant.ID, alertAuthor.ID))
}
