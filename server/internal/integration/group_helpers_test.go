package integration

import (
	"testing"

	"github.com/google/uuid"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/group"
	"highbeam/server/internal/pagination"
)

// groupFixture is a group with an owner and a member, and a driver outside it.
type groupFixture struct {
	*apitest.Server
	owner, member, outsider *apitest.Client
	groupID                 uuid.UUID
	groupPath               string
}

func createGroupFixture(t *testing.T) groupFixture {
	t.Helper()
	server := apitest.NewServer(t)
	f := groupFixture{
		Server:   server,
		owner:    server.CreateDriver(t, apitest.UserOptions{Name: "Amara Okafor"}),
		member:   server.CreateDriver(t, apitest.UserOptions{Name: "Tomasz Kowal"}),
		outsider: server.CreateDriver(t, apitest.UserOptions{Name: "Priya Sandhu"}),
	}
	f.groupID = f.owner.CreateGroup(t, "Night Shift", f.member).ID
	f.groupPath = "/groups/" + f.groupID.String()
	return f
}

func (f groupFixture) getGroup(t *testing.T, viewer *apitest.Client) group.GroupDetail {
	t.Helper()
	return apitest.Decode[group.GroupDetail](t, viewer.Get(t, f.groupPath))
}

func buildGroupPostPath(post group.GroupPost) string {
	return "/group-posts/" + post.ID.String()
}

func getGroupPost(t *testing.T, viewer *apitest.Client, post group.GroupPost) group.GroupPost {
	t.Helper()
	return apitest.Decode[group.GroupPost](t, viewer.Get(t, buildGroupPostPath(post)))
}

// listAll follows every cursor of path, which must end in a query, and returns getValue of each item.
func listAll[Item any](t *testing.T, viewer *apitest.Client, path string, getValue func(Item) string) []string {
	t.Helper()
	values := []string{}
	for cursor := ""; ; {
		page := apitest.Decode[pagination.Page[Item]](t, viewer.Get(t, path+"&limit=2&cursor="+cursor))
		for _, item := range page.Items {
			values = append(values, getValue(item))
		}
		if cursor = page.NextCursor; cursor == "" {
			return values
		}
	}
}

func listGroupNames(t *testing.T, viewer *apitest.Client, path string) []string {
	t.Helper()
	return listAll(t, viewer, path, func(item group.GroupSummary) string { return item.Name })
}

func createLocalGroup(t *testing.T, owner *apitest.Client, name string, cityID int32) *apitest.Response {
	t.Helper()
	return owner.Post(t, "/groups", apitest.Object{"name": name, "scope": "local", "cityId": cityID})
}
