package integration

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"highbeam/server/internal/apitest"
)

func createGroupDiscoveryFixture(t *testing.T) groupFixture {
	t.Helper()
	f := createGroupFixture(t)
	createLocalGroup(t, f.owner, "Yorkshire HGV", apitest.Bradford).RequireOK(t)
	createLocalGroup(t, f.owner, "Hafen Fahrer Süd", apitest.Hamburg).RequireOK(t)
	f.member.CreateGroup(t, "Tanker Talk")
	return f
}

func TestListGroups_AppliesFilter(t *testing.T) {
	t.Parallel()
	f := createGroupDiscoveryFixture(t)
	for filter, expected := range map[string][]string{
		"joined": {"Tanker Talk", "Night Shift"},
		"nearby": {"Yorkshire HGV"},
		"global": {"Night Shift", "Tanker Talk"},
		"all":    {"Night Shift", "Tanker Talk", "Hafen Fahrer Süd", "Yorkshire HGV"},
	} {
		assert.Equal(t, expected, listGroupNames(t, f.member, "/groups?filter="+filter), filter)
	}
}

func TestListGroups_SearchesNameAndCity(t *testing.T) {
	t.Parallel()
	f := createGroupDiscoveryFixture(t)
	for query, expected := range map[string][]string{
		" SHIFT  night": {"Night Shift"},
		"nightshift":    {"Night Shift"},
		"yorkshre":      {"Yorkshire HGV"},
		"sud hamb":      {"Hafen Fahrer Süd"},
		"%":             {},
	} {
		assert.Equal(t, expected, listGroupNames(t, f.outsider, "/groups?query="+url.QueryEscape(query)), query)
	}
}

func TestListSuggestions_ListsUnjoinedNearbyGroupsFirst(t *testing.T) {
	t.Parallel()
	f := createGroupDiscoveryFixture(t)

	assert.Equal(t, []string{"Yorkshire HGV", "Night Shift", "Tanker Talk"}, listGroupNames(t, f.outsider, "/group-suggestions?"))
	assert.Equal(t, []string{"Yorkshire HGV"}, listGroupNames(t, f.member, "/group-suggestions?"))
}

func TestRoutes_RefuseEmployer(t *testing.T) {
	t.Parallel()
	f := createGroupFixture(t)
	employer := f.CreateEmployer(t)
	post := f.owner.CreateGroupPost(t, f.groupID, "Layby is full")
	parameters := strings.NewReplacer(":groupId", f.groupID.String(), ":postId", post.ID.String(),
		":replyId", f.member.CreateGroupReply(t, post.ID, "Thanks").ID.String(), ":userId", f.member.ID.String())

	routeCount := 0
	for _, route := range f.Router.GetRoutes() {
		if route.Method != http.MethodHead && (strings.HasPrefix(route.Path, "/group") || route.Path == "/feed") {
			response := employer.SendJSON(t, route.Method, parameters.Replace(route.Path), nil)
			assert.Equal(t, "forbidden", response.ErrorCode(), "%s %s", route.Method, route.Path)
			routeCount++
		}
	}
	assert.GreaterOrEqual(t, routeCount, 20)
}
