package apitest

import (
	"testing"

	"github.com/google/uuid"

	"highbeam/server/internal/group"
)

// CreateGroup returns a new global group that the client owns, and that members have joined in order.
func (c *Client) CreateGroup(t testing.TB, name string, members ...*Client) group.GroupDetail {
	t.Helper()
	created := Decode[group.GroupDetail](t, c.Post(t, "/groups", Object{"name": name, "scope": "global"}))
	for _, member := range members {
		member.Put(t, "/groups/"+created.ID.String()+"/membership", nil).RequireOK(t)
	}
	return created
}

// CreateGroupPost returns a new post by the client, who must be a member of groupID.
func (c *Client) CreateGroupPost(t testing.TB, groupID uuid.UUID, body string) group.GroupPost {
	t.Helper()
	return Decode[group.GroupPost](t, c.Post(t, "/groups/"+groupID.String()+"/posts", Object{"body": body}))
}

// CreateGroupReply returns a new reply by the client, who must be a member of the group of postID.
func (c *Client) CreateGroupReply(t testing.TB, postID uuid.UUID, body string) group.GroupReply {
	t.Helper()
	return Decode[group.GroupReply](t, c.Post(t, "/group-posts/"+postID.String()+"/replies", Object{"body": body}))
}
