package integration

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/business"
	"highbeam/server/internal/model"
)

func TestCreatePage_AddsToOwnPagesOnceWhenRetried(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateEmployer(t)
	request := apitest.Object{"id": model.NewID(), "name": " Pennine  Academy ", "website": " www.example.com "}

	createPage(t, owner, request)
	page := createPage(t, owner, request)

	assert.Equal(t, "https://www.example.com", page.Website)
	items := apitest.Decode[business.OwnPageList](t, owner.Get(t, "/me/pages")).Items
	require.Len(t, items, 2)
	assert.Equal(t, "Pennine Academy", items[1].Name)
}

func TestCreatePage_NamesInvalidField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, other := server.CreateEmployer(t), server.CreateEmployer(t)

	for field, value := range (apitest.Object{
		"website": "javascript:alert(1)", "cityId": 1, "name": " ", "id": other.Page.ID, "logoId": createImage(t, other, model.MediaLogo),
	}) {
		response := owner.Post(t, "/business-pages", buildPageRequest(apitest.Object{field: value}))

		assert.Contains(t, response.FieldErrors(), field)
	}
}

func TestCreatePage_HoldsLimitUnderConcurrency(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateEmployer(t)

	responses := apitest.RunConcurrently(11, func(int) *apitest.Response {
		return owner.Post(t, "/business-pages", buildPageRequest(nil))
	})

	assert.Equal(t, map[string]int{"": 9, "page_limit": 2}, apitest.CountErrorCodes(responses))
}

func TestUpdatePage_ClearsOmittedFields(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateEmployer(t)
	page := createPage(t, owner, apitest.Object{"description": "Haulier", "website": "example.com", "logoId": createImage(t, owner, model.MediaLogo)})

	owner.Put(t, buildPagePath(page.ID), buildPageRequest(nil)).RequireOK(t)

	page = getPage(t, owner, page.ID)
	assert.Empty(t, page.Description+page.Website+page.LogoURL)
}

func TestUpdatePage_RemovesBadgeOnlyOnRename(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateEmployer(t)
	require.NoError(t, business.SetPageVerified(server.DB, owner.Page.ID, true))

	owner.Put(t, buildPagePath(owner.Page.ID), buildPageRequest(apitest.Object{"description": "Haulier"})).RequireOK(t)
	assert.True(t, getPage(t, owner, owner.Page.ID).IsVerified)

	owner.Put(t, buildPagePath(owner.Page.ID), buildPageRequest(apitest.Object{"name": "Calder Haulage"})).RequireOK(t)
	assert.False(t, getPage(t, owner, owner.Page.ID).IsVerified)
}

func TestUpdatePage_MakesPageAndJobsSearchableByNewName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, driver := server.CreateEmployer(t), server.CreateDriver(t)
	posting := owner.CreateJob(t)

	owner.Put(t, buildPagePath(owner.Page.ID), buildPageRequest(apitest.Object{"name": "Calder Haulage"})).RequireOK(t)

	names, _ := searchPages(t, driver, "query=calder")
	assert.Equal(t, []string{"Calder Haulage"}, names)
	assert.Contains(t, string(driver.Get(t, "/jobs?query=calder").Body), posting.ID.String())
}

func TestPageWrites_RejectOtherEmployer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, other := server.CreateEmployer(t), server.CreateEmployer(t)
	path := buildPagePath(owner.Page.ID)

	assert.Equal(t, "not_found", other.Put(t, path, buildPageRequest(nil)).ErrorCode())
	assert.Equal(t, "not_found", other.Delete(t, path).ErrorCode())
	assert.Equal(t, "not_found", other.Post(t, path+"/news-posts", apitest.Object{"body": "News"}).ErrorCode())
}

func TestDeletePage_KeepsOnlyPage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateEmployer(t)
	second := createPage(t, owner, nil)

	owner.Delete(t, buildPagePath(second.ID)).RequireOK(t)

	assert.Equal(t, "last_page", owner.Delete(t, buildPagePath(owner.Page.ID)).ErrorCode())
}

func TestDeletePage_KeepsPageWithOpenJobs(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateEmployer(t)
	createPage(t, owner, nil)
	owner.CreateJob(t)

	assert.Equal(t, "page_has_open_jobs", owner.Delete(t, buildPagePath(owner.Page.ID)).ErrorCode())
}

func TestDeleteUserData_KeepsOnlyPagesThatApplicationsReferTo(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateEmployer(t)
	createPage(t, owner, nil)
	createPagePost(t, owner, apitest.Object{"body": "News"})
	owner.Put(t, buildPagePath(owner.Page.ID), buildPageRequest(apitest.Object{"description": "Haulier"})).RequireOK(t)
	server.CreateDriver(t).CreateApplication(t, owner.CreateJob(t).ID)

	require.NoError(t, business.DeleteUserData(server.DB, owner.ID))

	assert.Zero(t, server.CountRows(t, "business_pages", "id <> ? OR description <> ''", owner.Page.ID))
	assert.Zero(t, server.CountRows(t, "news_posts", "true"))
	assert.Equal(t, 1, server.CountRows(t, "applications", "true"))
}
