package integration

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apitest"
	"highbeam/server/internal/job"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
)

const (
	trunker = "Class 1 night trunker"
	coach   = "Coach driver, day tours"
	van     = "100% electric van driver"
	courier = "Fahrer für Kühltransporte"
	unpaid  = "大型ドライバー"
)

// createSampleJobs posts five jobs, trunker first.
func createSampleJobs(t *testing.T, employer *apitest.Client) {
	employer.CreateJob(t, object{"requiredClass": "GB:CE"})
	employer.CreateJob(t, object{
		"title": coach, "cityId": apitest.Bradford, "jobType": "part_time", "vehicleType": "coach",
		"payMin": 1650, "payMax": 1800, "payPeriod": "hour", "requiredClass": "GB:D",
	})
	employer.CreateJob(t, object{
		"title": van, "cityId": apitest.London, "jobType": "contract", "vehicleType": "van",
		"payMin": 22000, "payMax": nil, "payPeriod": "day", "requiredClass": "GB:B", "requiredCredentials": []string{"GB:ADR"},
	})
	employer.CreateJob(t, object{"title": courier, "cityId": apitest.Hamburg, "currency": "EUR", "payMax": 9_000_000, "requiredClass": "EU:CE"})
	employer.CreateJob(t, object{"title": unpaid, "cityId": apitest.Dallas, "payMin": nil, "payMax": nil})
}

func TestSearchJobs(t *testing.T) {
	_, employer, driver := setUpJobTest(t)
	createSampleJobs(t, employer)

	for query, expected := range map[string][]string{
		"":                            {unpaid, courier, van, coach, trunker},
		"sort=nearest":                {trunker, coach, van, courier, unpaid},
		"sort=pay":                    {van, trunker, coach, courier, unpaid},
		"cityId=2644688":              {trunker},
		"cityId=2644688&radiusKm=40":  {coach, trunker},
		"jobTypes=part_time,contract": {van, coach},
		"vehicleTypes=coach":          {coach},
		"minPay=2000&currency=GBP&payPeriod=hour": {van, trunker},
		"minPay=1&currency=GBP&payPeriod=mile":    nil,
		"fitsLicence=true":                        {unpaid, trunker},
		"pageId=" + model.NewID().String():        nil,
	} {
		assert.Equal(t, expected, listJobTitles(t, driver, "/jobs?limit=2&"+query), query)
	}
}

func TestSearchJobs_ToleratesAccentsAndTypos(t *testing.T) {
	_, employer, driver := setUpJobTest(t)
	createSampleJobs(t, employer)

	for query, expected := range map[string][]string{
		" TRUNKER  night ": {trunker}, "trunkr": {trunker}, "trunekr": {trunker}, "trun": {trunker}, "class ١": {trunker},
		"coach drivers": {coach}, "penine bradford": {coach}, "kuhltransporte": {courier}, "ドライバー": {unpaid},
		"class 2": nil, "tanker": nil,
	} {
		assert.Equal(t, expected, listJobTitles(t, driver, "/jobs?query="+url.QueryEscape(query)), query)
	}
}

func TestSearchJobs_FindsRequirementsAndVehicle(t *testing.T) {
	_, employer, driver := setUpJobTest(t)
	const title = "Driver needed"
	employer.CreateJob(t, object{"title": title, "shift": "nights", "requiredClass": "GB:CE", "requiredCredentials": []string{"GB:HIAB"}})
	employer.CreateJob(t, object{"title": van, "vehicleType": "van"})

	for _, query := range []string{"hiab", "C+E", "ce", "class 1", "HGV nights", "artic"} {
		assert.Equal(t, []string{title}, listJobTitles(t, driver, "/jobs?query="+url.QueryEscape(query)), query)
	}
}

func TestSearchJobs_FindsWholeWordsOfTheDescription(t *testing.T) {
	_, employer, driver := setUpJobTest(t)
	employer.CreateJob(t, object{"description": "Our fridges go to Besançon, 2 nights out."})

	for query, expected := range map[string][]string{
		"fridges": {trunker}, "fridge trunker": {trunker}, "besancon": {trunker}, "tour": nil, "class 2": nil,
	} {
		assert.Equal(t, expected, listJobTitles(t, driver, "/jobs?query="+url.QueryEscape(query)), query)
	}
}

