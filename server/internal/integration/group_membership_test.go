package integration

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/group"
	"highbeam/server/internal/model"
)

func TestMemberCount_IsExactAfterSimultaneousJoinsAndLeaves(t *testing.T) {
	t.Parallel()
	f := createGroupFixture(t)
	f.CreateDriver(t).Put(t, f.groupPath+"/membership", nil).RequireOK(t)
	drivers := []*apitest.Client{f.owner, f.member, f.outsider, f.CreateDriver(t), f.CreateDriver(t)}

	responses := apitest.RunConcurrently(40, func(index int) *apitest.Response {
		if index%2 == 0 {
			return drivers[index%len(drivers)].Put(t, f.groupPath+"/membership", nil)
		}
		return drivers[index%len(drivers)].Delete(t, f.groupPath+"/membership")
	})

	assert.Equal(t, map[string]int{"": 40}, apitest.CountErrorCodes(responses))
	assert.Equal(t, f.CountRows(t, "group_members", "true"), f.getGroup(t, f.owner).MemberCount)
	assert.Equal(t, 1, f.CountRows(t, "group_members", "role = 'owner' AND user_id = (SELECT owner_id FROM groups)"))
}

func TestJoinGroup_StopsAtMembershipLimit(t *testing.T) {
	t.Parallel()
	f := createGroupFixture(t)
	require.NoError(t, f.DB.Exec(`WITH created AS (
			INSERT INTO groups (id, name, scope, owner_id, member_count, name_hash, search_terms, created_at)
			SELECT gen_random_uuid(), number::text, 'global', ?, 1, int4send(number), '{}', now()
			FROM generate_series(1, ?::int) number RETURNING id, owner_id)
		INSERT INTO group_members SELECT id, owner_id, 'owner', now() FROM created`, f.outsider.ID, group.MaxMembershipCount).Error)

	assert.Equal(t, "group_limit_reached", f.outsider.Put(t, f.groupPath+"/membership", nil).ErrorCode())
}

func TestLeaveGroup_PassesOwnershipToLongestStandingMember(t *testing.T) {
	t.Parallel()
	f := createGroupFixture(t)
	f.outsider.Put(t, f.groupPath+"/membership", nil).RequireOK(t)

	f.owner.Delete(t, f.groupPath+"/membership").RequireOK(t)

	assert.Equal(t, model.GroupRoleOwner, f.getGroup(t, f.member).ViewerRole)
	assert.Equal(t, model.GroupRoleMember, f.getGroup(t, f.outsider).ViewerRole)
}

func TestLeaveGroup_SkipsSuspendedSuccessor(t *testing.T) {
	t.Parallel()
	f := createGroupFixture(t)
	f.outsider.Put(t, f.groupPath+"/membership", nil).RequireOK(t)
	require.NoError(t, f.DB.Model(&f.member.User).Update("suspended_at", f.Clock.Now()).Error)

	f.owner.Delete(t, f.groupPath+"/membership").RequireOK(t)

	assert.Equal(t, model.GroupRoleOwner, f.getGroup(t, f.outsider).ViewerRole)
}

func TestLeaveGroup_DeletesGroupWithLastMember(t *testing.T) {
	t.Parallel()
	f := createGroupFixture(t)
	f.owner.CreateGroupPost(t, f.groupID, "Layby is full")

	for _, driver := range []*apitest.Client{f.owner, f.member, f.member} {
		driver.Delete(t, f.groupPath+"/membership").RequireOK(t)
	}

	assert.Equal(t, "not_found", f.owner.Get(t, f.groupPath).ErrorCode())
	assert.Zero(t, f.CountRows(t, "group_posts", "true"))
}

func TestRemoveMember_BansForThirtyDays(t *testing.T) {
	t.Parallel()
	f := createGroupFixture(t)

	f.owner.Delete(t, f.groupPath+"/members/"+f.member.ID.String()).RequireOK(t)

	assert.Equal(t, 1, f.getGroup(t, f.owner).MemberCount)
	assert.Equal(t, "removed_from_group", f.member.Put(t, f.groupPath+"/membership", nil).ErrorCode())
	f.Clock.Advance(30 * 24 * time.Hour)
	f.member.RenewSession(t)
	f.member.Put(t, f.groupPath+"/membership", nil).RequireOK(t)
}

func TestRemoveMember_ProtectsOwner(t *testing.T) {
	t.Parallel()
	f := createGroupFixture(t)
	path := f.groupPath + "/members/" + f.owner.ID.String()

	assert.Equal(t, "not_group_owner", f.member.Delete(t, path).ErrorCode())
	assert.Equal(t, "cannot_remove_owner", f.owner.Delete(t, path).ErrorCode())
}

func TestListMembers_ListsUnblockedMembersInJoinOrder(t *testing.T) {
	t.Parallel()
	f := createGroupFixture(t)
	blocked := f.CreateDriver(t, apitest.UserOptions{Name: "Sam Moyo"})
	blocked.Put(t, f.groupPath+"/membership", nil).RequireOK(t)
	f.outsider.Put(t, f.groupPath+"/membership", nil).RequireOK(t)
	f.CreateBlock(t, blocked, f.member)
	f.CreateConnection(t, f.owner, f.member)

	members := listAll(t, f.member, f.groupPath+"/members?", func(member group.GroupMember) string {
		return member.User.DisplayName + " " + string(member.Role) + " " + string(member.State)
	})

	assert.Equal(t, []string{"Amara Okafor owner connected", "Tomasz Kowal member unavailable", "Priya Sandhu member none"}, members)
}

func TestDeleteUserData_RemovesContentAndTransfersGroups(t *testing.T) {
	t.Parallel()
	f := createGroupFixture(t)
	f.owner.CreateGroup(t, "Tanker Talk")
	f.owner.CreateGroupPost(t, f.groupID, "Layby is full")
	keptPost := f.member.CreateGroupPost(t, f.groupID, "Showers work")
	f.owner.CreateGroupReply(t, keptPost.ID, "Thanks")
	f.owner.CreateGroupReply(t, keptPost.ID, "Good to know")
	f.owner.Put(t, buildGroupPostPath(keptPost)+"/like", nil).RequireOK(t)

	require.NoError(t, group.DeleteUserData(f.DB, f.owner.ID))

	keptPost.ViewerRole = model.GroupRoleOwner
	remainingPost := getGroupPost(t, f.member, keptPost)
	assert.Equal(t, keptPost, remainingPost)
	assert.Equal(t, 1, f.CountRows(t, "group_posts", "true"))
	assert.Equal(t, []string{"Night Shift"}, listGroupNames(t, f.member, "/groups?"))
	assert.Equal(t, 1, f.getGroup(t, f.member).MemberCount)
}
