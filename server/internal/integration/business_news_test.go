package integration

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/business"
	"highbeam/server/internal/model"
)

func TestListNewsPosts_PagesNewestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateEmployer(t)
	createPagePost(t, owner, apitest.Object{"body": "Older"})
	createPagePost(t, owner, apitest.Object{"body": "Newer"})

	first := listPagePosts(t, owner, "limit=1")
	second := listPagePosts(t, owner, "limit=1&cursor="+first.NextCursor)

	assert.Equal(t, "Newer", first.Items[0].Body)
	assert.Equal(t, "Older", second.Items[0].Body)
	assert.Empty(t, second.NextCursor)
}

func TestCreateNewsPost_StoresRetryOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateEmployer(t)
	request := apitest.Object{"id": model.NewID(), "body": "News", "imageId": createImage(t, owner, model.MediaPost)}

	first, second := createPagePost(t, owner, request), createPagePost(t, owner, request)

	assert.Equal(t, first, second)
	assert.NotEmpty(t, first.ImageURL)
	assert.Len(t, listPagePosts(t, owner, "").Items, 1)
}

func TestUpdateNewsPost_ReplacesTextAndImage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateEmployer(t)
	post := createPagePost(t, owner, apitest.Object{"body": "News", "imageId": createImage(t, owner, model.MediaPost)})

	owner.Put(t, "/news-posts/"+post.ID.String(), apitest.Object{"body": "Corrected"}).RequireOK(t)

	post = listPagePosts(t, owner, "").Items[0]
	assert.Equal(t, "Corrected", post.Body)
	assert.Empty(t, post.ImageURL)
	assert.True(t, post.IsEdited)
}

func TestDeleteNewsPost_RemovesPost(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateEmployer(t)
	post := createPagePost(t, owner, apitest.Object{"body": "News"})

	owner.Delete(t, "/news-posts/"+post.ID.String()).RequireOK(t)

	assert.Empty(t, listPagePosts(t, owner, "").Items)
}

func TestNewsWrites_LeaveOtherEmployersPostUnchanged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, other := server.CreateEmployer(t), server.CreateEmployer(t)
	post := createPagePost(t, owner, apitest.Object{"body": "News"})
	path := "/news-posts/" + post.ID.String()

	assert.Equal(t, "not_found", other.Put(t, path, apitest.Object{"body": "Changed"}).ErrorCode())
	assert.Contains(t, other.Post(t, buildPagePath(other.Page.ID)+"/news-posts", apitest.Object{"id": post.ID, "body": "Changed"}).FieldErrors(), "id")
	other.Delete(t, path)

	assert.Equal(t, []business.NewsPostSummary{post}, listPagePosts(t, owner, "").Items)
}
