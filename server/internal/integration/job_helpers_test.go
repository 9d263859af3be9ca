package integration

import (
	"testing"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/job"
)

func setUpJobTest(t *testing.T) (server *apitest.Server, employer, driver *apitest.Client) {
	t.Parallel()
	server = apitest.NewServer(t)
	return server, server.CreateEmployer(t), server.CreateDriver(t)
}

func getJobPath(detail job.JobDetail) string {
	return "/jobs/" + detail.ID.String()
}

func getJob(t *testing.T, client *apitest.Client, detail job.JobDetail) job.JobDetail {
	t.Helper()
	return apitest.Decode[job.JobDetail](t, client.Get(t, getJobPath(detail)))
}

// listJobTitles follows the cursors of the job list at path, which ends with a query string.
func listJobTitles(t *testing.T, client *apitest.Client, path string) []string {
	t.Helper()
	var titles []string
	for cursor := ""; ; {
		page := apitest.Decode[job.JobSearchPage](t, client.Get(t, path+"&cursor="+cursor))
		for _, item := range page.Items {
			titles = append(titles, item.Title)
		}
		if cursor = page.NextCursor; cursor == "" {
			return titles
		}
	}
}
