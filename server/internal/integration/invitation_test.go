package integration

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/invitation"
	"highbeam/server/internal/job"
)

// setUpInvitationTest returns a driver whom the employer can see, because the driver applied to one of the employer's jobs.
func setUpInvitationTest(t *testing.T) (server *apitest.Server, employer, driver *apitest.Client) {
	t.Parallel()
	server = apitest.NewServer(t)
	employer, driver = server.CreateEmployer(t), server.CreateDriver(t)
	driver.CreateApplication(t, employer.CreateJob(t).ID)
	return server, employer, driver
}

func inviteDriver(t *testing.T, employer *apitest.Client, posting job.JobDetail, driver *apitest.Client) *apitest.Response {
	return employer.Put(t, "/jobs/"+posting.ID.String()+"/invitations/"+driver.ID.String(), nil)
}

func TestInviteDriver_NotifiesOnce(t *testing.T) {
	server, employer, driver := setUpInvitationTest(t)
	posting := employer.CreateJob(t)

	inviteDriver(t, employer, posting, driver).RequireOK(t)
	inviteDriver(t, employer, posting, driver).RequireOK(t)

	assert.Equal(t, 1, server.CountRows(t, "notifications", "user_id = ? AND link_path = ?", driver.ID, job.BuildPath(posting.ID)))
	assert.True(t, apitest.Decode[job.JobDetail](t, driver.Get(t, "/jobs/"+posting.ID.String())).IsInvited)
}

func TestGetState_ListsInvitedAndAppliedJobs(t *testing.T) {
	_, employer, driver := setUpInvitationTest(t)
	posting := employer.CreateJob(t)
	inviteDriver(t, employer, posting, driver).RequireOK(t)

	state := apitest.Decode[invitation.InvitationState](t, employer.Get(t, "/me/invitations/"+driver.ID.String()))

	assert.Equal(t, []uuid.UUID{posting.ID}, state.InvitedJobIDs)
	assert.Len(t, state.AppliedJobIDs, 1)
	assert.Equal(t, invitation.DailyLimit-1, state.RemainingCount)
}

func TestInviteDriver_IsCappedFor24Hours(t *testing.T) {
	server, employer, driver := setUpInvitationTest(t)

	responses := apitest.RunConcurrently(invitation.DailyLimit+2, func(int) *apitest.Response {
		return inviteDriver(t, employer, employer.CreateJob(t), driver)
	})
	assert.Equal(t, map[string]int{"": invitation.DailyLimit, "invitation_limit": 2}, apitest.CountErrorCodes(responses))

	server.Clock.Advance(24 * time.Hour)
	inviteDriver(t, employer, employer.CreateJob(t), driver).RequireOK(t)
}

func TestInviteDriver_RefusesDriverWhoIsNotVisible(t *testing.T) {
	server, employer, _ := setUpInvitationTest(t)

	assert.Equal(t, "not_found", inviteDriver(t, employer, employer.CreateJob(t), server.CreateDriver(t)).ErrorCode())
}

func TestInviteDriver_RefusesDraft(t *testing.T) {
	_, employer, driver := setUpInvitationTest(t)
	draft := employer.CreateJob(t, apitest.Object{"status": "draft"})

	assert.Equal(t, "job_closed", inviteDriver(t, employer, draft, driver).ErrorCode())
}

func TestDeleteUserData_DeletesInvitations(t *testing.T) {
	server, employer, driver := setUpInvitationTest(t)
	inviteDriver(t, employer, employer.CreateJob(t), driver).RequireOK(t)

	require.NoError(t, invitation.DeleteUserData(server.DB, driver.ID))

	assert.Zero(t, server.CountRows(t, "job_invitations", "true"))
}
