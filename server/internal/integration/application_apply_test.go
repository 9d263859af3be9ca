package integration

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/application"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
)

func TestCreateApplication_NotifiesEmployerAndRequestsConnection(t *testing.T) {
	f := setUpApplicationTest(t)

	f.driver.CreateApplication(t, f.job.ID)

	assert.Equal(t, 1, f.countNotifications(t, f.employer, "New application"))
	assert.Equal(t, 1, f.server.CountRows(t, "connections", "requester_id = ? AND addressee_id = ?", f.driver.ID, f.employer.ID))
}

func TestCreateApplication_TwentySimultaneousAttemptsCreateOneRow(t *testing.T) {
	f := setUpApplicationTest(t)

	responses := apitest.RunConcurrently(20, func(int) *apitest.Response { return f.driver.Post(t, f.applicationsPath, object{}) })

	assert.Equal(t, map[string]int{"": 1, "already_applied": 19}, apitest.CountErrorCodes(responses))
	assert.Equal(t, 1, f.server.CountRows(t, "applications", "true"))
	assert.Equal(t, 1, f.getCounts(t).Submitted)
}

func TestCreateApplication_RetrySucceedsAfterTheJobCloses(t *testing.T) {
	f := setUpApplicationTest(t)
	request := object{"id": model.NewID()}
	f.driver.Post(t, f.applicationsPath, request).RequireOK(t)
	f.server.Clock.Advance(22 * 24 * time.Hour)

	f.driver.Post(t, f.applicationsPath, request).RequireOK(t)

	assert.Equal(t, 1, f.countNotifications(t, f.employer, "New application"))
}

func TestCreateApplication_RefusesIDOfAnotherApplication(t *testing.T) {
	f := setUpApplicationTest(t)
	foreign := f.server.CreateDriver(t).CreateApplication(t, f.job.ID)

	response := f.driver.Post(t, f.applicationsPath, object{"id": foreign.ID})

	assert.Equal(t, map[string]string{"id": "invalid"}, response.FieldErrors())
}

func TestCreateApplication_RefusesLongNote(t *testing.T) {
	f := setUpApplicationTest(t)

	response := f.driver.Post(t, f.applicationsPath, object{"note": strings.Repeat("👍🏽", 501)})

	assert.Equal(t, map[string]string{"note": "too_long"}, response.FieldErrors())
}

func TestCreateApplication_RefusesBlockedDriver(t *testing.T) {
	f := setUpApplicationTest(t)
	f.server.CreateBlock(t, f.employer, f.driver)

	assert.Equal(t, http.StatusNotFound, f.driver.Post(t, f.applicationsPath, object{}).Status)
}

// The task queue and its timers are stopped, as in every test that does not start them.
func TestCreateApplication_IsAcceptedUntilMidnightInTheJobsCity(t *testing.T) {
	f := setUpApplicationTest(t)

	for _, testCase := range []struct {
		name                  string
		cityID                int32
		closingDate, midnight string
	}{
		{"ordinary day", apitest.Hamburg, "2031-01-15", "2031-01-15T23:00:00Z"},
		{"23-hour day", apitest.Leeds, "2031-03-30", "2031-03-30T23:00:00Z"},
		{"25-hour day", apitest.Dallas, "2031-11-02", "2031-11-03T06:00:00Z"},
	} {
		midnight, err := time.Parse(time.RFC3339, testCase.midnight)
		require.NoError(t, err)
		f.server.Clock.Set(midnight.Add(-time.Minute))
		f.employer.RenewSession(t)
		posting := f.employer.CreateJob(t, object{"cityId": testCase.cityID, "closingDate": testCase.closingDate})
		path := "/jobs/" + posting.ID.String() + "/applications"

		assert.Empty(t, f.server.CreateDriver(t).Post(t, path, object{}).ErrorCode(), testCase.name)
		f.server.Clock.Set(midnight)
		assert.Equal(t, "job_closed", f.server.CreateDriver(t).Post(t, path, object{}).ErrorCode(), testCase.name)
	}
}

func TestListApplicants_ShowsMatchWithoutLicenceNumber(t *testing.T) {
	f := setUpApplicationTest(t)
	f.driver.CreateApplication(t, f.job.ID)

	response := f.employer.Get(t, f.applicationsPath)

	applicant := apitest.Decode[pagination.Page[application.Applicant]](t, response).Items[0]
	assert.Equal(t, "Amara Okafor", applicant.Driver.DisplayName)
	assert.Equal(t, 1, applicant.Match.MetCount)
	assert.NotContains(t, string(response.Body), apitest.LicenceNumber)
}

func TestListOwnApplications_ListsOnlyTheViewers(t *testing.T) {
	f := setUpApplicationTest(t)
	own := f.driver.CreateApplication(t, f.job.ID)
	f.server.CreateDriver(t).CreateApplication(t, f.job.ID)

	page := apitest.Decode[pagination.Page[application.OwnApplication]](t, f.driver.Get(t, "/me/applications"))

	require.Len(t, page.Items, 1)
	assert.Equal(t, own.ID, page.Items[0].ID)
	assert.Equal(t, "Pennine Freight", page.Items[0].Job.Business.Name)
}

func TestDeleteUserData_DeletesApplicationsAndLowersCounts(t *testing.T) {
	f := setUpApplicationTest(t)
	f.driver.CreateApplication(t, f.job.ID)

	require.NoError(t, application.DeleteUserData(f.server.DB, f.driver.ID))

	assert.Zero(t, f.server.CountRows(t, "applications", "true"))
	assert.Zero(t, f.getCounts(t))
}
