package integration

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/job"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
)

func TestSearchJobs_ListsJobWithSeveralMatchingWordsOnce(t *testing.T) {
	_, employer, driver := setUpJobTest(t)
	employer.CreateJob(t, object{"title": "Shunt shunter", "description": "We shunt trailers."})

	assert.Equal(t, []string{"Shunt shunter"}, listJobTitles(t, driver, "/jobs?query=shunt"))
	assert.Equal(t, 1, countJobs(t, driver, "query=shunt"))
}

func TestSearchJobs_FindsWordAtTheEdgeOfTheRadius(t *testing.T) {
	_, employer, driver := setUpJobTest(t)
	for _, cityID := range []int32{apitest.Leeds, apitest.Bradford} {
		employer.CreateJob(t, object{"title": "Shunter", "cityId": cityID})
	}
	const sheffield, distanceToLeedsKm = 2638077, 47

	assert.Equal(t, 2, countJobs(t, driver, fmt.Sprintf("query=shunter&cityId=%d&radiusKm=%d", sheffield, distanceToLeedsKm+4)))
	assert.Equal(t, 1, countJobs(t, driver, fmt.Sprintf("query=shunter&cityId=%d&radiusKm=%d", sheffield, distanceToLeedsKm)))
}

func TestSearchJobs_CombinesWordWithCredentials(t *testing.T) {
	_, employer, driver := setUpJobTest(t)
	driver.PutProfile(t, object{"credentials": []string{"GB:ADR"}}).RequireOK(t)
	for _, credentials := range [][]string{{}, {"GB:ADR"}, {"GB:HIAB"}, {"GB:ADR", "GB:HIAB"}} {
		employer.CreateJob(t, object{"title": "Shunter", "requiredCredentials": credentials})
	}

	assert.Equal(t, 2, countJobs(t, driver, "query=shunter&fitsLicence=true"))
}

func TestListingWords_FollowEveryChangeOfAJob(t *testing.T) {
	for name, statement := range map[string]string{
		"new words":        "UPDATE jobs SET search_words = '{shunter,yard,yard}'",
		"new closing date": "UPDATE jobs SET closes_at = closes_at + interval '1 day'",
		"new city":         "UPDATE jobs SET city_id = 1, coordinates = '(1,0,0)'",
		"new credentials":  "UPDATE jobs SET required_credentials = '{GB:HIAB}'",
		"closed":           "UPDATE jobs SET status = 'closed'",
		"page deleted":     "DELETE FROM business_pages",
	} {
		t.Run(name, func(t *testing.T) {
			server, employer, _ := setUpJobTest(t)
			employer.CreateJob(t, object{"title": "Night shunter"})

			require.NoError(t, server.DB.Exec(statement).Error)

			var stored, expected []string
			require.NoError(t, server.DB.Raw("SELECT words::text FROM job_listing_words words").Scan(&stored).Error)
			require.NoError(t, server.DB.Raw("SELECT words::text FROM jobs, build_job_listing_words(jobs) words").Scan(&expected).Error)
			assert.ElementsMatch(t, expected, stored)
		})
	}
}

func TestSearchJobs_PagesManyMatchesOfOneWordLikeNoFilter(t *testing.T) {
	for _, copyCount := range []int{pagination.MaxMatchCount, pagination.MaxSortedCount} {
		t.Run(fmt.Sprint(copyCount), func(t *testing.T) {
			server, employer, driver := setUpJobTest(t)
			template := employer.CreateJob(t, object{"title": "Shunter"})
			copyJob(t, server, template, copyCount, "shunter", time.Second)
			require.NoError(t, server.DB.Delete(&model.Job{ID: template.ID}).Error)
			getSecondPage := func(query string) job.JobSearchPage {
				cursor := apitest.Decode[job.JobSearchPage](t, driver.Get(t, "/jobs?"+query)).NextCursor
				return apitest.Decode[job.JobSearchPage](t, driver.Get(t, "/jobs?"+query+"&cursor="+cursor))
			}

			assert.Equal(t, pagination.MaxMatchCount, countJobs(t, driver, "query=shunter"))
			for _, sort := range []string{"newest", "nearest", "pay"} {
				assert.Equal(t, getSecondPage("sort="+sort), getSecondPage("query=shunter&sort="+sort), sort)
			}
		})
	}
}
