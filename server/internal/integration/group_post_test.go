package integration

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/group"
	"highbeam/server/internal/model"
)

func (f groupFixture) listPostBodies(t *testing.T, viewer *apitest.Client) []string {
	t.Helper()
	return listAll(t, viewer, f.groupPath+"/posts?", func(post group.GroupPost) string { return post.Body })
}

func TestCreatePost_RejectsInvalidRequests(t *testing.T) {
	t.Parallel()
	f := createGroupFixture(t)
	path := f.groupPath + "/posts"

	assert.Equal(t, "not_group_member", f.outsider.Post(t, path, apitest.Object{"body": "Hello"}).ErrorCode())
	assert.Equal(t, "required", f.member.Post(t, path, apitest.Object{"body": " \n"}).FieldErrors()["body"])
	assert.Equal(t, "job_unavailable", f.member.Post(t, path, apitest.Object{"jobId": uuid.New()}).FieldErrors()["jobId"])
}

func TestCreatePost_TakesOwnImageOnly(t *testing.T) {
	t.Parallel()
	f := createGroupFixture(t)
	image := model.Media{ID: model.NewID(), OwnerID: f.member.ID, Purpose: model.MediaPost}
	require.NoError(t, f.DB.Create(&image).Error)
	request := apitest.Object{"imageId": image.ID}

	post := apitest.Decode[group.GroupPost](t, f.member.Post(t, f.groupPath+"/posts", request))

	assert.Equal(t, "/media/"+image.ID.String(), post.ImageURL)
	assert.Equal(t, "invalid", f.owner.Post(t, f.groupPath+"/posts", request).FieldErrors()["imageId"])
}

func TestCreatePost_SharesJobUntilItIsDeleted(t *testing.T) {
	t.Parallel()
	f := createGroupFixture(t)
	sharedJob := f.CreateEmployer(t).CreateJob(t)

	post := apitest.Decode[group.GroupPost](t, f.member.Post(t, f.groupPath+"/posts", apitest.Object{"jobId": sharedJob.ID}))

	assert.Equal(t, sharedJob.Title, post.Job.Title)
	require.NoError(t, f.DB.Delete(&model.Job{}, "id = ?", sharedJob.ID).Error)
	assert.Nil(t, getGroupPost(t, f.owner, post).Job)
}

func TestCreatePost_KeepsLatestTextOfRetry(t *testing.T) {
	t.Parallel()
	f := createGroupFixture(t)
	postID, path := uuid.New(), f.groupPath+"/posts"

	f.member.Post(t, path, apitest.Object{"id": postID, "body": "First"}).RequireOK(t)
	f.member.Post(t, path, apitest.Object{"id": postID, "body": "Retry"}).RequireOK(t)

	assert.Equal(t, "id_in_use", f.owner.Post(t, path, apitest.Object{"id": postID, "body": "Other"}).ErrorCode())
	assert.Equal(t, []string{"Retry"}, f.listPostBodies(t, f.outsider))
}

func TestUpdatePost_AllowsAuthorOnly(t *testing.T) {
	t.Parallel()
	f := createGroupFixture(t)
	post := f.member.CreateGroupPost(t, f.groupID, "Junction 24")

	f.member.Put(t, buildGroupPostPath(post), apitest.Object{"body": "Junction 25"}).RequireOK(t)

	assert.Equal(t, "not_found", f.owner.Put(t, buildGroupPostPath(post), apitest.Object{"body": "Other"}).ErrorCode())
	edited := getGroupPost(t, f.owner, post)
	assert.Equal(t, "Junction 25", edited.Body)
	assert.True(t, edited.IsEdited)
}

func TestDeletePost_SucceedsOnRetry(t *testing.T) {
	t.Parallel()
	f := createGroupFixture(t)
	path := buildGroupPostPath(f.member.CreateGroupPost(t, f.groupID, "Mistake"))
	f.member.Delete(t, path).RequireOK(t)

	assert.Empty(t, f.member.Delete(t, path).ErrorCode())
}

func TestDeletePost_AllowsAuthorAndOwnerOnly(t *testing.T) {
	t.Parallel()
	f := createGroupFixture(t)
	ownerPost := f.owner.CreateGroupPost(t, f.groupID, "Rules")

	f.member.Delete(t, buildGroupPostPath(f.member.CreateGroupPost(t, f.groupID, "Mistake"))).RequireOK(t)
	f.owner.Delete(t, buildGroupPostPath(f.member.CreateGroupPost(t, f.groupID, "Spam"))).RequireOK(t)

	assert.Equal(t, "not_found", f.member.Delete(t, buildGroupPostPath(ownerPost)).ErrorCode())
	assert.Equal(t, []string{"Rules"}, f.listPostBodies(t, f.member))
}

func TestBlock_HidesPostsBothWays(t *testing.T) {
	t.Parallel()
	f := createGroupFixture(t)
	ownerPost := f.owner.CreateGroupPost(t, f.groupID, "By the owner")
	f.member.CreateGroupPost(t, f.groupID, "By the member")

	f.CreateBlock(t, f.owner, f.member)

	assert.Equal(t, []string{"By the owner"}, f.listPostBodies(t, f.owner))
	assert.Equal(t, []string{"By the member"}, f.listPostBodies(t, f.member))
	path := buildGroupPostPath(ownerPost)
	assert.Equal(t, map[string]int{"not_found": 4}, apitest.CountErrorCodes([]*apitest.Response{
		f.member.Get(t, path), f.member.Get(t, path+"/replies"), f.member.Put(t, path+"/like", nil),
		f.member.Post(t, path+"/replies", apitest.Object{"body": "Hello"}),
	}))
}

func TestSetLike_CountsEachDriverOnce(t *testing.T) {
	t.Parallel()
	f := createGroupFixture(t)
	post := f.owner.CreateGroupPost(t, f.groupID, "Layby is full")
	drivers := []*apitest.Client{f.owner, f.member, f.outsider}

	apitest.RunConcurrently(9, func(index int) *apitest.Response {
		return drivers[index%3].Put(t, buildGroupPostPath(post)+"/like", nil)
	})
	apitest.RunConcurrently(3, func(int) *apitest.Response { return f.member.Delete(t, buildGroupPostPath(post)+"/like") })

	assert.Equal(t, 2, getGroupPost(t, f.owner, post).LikeCount)
	assert.True(t, getGroupPost(t, f.owner, post).IsLiked)
	assert.False(t, getGroupPost(t, f.member, post).IsLiked)
}
