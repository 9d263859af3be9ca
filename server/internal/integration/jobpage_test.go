package integration

import (
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/go-json-experiment/json"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/job"
)

var postingPattern = regexp.MustCompile(`(?s)<script type="application/ld\+json">(.*?)</script>`)

func setUpJobPageTest(t *testing.T) *apitest.Client {
	t.Parallel()
	return apitest.NewServer(t).CreateEmployer(t)
}

func renderJob(t *testing.T, employer *apitest.Client, overrides object) string {
	path := job.BuildPath(employer.CreateJob(t, overrides).ID)
	return string(employer.Server.Anonymous().Get(t, path).RequireOK(t).Body)
}

func parsePosting(t *testing.T, page string) object {
	var posting object
	require.NoError(t, json.Unmarshal([]byte(postingPattern.FindStringSubmatch(page)[1]), &posting))
	return posting
}

func TestPage_HasJobPosting(t *testing.T) {
	posting := parsePosting(t, renderJob(t, setUpJobPageTest(t), object{"payMin": 1650, "payMax": 1800, "payPeriod": "hour"}))

	assert.Equal(t, "JobPosting", posting["@type"])
	assert.Equal(t, object{"@type": "MonetaryAmount", "currency": "GBP", "value": object{
		"@type": "QuantitativeValue", "minValue": 16.5, "maxValue": 18.0, "unitText": "HOUR",
	}}, posting["baseSalary"])
}

func TestPage_FormatsPayInMajorUnits(t *testing.T) {
	employer := setUpJobPageTest(t)

	assert.Contains(t, renderJob(t, employer, nil), "£46,000–£52,000 per year")
	assert.Contains(t, renderJob(t, employer, object{"payMin": 1650, "payMax": nil}), "From £16.50 per year")
	assert.Contains(t, renderJob(t, employer, object{"payMin": nil, "payMax": 1200, "currency": "JPY"}), "¥1,200 per year")
}

func TestPage_KeepsMarkupAsText(t *testing.T) {
	const markup = `</script><script>alert("x")</script>`

	page := renderJob(t, setUpJobPageTest(t), object{"title": markup, "description": markup})

	assert.Equal(t, 1, strings.Count(page, "</script>"))
	assert.Equal(t, markup, parsePosting(t, page)["title"])
	assert.NotContains(t, parsePosting(t, page)["description"], "<script>")
}

func TestPage_OfClosedJobIsNotIndexed(t *testing.T) {
	page := renderJob(t, setUpJobPageTest(t), object{"status": "closed"})

	assert.Contains(t, page, "noindex")
	assert.NotContains(t, page, "JobPosting")
}

func TestPage_IsNotFoundForDraftOrMalformedID(t *testing.T) {
	employer := setUpJobPageTest(t)
	draft := employer.CreateJob(t, object{"status": "draft"})

	assert.Equal(t, http.StatusNotFound, employer.Server.Anonymous().Get(t, job.BuildPath(draft.ID)).Status)
	assert.Equal(t, http.StatusNotFound, employer.Server.Anonymous().Get(t, "/j/7").Status)
}
