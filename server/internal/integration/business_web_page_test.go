package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
)

func TestWebPage_ShowsJobsAndNewsWithoutOwner(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateEmployer(t)
	posting := owner.CreateJob(t)
	owner.CreateJob(t, apitest.Object{"title": "Draft title", "status": "draft"})
	createPagePost(t, owner, apitest.Object{"body": "Twelve new units"})

	html := string(server.Anonymous().Get(t, "/b/"+owner.Page.ID.String()).RequireOK(t).Body)

	assert.Contains(t, html, `href="/j/`+posting.ID.String())
	assert.Contains(t, html, "£46,000–£52,000")
	assert.Contains(t, html, "Twelve new units")
	assert.NotContains(t, html, "Draft title")
	assert.NotContains(t, html, owner.DisplayName)
}

func TestWebPage_EscapesUserText(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateEmployer(t)
	markup := "</script><b>bold</b>"
	owner.Put(t, buildPagePath(owner.Page.ID), buildPageRequest(apitest.Object{"name": markup, "description": markup})).RequireOK(t)
	createPagePost(t, owner, apitest.Object{"body": markup})

	html := string(server.Anonymous().Get(t, "/b/"+owner.Page.ID.String()).RequireOK(t).Body)

	assert.Contains(t, html, "&lt;b&gt;bold")
	assert.NotContains(t, html, "<b>")
}

func TestWebPage_IsNotFoundForSuspendedOwnerOrMalformedID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateEmployer(t)
	require.NoError(t, server.DB.Model(&owner.User).Update("suspended_at", server.Clock.Now()).Error)

	for _, path := range []string{"/b/" + owner.Page.ID.String(), "/b/pennine"} {
		assert.Equal(t, http.StatusNotFound, server.Anonymous().Get(t, path).Status, path)
	}
}
