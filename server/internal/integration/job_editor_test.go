package integration

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/job"
	"highbeam/server/internal/model"
)

func TestCreateJob_RefusesInvalidFields(t *testing.T) {
	server, employer, _ := setUpJobTest(t)

	for _, testCase := range []struct {
		override    object
		field, code string
	}{
		{object{"payMin": 500, "payMax": 400}, "payMax", "pay_range"},
		{object{"payMin": -1}, "payMin", "invalid"},
		{object{"title": strings.Repeat("é", 81)}, "title", "too_long"},
		{object{"title": "  "}, "title", "required"},
		{object{"description": "a\x00b"}, "description", "invalid"},
		{object{"description": ""}, "description", "required"},
		{object{"currency": "XXX"}, "currency", "invalid"},
		{object{"cityId": 1}, "cityId", "invalid"},
		{object{"closingDate": server.Clock.GetDate(-2)}, "closingDate", "date_in_past"},
		{object{"closingDate": server.Clock.GetDate(400)}, "closingDate", "date_too_late"},
		{object{"closingDate": "2027-02-30"}, "closingDate", "invalid"},
		{object{"requiredClass": "GB:Z9"}, "requiredClass", "invalid"},
		{object{"pageId": server.CreateEmployer(t).Page.ID}, "pageId", "invalid"},
	} {
		response := employer.Post(t, "/jobs", employer.BuildJobRequest(testCase.override))

		assert.Equal(t, map[string]string{testCase.field: testCase.code}, response.FieldErrors(), "%v", testCase.override)
	}
	assert.Zero(t, server.CountRows(t, "jobs", "true"))
}

func TestCreateJob_RetriesCreateOneJob(t *testing.T) {
	server, employer, _ := setUpJobTest(t)
	request := employer.BuildJobRequest(object{"id": model.NewID()})

	responses := apitest.RunConcurrently(5, func(int) *apitest.Response { return employer.Post(t, "/jobs", request) })

	assert.Equal(t, map[string]int{"": 5}, apitest.CountErrorCodes(responses))
	assert.Equal(t, 1, server.CountRows(t, "jobs", "true"))
}

func TestJob_CannotBeChangedByAnotherEmployer(t *testing.T) {
	server, employer, _ := setUpJobTest(t)
	created := employer.CreateJob(t)
	other := server.CreateEmployer(t)

	responses := []*apitest.Response{
		other.Post(t, "/jobs", other.BuildJobRequest(object{"id": created.ID})),
		other.Put(t, getJobPath(created), other.BuildJobRequest()),
		other.Post(t, getJobPath(created)+"/close", object{"shouldRejectRest": true}),
		other.Delete(t, getJobPath(created)),
		other.Get(t, "/me"+getJobPath(created)),
		other.Get(t, getJobPath(created)+"/applications"),
	}

	assert.Equal(t, map[string]int{"not_found": 6}, apitest.CountErrorCodes(responses))
}

func TestUpdateJob_ClearsOmittedFields(t *testing.T) {
	_, employer, driver := setUpJobTest(t)
	created := employer.CreateJob(t, object{"requiredClass": "GB:CE", "requiredCredentials": []string{"GB:ADR"}, "shift": "nights"})

	employer.Put(t, getJobPath(created), employer.BuildJobRequest(object{"payMax": nil})).RequireOK(t)

	updated := getJob(t, driver, created)
	assert.Nil(t, updated.PayMax)
	assert.Nil(t, updated.RequiredClass)
	assert.Empty(t, updated.RequiredCredentials)
	assert.Empty(t, updated.Shift)
}

func TestDraft_IsVisibleOnlyToItsOwner(t *testing.T) {
	_, employer, driver := setUpJobTest(t)
	draft := employer.CreateJob(t, object{"status": "draft", "description": ""})

	assert.Equal(t, http.StatusNotFound, driver.Get(t, getJobPath(draft)).Status)
	assert.Empty(t, listJobTitles(t, driver, "/jobs?"))
	assert.Len(t, listJobTitles(t, employer, "/me/jobs?status=draft"), 1)
}

func TestPublishedJob_CannotBecomeDraftOrBeDeleted(t *testing.T) {
	_, employer, _ := setUpJobTest(t)
	created := employer.CreateJob(t)

	assert.Equal(t, "not_draft", employer.Put(t, getJobPath(created), employer.BuildJobRequest(object{"status": "draft"})).ErrorCode())
	assert.Equal(t, "not_draft", employer.Delete(t, getJobPath(created)).ErrorCode())
}

