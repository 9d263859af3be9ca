package integration

import (
	"testing"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/application"
	"highbeam/server/internal/job"
	"highbeam/server/internal/model"
)

type applicationFixture struct {
	server           *apitest.Server
	employer, driver *apitest.Client
	job              job.JobDetail
	applicationsPath string
}

func setUpApplicationTest(t *testing.T) applicationFixture {
	t.Parallel()
	server := apitest.NewServer(t)
	employer := server.CreateEmployer(t)
	posting := employer.CreateJob(t, object{"requiredClass": "GB:CE"})
	return applicationFixture{server, employer, server.CreateDriver(t), posting, "/jobs/" + posting.ID.String() + "/applications"}
}

func (f applicationFixture) setStatus(t *testing.T, submitted application.Application, status string) *apitest.Response {
	return f.employer.Put(t, getApplicationPath(submitted)+"/status", object{"status": status})
}

func (f applicationFixture) getCounts(t *testing.T) job.ApplicationCounts {
	return apitest.Decode[job.OwnJob](t, f.employer.Get(t, "/me/jobs/"+f.job.ID.String())).ApplicationCounts
}

func (f applicationFixture) countNotifications(t *testing.T, recipient *apitest.Client, title string) int {
	return f.server.CountRows(t, "notifications", "user_id = ? AND title = ?", recipient.ID, title)
}

func getApplicationPath(submitted application.Application) string {
	return "/applications/" + submitted.ID.String()
}

func listTimeline(t *testing.T, driver *apitest.Client, submitted application.Application) []model.ApplicationStatus {
	var statuses []model.ApplicationStatus
	for _, event := range apitest.Decode[application.OwnApplicationDetail](t, driver.Get(t, "/me"+getApplicationPath(submitted))).Timeline {
		statuses = append(statuses, event.Status)
	}
	return statuses
}
