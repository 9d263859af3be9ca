package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/application"
	"highbeam/server/internal/job"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
)

func TestSetStatus_RecordsAndAnnouncesEachChangeOnce(t *testing.T) {
	f := setUpApplicationTest(t)
	submitted := f.driver.CreateApplication(t, f.job.ID)

	for _, status := range []string{"shortlisted", "hired", "hired"} {
		f.setStatus(t, submitted, status).RequireOK(t)
	}

	assert.Equal(t, []model.ApplicationStatus{"submitted", "shortlisted", "hired"}, listTimeline(t, f.driver, submitted))
	assert.Equal(t, 1, f.countNotifications(t, f.driver, "You got the job"))
}

func TestMarkViewed_ChangesOnlyASubmittedApplication(t *testing.T) {
	f := setUpApplicationTest(t)
	submitted := f.driver.CreateApplication(t, f.job.ID)

	f.employer.Post(t, getApplicationPath(submitted)+"/view", nil).RequireOK(t)
	f.setStatus(t, submitted, "shortlisted").RequireOK(t)
	f.employer.Post(t, getApplicationPath(submitted)+"/view", nil).RequireOK(t)

	assert.Equal(t, []model.ApplicationStatus{"submitted", "viewed", "shortlisted"}, listTimeline(t, f.driver, submitted))
}

func TestWithdraw_IsFinal(t *testing.T) {
	f := setUpApplicationTest(t)
	submitted := f.driver.CreateApplication(t, f.job.ID)

	f.driver.Post(t, getApplicationPath(submitted)+"/withdraw", nil).RequireOK(t)

	assert.Equal(t, "application_withdrawn", f.setStatus(t, submitted, "hired").ErrorCode())
	assert.Equal(t, "already_applied", f.driver.Post(t, f.applicationsPath, object{}).ErrorCode())
}

func TestWithdraw_IsOnlyForTheDriver(t *testing.T) {
	f := setUpApplicationTest(t)
	submitted := f.driver.CreateApplication(t, f.job.ID)

	assert.Equal(t, "validation_failed", f.setStatus(t, submitted, "withdrawn").ErrorCode())
	assert.Equal(t, http.StatusForbidden, f.employer.Post(t, getApplicationPath(submitted)+"/withdraw", nil).Status)
}

func TestApplication_IsNotFoundForOtherUsers(t *testing.T) {
	f := setUpApplicationTest(t)
	submitted := f.driver.CreateApplication(t, f.job.ID)
	otherDriver, otherEmployer := f.server.CreateDriver(t), f.server.CreateEmployer(t)

	responses := []*apitest.Response{
		otherDriver.Get(t, "/me"+getApplicationPath(submitted)),
		otherDriver.Post(t, getApplicationPath(submitted)+"/withdraw", nil),
		otherEmployer.Post(t, getApplicationPath(submitted)+"/view", nil),
		otherEmployer.Put(t, getApplicationPath(submitted)+"/status", object{"status": "hired"}),
	}

	assert.Equal(t, map[string]int{"not_found": 4}, apitest.CountErrorCodes(responses))
}

func TestListApplicants_FiltersByStatus(t *testing.T) {
	f := setUpApplicationTest(t)
	shortlisted := f.driver.CreateApplication(t, f.job.ID)
	f.server.CreateDriver(t).CreateApplication(t, f.job.ID)
	f.setStatus(t, shortlisted, "shortlisted").RequireOK(t)

	page := apitest.Decode[pagination.Page[application.Applicant]](t, f.employer.Get(t, f.applicationsPath+"?status=shortlisted"))

	require.Len(t, page.Items, 1)
	assert.Equal(t, shortlisted.ID, page.Items[0].ID)
}

func TestCloseJob_TellsOnlyUndecidedApplicants(t *testing.T) {
	f := setUpApplicationTest(t)
	f.setStatus(t, f.driver.CreateApplication(t, f.job.ID), "hired").RequireOK(t)
	waitingDriver := f.server.CreateDriver(t)
	waiting := waitingDriver.CreateApplication(t, f.job.ID)

	for range 2 {
		f.employer.Post(t, "/jobs/"+f.job.ID.String()+"/close", object{"shouldRejectRest": true}).RequireOK(t)
	}

	assert.Equal(t, job.ApplicationCounts{Hired: 1, Rejected: 1}, f.getCounts(t))
	assert.Equal(t, []model.ApplicationStatus{"submitted", "rejected"}, listTimeline(t, waitingDriver, waiting))
	assert.Equal(t, 1, f.countNotifications(t, waitingDriver, "Not selected this time"))
}

func TestCloseJob_CanLeaveApplicantsUndecided(t *testing.T) {
	f := setUpApplicationTest(t)
	f.driver.CreateApplication(t, f.job.ID)

	f.employer.Post(t, "/jobs/"+f.job.ID.String()+"/close", object{"shouldRejectRest": false}).RequireOK(t)

	assert.Equal(t, job.ApplicationCounts{Submitted: 1}, f.getCounts(t))
	assert.Equal(t, "job_closed", f.server.CreateDriver(t).Post(t, f.applicationsPath, object{}).ErrorCode())
}