func TestCreateJob_RefusesAPageThatIsDeletedMeanwhile(t *testing.T) {
	server, employer, _ := setUpJobTest(t)
	deletion := server.DB.Begin()
	defer deletion.Rollback()
	require.NoError(t, deletion.Delete(&model.BusinessPage{ID: employer.Page.ID}).Error)
	responses := make(chan *apitest.Response, 1)

	go func() { responses <- employer.Post(t, "/jobs", employer.BuildJobRequest()) }()
	server.WaitForBlockedStatements(t, 1)
	require.NoError(t, deletion.Commit().Error)

	assert.Equal(t, map[string]string{"pageId": "invalid"}, (<-responses).FieldErrors())
}

func TestDeleteDraft(t *testing.T) {
	server, employer, _ := setUpJobTest(t)

	employer.Delete(t, getJobPath(employer.CreateJob(t, object{"status": "draft"}))).RequireOK(t)

	assert.Zero(t, server.CountRows(t, "jobs", "true"))
}

func TestReopen_KeepsRecentJobsPosition(t *testing.T) {
	_, employer, driver := setUpJobTest(t)
	first := employer.CreateJob(t, object{"title": "First"})
	employer.CreateJob(t, object{"title": "Second"})
	employer.Post(t, getJobPath(first)+"/close", object{"shouldRejectRest": false}).RequireOK(t)

	employer.Put(t, getJobPath(first), employer.BuildJobRequest(object{"title": "First"})).RequireOK(t)

	assert.Equal(t, []string{"Second", "First"}, listJobTitles(t, driver, "/jobs?"))
}

func TestExpiredJob_IsClosedBeforeTheTimerRuns(t *testing.T) {
	server, employer, driver := setUpJobTest(t)
	created := employer.CreateJob(t)

	server.Clock.Advance(22 * 24 * time.Hour)

	assert.Equal(t, model.JobClosed, getJob(t, driver, created).Status)
	assert.Empty(t, listJobTitles(t, driver, "/jobs?"))
	assert.Len(t, listJobTitles(t, employer, "/me/jobs?status=closed"), 1)
}

func TestCloseExpired_ClosesOnlyExpiredJobs(t *testing.T) {
	server, employer, _ := setUpJobTest(t)
	expired := employer.CreateJob(t, object{"closingDate": server.Clock.GetDate(1)})
	employer.CreateJob(t)
	server.Clock.Advance(3 * 24 * time.Hour)

	require.NoError(t, server.Tasks.RunScheduled(t.Context(), "job.close_expired"))

	assert.Equal(t, 1, server.CountRows(t, "jobs", "status = 'closed' AND id = ?", expired.ID))
	assert.Equal(t, 1, server.CountRows(t, "jobs", "status = 'open'"))
}

func TestRemoveJob_HidesItFromEveryone(t *testing.T) {
	server, employer, driver := setUpJobTest(t)
	created := employer.CreateJob(t)

	require.NoError(t, job.RemoveJob(server.DB, created.ID))

	assert.Equal(t, http.StatusNotFound, driver.Get(t, getJobPath(created)).Status)
	assert.Equal(t, http.StatusNotFound, employer.Put(t, getJobPath(created), employer.BuildJobRequest()).Status)
}

func TestDeleteUserData_ClosesJobsAndDeletesDraftsAndBookmarks(t *testing.T) {
	server, employer, driver := setUpJobTest(t)
	created := employer.CreateJob(t)
	employer.CreateJob(t, object{"status": "draft"})
	driver.Put(t, "/me/saved-jobs/"+created.ID.String(), nil).RequireOK(t)

	require.NoError(t, job.DeleteUserData(server.DB, employer.ID))
	require.NoError(t, job.DeleteUserData(server.DB, driver.ID))

	assert.Zero(t, server.CountRows(t, "jobs", "status <> 'closed'"))
	assert.Zero(t, server.CountRows(t, "saved_jobs", "true"))
}

func TestSavedJobs_FollowSaveAndUnsave(t *testing.T) {
	_, employer, driver := setUpJobTest(t)
	created := employer.CreateJob(t)
	path := "/me/saved-jobs/" + created.ID.String()

	driver.Put(t, path, nil).RequireOK(t)
	driver.Put(t, path, nil).RequireOK(t)
	assert.True(t, getJob(t, driver, created).IsSaved)
	assert.Len(t, listJobTitles(t, driver, "/me/saved-jobs?"), 1)

	driver.Delete(t, path).RequireOK(t)
	assert.Empty(t, listJobTitles(t, driver, "/me/saved-jobs?"))
}

func TestRecordView_CountsEachDriverOnce(t *testing.T) {
	server, employer, driver := setUpJobTest(t)
	created := employer.CreateJob(t)

	for _, viewer := range []*apitest.Client{driver, driver, server.CreateDriver(t)} {
		viewer.Put(t, getJobPath(created)+"/view", nil).RequireOK(t)
	}

	assert.Equal(t, 2, apitest.Decode[job.OwnJob](t, employer.Get(t, "/me"+getJobPath(created))).ViewCount)
}
