package integration

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/group"
)

func listReplyBodies(t *testing.T, viewer *apitest.Client, post group.GroupPost) []string {
	t.Helper()
	return listAll(t, viewer, buildGroupPostPath(post)+"/replies?", func(reply group.GroupReply) string { return reply.Body })
}

func (f groupFixture) listNotificationTitles(t *testing.T, recipient *apitest.Client) []string {
	t.Helper()
	var titles []string
	require.NoError(t, f.DB.Table("notifications").Where("user_id = ?", recipient.ID).Order("id").Pluck("title", &titles).Error)
	return titles
}

func TestCreateReply_NotifiesAuthorAndEarlierRepliers(t *testing.T) {
	t.Parallel()
	f := createGroupFixture(t)
	post := f.owner.CreateGroupPost(t, f.groupID, "Any parking near Dover?")

	f.member.CreateGroupReply(t, post.ID, "Try Ashford")
	f.owner.CreateGroupReply(t, post.ID, "Thanks")

	assert.Equal(t, []string{"Tomasz Kowal replied to your post"}, f.listNotificationTitles(t, f.owner))
	assert.Equal(t, []string{"Amara Okafor also replied to a post"}, f.listNotificationTitles(t, f.member))
}

func TestCreateReply_IsolatesRightToLeftNameInNotification(t *testing.T) {
	t.Parallel()
	f := createGroupFixture(t)
	require.NoError(t, f.DB.Table("users").Where("id = ?", f.member.ID).Update("display_name", "نور").Error)
	post := f.owner.CreateGroupPost(t, f.groupID, "Any parking near Dover?")

	f.member.CreateGroupReply(t, post.ID, "Try Ashford")

	assert.Equal(t, []string{"\u2068نور\u2069 replied to your post"}, f.listNotificationTitles(t, f.owner))
}

func TestCreateReply_CountsRetryOnce(t *testing.T) {
	t.Parallel()
	f := createGroupFixture(t)
	post := f.owner.CreateGroupPost(t, f.groupID, "Any parking near Dover?")
	request := apitest.Object{"id": uuid.New(), "body": "Try Ashford"}

	responses := apitest.RunConcurrently(3, func(int) *apitest.Response {
		return f.member.Post(t, buildGroupPostPath(post)+"/replies", request)
	})

	assert.Equal(t, map[string]int{"": 3}, apitest.CountErrorCodes(responses))
	assert.Equal(t, 1, getGroupPost(t, f.owner, post).ReplyCount)
	assert.Len(t, f.listNotificationTitles(t, f.owner), 1)
}

func TestCreateReply_RequiresMembership(t *testing.T) {
	t.Parallel()
	f := createGroupFixture(t)
	post := f.owner.CreateGroupPost(t, f.groupID, "Any parking near Dover?")

	response := f.outsider.Post(t, buildGroupPostPath(post)+"/replies", apitest.Object{"body": "Try Ashford"})

	assert.Equal(t, "not_group_member", response.ErrorCode())
}

func TestListReplies_OmitsBlockedAuthors(t *testing.T) {
	t.Parallel()
	f := createGroupFixture(t)
	post := f.owner.CreateGroupPost(t, f.groupID, "Any parking near Dover?")
	f.owner.CreateGroupReply(t, post.ID, "First")
	f.member.CreateGroupReply(t, post.ID, "Second")
	f.owner.CreateGroupReply(t, post.ID, "Third")

	f.CreateBlock(t, f.outsider, f.member)

	assert.Equal(t, []string{"Third", "Second", "First"}, listReplyBodies(t, f.owner, post))
	assert.Equal(t, []string{"Third", "First"}, listReplyBodies(t, f.outsider, post))
}

func TestDeleteReply_RetryIsCountedOnce(t *testing.T) {
	t.Parallel()
	f := createGroupFixture(t)
	post := f.member.CreateGroupPost(t, f.groupID, "Any parking near Dover?")
	f.owner.CreateGroupReply(t, post.ID, "Try Ashford")
	path := "/group-replies/" + f.member.CreateGroupReply(t, post.ID, "Mistake").ID.String()

	f.member.Delete(t, path).RequireOK(t)
	f.member.Delete(t, path).RequireOK(t)

	assert.Equal(t, 1, getGroupPost(t, f.owner, post).ReplyCount)
}

func TestDeleteReply_AllowsAuthorAndOwnerOnly(t *testing.T) {
	t.Parallel()
	f := createGroupFixture(t)
	post := f.member.CreateGroupPost(t, f.groupID, "Any parking near Dover?")
	createReplyPath := func(author *apitest.Client, body string) string {
		return "/group-replies/" + author.CreateGroupReply(t, post.ID, body).ID.String()
	}

	f.member.Delete(t, createReplyPath(f.member, "Mistake")).RequireOK(t)
	f.owner.Delete(t, createReplyPath(f.member, "Spam")).RequireOK(t)

	assert.Equal(t, "not_found", f.member.Delete(t, createReplyPath(f.owner, "Try Ashford")).ErrorCode())
	assert.Equal(t, []string{"Try Ashford"}, listReplyBodies(t, f.owner, post))
	assert.Equal(t, 1, getGroupPost(t, f.owner, post).ReplyCount)
}
