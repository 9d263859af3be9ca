package contract

import (
	"net/http"

	"github.com/google/uuid"

	"highbeam/server/internal/apitest"
)

// The driver owns the group and wrote the post and the reply. The peer is a member, and otherDriver is not.
var groupCases = caseTable{
	"listFeed":             {expected: anyDriver},
	"listGroups":           {expected: anyDriver},
	"listGroupSuggestions": {expected: anyDriver},
	"getGroup":             {expected: anyDriver},
	"createGroup":          {anyDriver, requestGroupSave},
	"updateGroup":          {onlyInGroup, requestGroupSave},

	"joinGroup":         {expected: anyDriver},
	"leaveGroup":        {expected: anyDriver},
	"listGroupMembers":  {expected: anyDriver},
	"removeGroupMember": {expected: onlyInGroup},

	"listGroupPosts":  {expected: anyDriver},
	"getGroupPost":    {expected: anyDriver},
	"createGroupPost": {onlyInGroup, sendBody(object{"body": "The M62 is clear."})},
	"updateGroupPost": {onlyDriver, sendBody(object{"body": "The M62 is shut."})},
	"deleteGroupPost": {expected: onlyDriver},
	"likeGroupPost":   {expected: anyDriver},
	"unlikeGroupPost": {expected: anyDriver},

	"listGroupReplies": {expected: anyDriver},
	"createGroupReply": {onlyInGroup, sendBody(object{"body": "Thanks."})},
	"deleteGroupReply": {expected: onlyDriver},
}

var onlyInGroup = anyDriver.override(http.StatusForbidden, otherDriver)

func requestGroupSave(*fixture) request {
	return request{body: object{"name": buildUniqueName(), "scope": "local", "cityId": apitest.Leeds}}
}

func (f *fixture) getGroupID() uuid.UUID {
	return memoize(f, "group", func() uuid.UUID { return f.getDriver().CreateGroup(f.t, buildUniqueName(), f.getPeer()).ID })
}

func (f *fixture) getGroupPostID() uuid.UUID {
	return memoize(f, "groupPost", func() uuid.UUID { return f.getDriver().CreateGroupPost(f.t, f.getGroupID(), "Fog on the M1.").ID })
}

func (f *fixture) getReplyID() uuid.UUID {
	return memoize(f, "reply", func() uuid.UUID { return f.getDriver().CreateGroupReply(f.t, f.getGroupPostID(), "It has lifted.").ID })
}
