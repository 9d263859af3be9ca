package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/group"
	"highbeam/server/internal/model"
)

func createReportedImagePost(t *testing.T) (reported reportedPost, imageURL string) {
	t.Helper()
	server := apitest.NewServer(t)
	author, reporter := server.CreateDriver(t), server.CreateDriver(t)
	postsPath := "/groups/" + author.CreateGroup(t, "Night Shift").ID.String() + "/posts"
	post := apitest.Decode[group.GroupPost](t, author.Post(t, postsPath, apitest.Object{"imageId": author.StoreImage(t, model.MediaPost)}))
	reportPath := "/admin/reports/" + reporter.CreateReport(t, "group_post", post.ID).ID.String()
	return reportedPost{server, server.OpenConsole(t), author, reporter, "/group-posts/" + post.ID.String(), reportPath}, post.ImageURL
}

func TestReportedImage_StaysPublicWhileItsPostExists(t *testing.T) {
	t.Parallel()
	reported, imageURL := createReportedImagePost(t)

	assert.Equal(t, http.StatusOK, reported.reporter.Get(t, imageURL).Status)
}

func TestReportedImage_IsOnlyInTheConsoleAfterRemoval(t *testing.T) {
	t.Parallel()
	reported, imageURL := createReportedImagePost(t)

	reported.browser.Submit(t, reported.reportPath+"/remove", nil).RequireOK(t)

	assert.Equal(t, http.StatusNotFound, reported.reporter.Get(t, imageURL).Status)
	assert.Equal(t, http.StatusNotFound, reported.author.Get(t, imageURL+"/thumbnail").Status)
	assert.Equal(t, http.StatusOK, reported.browser.Open(t, reported.reportPath+"/image").Status)
}

func TestReportedImage_IsNotPublicAfterTheAuthorDeletesThePost(t *testing.T) {
	t.Parallel()
	reported, imageURL := createReportedImagePost(t)

	reported.author.Delete(t, reported.postPath).RequireOK(t)

	assert.Equal(t, http.StatusNotFound, reported.reporter.Get(t, imageURL).Status)
}
