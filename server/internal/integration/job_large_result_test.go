package integration

import (
	"fmt"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/job"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
)

// From pagination.MaxMatchCount matches on, a search reads its page from an index instead of sorting the matches.
func TestSearchJobs_OrdersLargeResultLikeSmallOne(t *testing.T) {
	server, employer, driver := setUpJobTest(t)
	var template model.Job
	require.NoError(t, server.DB.Take(&template, "id = ?", employer.CreateJob(t).ID).Error)
	jobs := make([]model.Job, pagination.MaxMatchCount-1)
	for index := range jobs {
		copied := template
		copied.ID, copied.Title = model.NewID(), fmt.Sprint("Job ", index)
		copied.CityID = []int32{apitest.Leeds, apitest.London, apitest.Bradford}[index%3]
		copied.Currency = []string{"GBP", "EUR", "USD", "GBP"}[index%4]
		copied.PayMin, copied.PayMax = nil, []*int64{nil, new(int64(1500)), new(int64(1600 + index))}[index%7%3]
		job.SetDerivedFields(&copied, employer.Page.Name)
		jobs[index] = copied
	}
	require.NoError(t, server.DB.CreateInBatches(jobs, 500).Error)
	sorts := []string{"newest", "nearest", "pay"}
	listAll := func(sort string) []string { return listJobTitles(t, driver, "/jobs?limit=100&sort="+sort) }
	largeResults := map[string][]string{}
	for _, sort := range sorts {
		largeResults[sort] = listAll(sort)
	}

	require.NoError(t, server.DB.Delete(&template).Error)

	for _, sort := range sorts {
		require.Len(t, largeResults[sort], pagination.MaxMatchCount, sort)
		assert.Equal(t, listAll(sort), slices.DeleteFunc(largeResults[sort], func(title string) bool { return title == template.Title }), sort)
	}
}
