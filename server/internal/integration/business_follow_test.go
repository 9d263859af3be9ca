package integration

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/business"
)

func TestFollowPage_CountsConcurrentRequestsOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, driver := server.CreateEmployer(t), server.CreateDriver(t)
	createPage(t, owner, apitest.Object{"name": "Aire Coaches"})

	responses := apitest.RunConcurrently(4, func(int) *apitest.Response {
		return driver.Put(t, buildPagePath(owner.Page.ID)+"/follow", nil)
	})

	assert.Equal(t, map[string]int{"": 4}, apitest.CountErrorCodes(responses))
	assert.Equal(t, 1, getPage(t, driver, owner.Page.ID).FollowerCount)
	names, _ := searchPages(t, driver, "isFollowed=true")
	assert.Equal(t, []string{"Pennine Freight"}, names)
}

func TestUnfollowPage_IsIdempotent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, driver, other := server.CreateEmployer(t), server.CreateDriver(t), server.CreateDriver(t)
	path := buildPagePath(owner.Page.ID) + "/follow"
	driver.Put(t, path, nil).RequireOK(t)
	other.Put(t, path, nil).RequireOK(t)

	driver.Delete(t, path).RequireOK(t)
	driver.Delete(t, path).RequireOK(t)

	page := getPage(t, driver, owner.Page.ID)
	assert.False(t, page.IsFollowed)
	assert.Equal(t, 1, page.FollowerCount)
}

func TestDeleteUserData_RemovesFollowsOfDriver(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, driver := server.CreateEmployer(t), server.CreateDriver(t)
	driver.Put(t, buildPagePath(owner.Page.ID)+"/follow", nil).RequireOK(t)

	require.NoError(t, business.DeleteUserData(server.DB, driver.ID))

	assert.Zero(t, getPage(t, owner, owner.Page.ID).FollowerCount)
}
