package integration

import (
	"testing"

	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
)

func TestDeleteAccount_WaitsForAStatusChangeWithoutDeadlock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver, employer := server.CreateDriver(t), server.CreateEmployer(t)
	submitted := driver.CreateApplication(t, employer.CreateJob(t).ID)
	blocker := server.DB.Begin()
	defer blocker.Rollback()
	require.NoError(t, blocker.Exec("SELECT FROM application_counts FOR UPDATE").Error)
	responses := make(chan *apitest.Response, 2)

	go func() {
		responses <- employer.Put(t, "/applications/"+submitted.ID.String()+"/status", apitest.Object{"status": "hired"})
	}()
	server.WaitForBlockedStatements(t, 1)
	go func() { responses <- driver.Delete(t, "/me") }()
	server.WaitForBlockedStatements(t, 2)
	require.NoError(t, blocker.Commit().Error)

	(<-responses).RequireOK(t)
	(<-responses).RequireOK(t)
}
