package integration

import (
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"highbeam/server/internal/apitest"
)

func TestSearchPages_MatchesTypedText(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, driver := server.CreateEmployer(t), server.CreateDriver(t)
	createPage(t, owner, apitest.Object{"name": "Müller Straßentransport", "cityId": apitest.Hamburg, "category": "fleet"})
	createPage(t, owner, apitest.Object{"name": "O'Neill's 100% Travel", "cityId": apitest.Bradford, "category": "bus"})
	pennine, muller, oneill := []string{"Pennine Freight"}, []string{"Müller Straßentransport"}, []string{"O'Neill's 100% Travel"}

	for query, expected := range map[string][]string{
		"  PENNINE ": pennine, "pen": pennine, "penine frieght": pennine, "leeds": pennine,
		"muller strassentransport": muller, "Mueller": muller,
		"o’neills": oneill, "coach": oneill, "%": oneill,
		"_": nil, `"`: nil, "pennine | muller": nil, "' OR 1=1 --": nil, "tanker": nil,
	} {
		names, _ := searchPages(t, driver, "query="+url.QueryEscape(query))

		assert.Equal(t, expected, names, query)
	}
}

func TestSearchPages_FiltersByCategory(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createPage(t, server.CreateEmployer(t), apitest.Object{"name": "Aire Coaches", "category": "bus"})

	names, _ := searchPages(t, server.CreateDriver(t), "category=bus")

	assert.Equal(t, []string{"Aire Coaches"}, names)
}

func TestSearchPages_PagesThroughOwnCountryFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, driver := server.CreateEmployer(t), server.CreateDriver(t)
	for name, cityID := range map[string]int32{"Alamo": apitest.Dallas, "Ørsted": apitest.Hamburg, "Zügig": apitest.Hamburg, "aire": apitest.London} {
		createPage(t, owner, apitest.Object{"name": name, "cityId": cityID})
	}

	for _, limit := range []string{"1", "2", "3"} {
		names, cursor := searchPages(t, driver, "limit="+limit)
		for cursor != "" {
			var nextNames []string
			nextNames, cursor = searchPages(t, driver, "limit="+limit+"&cursor="+cursor)
			names = append(names, nextNames...)
		}

		assert.Equal(t, []string{"aire", "Pennine Freight", "Alamo", "Ørsted", "Zügig"}, names, limit)
	}
}

func TestDirectory_HidesPageOfBlockedOwner(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, driver := server.CreateEmployer(t), server.CreateDriver(t)
	server.CreateBlock(t, owner, driver)
	path := buildPagePath(owner.Page.ID)

	names, _ := searchPages(t, driver, "")

	assert.Empty(t, names)
	assert.Equal(t, "not_found", driver.Get(t, path).ErrorCode())
	assert.Equal(t, "not_found", driver.Get(t, path+"/news-posts").ErrorCode())
	assert.Equal(t, "not_found", driver.Put(t, path+"/follow", nil).ErrorCode())
}

func TestGetPage_CountsOnlyOpenJobs(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateEmployer(t)
	owner.CreateJob(t)
	owner.CreateJob(t, apitest.Object{"status": "draft"})
	owner.CreateJob(t, apitest.Object{"closingDate": server.Clock.GetDate(2)})

	server.Clock.Advance(5 * 24 * time.Hour)

	assert.Equal(t, 1, getPage(t, owner, owner.Page.ID).OpenJobCount)
}