func TestSearchJobs_TreatsOperatorsAsText(t *testing.T) {
	_, employer, driver := setUpJobTest(t)
	createSampleJobs(t, employer)

	for query, expected := range map[string][]string{
		"%": {van}, "100%": {van}, `"coach"`: {coach}, "!coach & day:*": {coach}, "_": nil, `\`: nil, "' OR 1=1 --": nil, `{"}`: nil,
	} {
		assert.Equal(t, expected, listJobTitles(t, driver, "/jobs?query="+url.QueryEscape(query)), query)
	}
}

func TestSearchJobs_RefusesMalformedParameters(t *testing.T) {
	_, _, driver := setUpJobTest(t)

	for _, query := range []string{
		"cursor=x", "cursor=x&sort=pay", "cursor=x&sort=nearest", "sort=oldest", "pageId=7", "query=%00", "cityId=1",
		"radiusKm=9000", "jobTypes=pirate", "minPay=5", "minPay=5&currency=GBP&payPeriod=decade",
	} {
		assert.Equal(t, http.StatusUnprocessableEntity, driver.Get(t, "/jobs?"+query).Status, query)
	}
}

func TestSearchJobs_PagesThroughTiesInEverySort(t *testing.T) {
	_, employer, driver := setUpJobTest(t)
	var expected []string
	for index := range 5 {
		expected = append(expected, employer.CreateJob(t, object{"title": fmt.Sprint("Job ", index), "cityId": apitest.Bradford}).Title)
	}

	for _, sort := range []string{"newest", "nearest", "pay"} {
		assert.ElementsMatch(t, expected, listJobTitles(t, driver, "/jobs?limit=2&sort="+sort), sort)
	}
}

func TestSearchJobs_ComparesPayOnlyWithinACurrency(t *testing.T) {
	_, employer, driver := setUpJobTest(t)
	for _, currency := range []string{"EUR", "USD", "GBP"} {
		employer.CreateJob(t, object{"title": currency + " low", "currency": currency, "payMax": 5_000_000})
		employer.CreateJob(t, object{"title": currency + " high", "currency": currency, "payMax": 6_000_000})
	}

	titles := listJobTitles(t, driver, "/jobs?limit=1&sort=pay")

	assert.Equal(t, []string{"GBP high", "GBP low", "USD high", "USD low", "EUR high", "EUR low"}, titles)
}

func TestSearchJobs_CountsBeyondTheFirstPage(t *testing.T) {
	_, employer, driver := setUpJobTest(t)
	createSampleJobs(t, employer)

	assert.Equal(t, 5, apitest.Decode[job.JobSearchPage](t, driver.Get(t, "/jobs?limit=2")).TotalCount)
}

func TestSearchJobs_HidesBlockedEmployer(t *testing.T) {
	server, employer, driver := setUpJobTest(t)
	employer.CreateJob(t)

	server.CreateBlock(t, driver, employer)

	assert.Empty(t, listJobTitles(t, driver, "/jobs?"))
}

func TestRefreshSearchTerms_FindsJobsByNewPageName(t *testing.T) {
	server, employer, driver := setUpJobTest(t)
	employer.CreateJob(t)
	employer.Page.Name = "Calder Chilled"

	require.NoError(t, job.RefreshSearchTerms(server.DB, employer.Page))

	assert.Equal(t, []string{trunker}, listJobTitles(t, driver, "/jobs?query=calder"))
}

func TestFilter_MatchesAgreesWithSearch(t *testing.T) {
	server, employer, driver := setUpJobTest(t)
	createSampleJobs(t, employer)
	var jobs []model.Job
	var profile model.DriverProfile
	require.NoError(t, server.DB.Find(&jobs).Error)
	require.NoError(t, server.DB.Take(&profile).Error)
	viewer := access.Viewer{UserID: driver.ID, Role: model.RoleDriver, CityID: apitest.Leeds}

	rapid.Check(t, func(check *rapid.T) {
		filter := job.JobFilter{
			Query:       rapid.SampledFrom([]string{"", "", "drivr", "%", "pennine night"}).Draw(check, "query"),
			CityID:      rapid.SampledFrom([]int32{0, apitest.Leeds, apitest.London}).Draw(check, "cityId"),
			RadiusKm:    rapid.Float64Range(0, job.MaxRadiusKm).Draw(check, "radiusKm"),
			JobTypes:    rapid.SliceOfN(rapid.SampledFrom([]model.JobType{"full_time", "contract"}), 0, 2).Draw(check, "jobTypes"),
			MinPay:      rapid.SampledFrom([]int64{0, 0, 1800, 1801, 2500}).Draw(check, "minPay"),
			FitsLicence: rapid.Bool().Draw(check, "fitsLicence"),
			Currency:    "GBP", PayPeriod: "hour",
		}
		page, err := server.Jobs.SearchJobs(t.Context(), viewer, job.SearchParams{Params: pagination.Params{Limit: 20}, JobFilter: filter})
		require.NoError(check, err)

		var expected, actual []string
		for _, candidate := range jobs {
			if filter.Matches(candidate, profile, server.Clock.Now()) {
				expected = append(expected, candidate.Title)
			}
		}
		for _, item := range page.Items {
			actual = append(actual, item.Title)
		}
		assert.ElementsMatch(check, expected, actual)
	})
}
