package integration

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/group"
	"highbeam/server/internal/model"
)

func TestCreateGroup_MakesCreatorOwner(t *testing.T) {
	t.Parallel()
	driver := apitest.NewServer(t).CreateDriver(t)

	created := apitest.Decode[group.GroupDetail](t, createLocalGroup(t, driver, "  Yorkshire   HGV ", apitest.Leeds))

	assert.Equal(t, "Yorkshire HGV", created.Name)
	assert.Equal(t, "Leeds", created.City.Name)
	assert.Equal(t, 1, created.MemberCount)
	assert.Equal(t, model.GroupRoleOwner, created.ViewerRole)
}

func TestCreateGroup_ValidatesFields(t *testing.T) {
	t.Parallel()
	driver := apitest.NewServer(t).CreateDriver(t)
	driver.CreateGroup(t, "Night Shift")
	type fieldErrors = map[string]string
	for name, testCase := range map[string]struct {
		body     apitest.Object
		expected fieldErrors
	}{
		"local without a city": {apitest.Object{"name": "Trampers", "scope": "local"}, fieldErrors{"cityId": "required"}},
		"unknown city":         {apitest.Object{"name": "Trampers", "scope": "local", "cityId": 1}, fieldErrors{"cityId": "invalid"}},
		"2 characters":         {apitest.Object{"name": "ab", "scope": "global"}, fieldErrors{"name": "too_short"}},
		"2 visible characters": {apitest.Object{"name": "a\u200b\u2060b", "scope": "global"}, fieldErrors{"name": "too_short"}},
		"3 characters":         {apitest.Object{"name": "ADR", "scope": "global"}, fieldErrors{}},
		"60 emoji":             {apitest.Object{"name": strings.Repeat("👨‍👩‍👧‍👦", 60), "scope": "global"}, fieldErrors{}},
		"61 characters":        {apitest.Object{"name": strings.Repeat("a", 61), "scope": "global"}, fieldErrors{"name": "too_long"}},
		"other case":           {apitest.Object{"name": "NIGHT shift", "scope": "global"}, fieldErrors{"name": "name_taken"}},
		"more spaces":          {apitest.Object{"name": " Night \u00a0Shift", "scope": "global"}, fieldErrors{"name": "name_taken"}},
		"no space":             {apitest.Object{"name": "NightShift", "scope": "global"}, fieldErrors{"name": "name_taken"}},
		"global with a city":   {apitest.Object{"name": "Night Shift", "scope": "global", "cityId": apitest.Leeds}, fieldErrors{"name": "name_taken"}},
	} {
		t.Run(name, func(t *testing.T) {
			response := driver.Post(t, "/groups", testCase.body)

			assert.Equal(t, testCase.expected, response.FieldErrors())
			assert.Equal(t, len(testCase.expected) == 0, response.ErrorCode() == "")
		})
	}
}

func TestCreateGroup_ScopesNameToCity(t *testing.T) {
	t.Parallel()
	driver := apitest.NewServer(t).CreateDriver(t)
	driver.CreateGroup(t, "Night Shift")

	createLocalGroup(t, driver, "Night Shift", apitest.Leeds).RequireOK(t)
	createLocalGroup(t, driver, "Night Shift", apitest.London).RequireOK(t)

	assert.Equal(t, "name_taken", createLocalGroup(t, driver, "night shift", apitest.Leeds).FieldErrors()["name"])
}

func TestCreateGroup_CreatesOneGroupForSimultaneousRequests(t *testing.T) {
	t.Parallel()
	f := createGroupFixture(t)
	drivers := []*apitest.Client{f.owner, f.member, f.outsider}

	responses := apitest.RunConcurrently(9, func(index int) *apitest.Response {
		return drivers[index%3].Post(t, "/groups", apitest.Object{"name": "Trampers", "scope": "global"})
	})

	assert.Equal(t, map[string]int{"": 1, "validation_failed": 8}, apitest.CountErrorCodes(responses))
	assert.Equal(t, 1, f.CountRows(t, "groups", "name = 'Trampers'"))
}

func TestCreateGroup_AcceptsRetryOfOwnerOnly(t *testing.T) {
	t.Parallel()
	f := createGroupFixture(t)
	request := apitest.Object{"id": uuid.New(), "name": "Trampers", "scope": "global"}
	f.owner.Post(t, "/groups", request).RequireOK(t)

	f.owner.Post(t, "/groups", request).RequireOK(t)
	request["name"] = "Shunters"

	assert.Equal(t, "id_in_use", f.member.Post(t, "/groups", request).ErrorCode())
	assert.Equal(t, 1, f.CountRows(t, "groups", "name = 'Trampers'"))
}

func TestUpdateGroup_ReplacesFields(t *testing.T) {
	t.Parallel()
	f := createGroupFixture(t)
	f.owner.Put(t, f.groupPath, apitest.Object{"name": "Leeds Nights", "scope": "local", "cityId": apitest.Leeds, "description": "Old"}).RequireOK(t)

	f.owner.Put(t, f.groupPath, apitest.Object{"name": "Trunkers", "scope": "global"}).RequireOK(t)

	expected := group.GroupSummary{ID: f.groupID, Name: "Trunkers", Scope: model.GroupGlobal, MemberCount: 2}
	assert.Equal(t, group.GroupDetail{GroupSummary: expected}, f.getGroup(t, f.outsider))
}

func TestUpdateGroup_RejectsMember(t *testing.T) {
	t.Parallel()
	f := createGroupFixture(t)

	response := f.member.Put(t, f.groupPath, apitest.Object{"name": "Trunkers", "scope": "global"})

	assert.Equal(t, "not_group_owner", response.ErrorCode())
}

func TestSetDerivedFields_IgnoresCaseAndSpacing(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		original := model.Group{Name: rapid.StringMatching(`[a-zäéłжσ0-9]{3,20}`).Draw(t, "name")}
		var variant model.Group
		for _, character := range original.Name {
			variant.Name += rapid.SampledFrom([]string{string(character), strings.ToUpper(string(character))}).Draw(t, "letter") +
				rapid.SampledFrom([]string{"", " ", "  ", "\u00a0", "\u3000", "\u200b"}).Draw(t, "spacing")
		}

		group.SetDerivedFields(&original)
		group.SetDerivedFields(&variant)

		assert.Equal(t, original.NameHash, variant.NameHash)
	})
}
