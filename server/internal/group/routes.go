package group

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"highbeam/server/internal/access"
	"highbeam/server/internal/httpapi"
	"highbeam/server/internal/pagination"
)

var (
	groupTags = []string{"Group"}
	// A post carries its group's name and the caller's role in it.
	groupAndPostTags = []string{"Group", "GroupPost"}
)

// GroupPath is exported because Huma reads the parameters of exported embedded types only.
type GroupPath struct {
	GroupID uuid.UUID `path:"groupId"`
}

type groupRequest[Body any] struct {
	GroupPath
	Body Body
}

type groupPageInput struct {
	GroupPath
	pagination.Params
}

type memberInput struct {
	GroupPath
	UserID uuid.UUID `path:"userId"`
}

// RegisterRoutes adds the operations on groups, members, posts and replies to api.
func RegisterRoutes(api *httpapi.API, s *Service) {
	httpapi.Register(api, httpapi.Operation{
		ID: "listGroups", Method: http.MethodGet, Path: "/groups",
		Summary: "List or search groups", Tags: groupTags, Audience: access.Drivers,
	}, s.handleListGroups)
	httpapi.Register(api, httpapi.Operation{
		ID: "listGroupSuggestions", Method: http.MethodGet, Path: "/group-suggestions",
		Summary: "List popular groups to join", Tags: groupTags, Audience: access.Drivers,
	}, s.handleListGroupSuggestions)
	httpapi.Register(api, httpapi.Operation{
		ID: "createGroup", Method: http.MethodPost, Path: "/groups",
		Summary: "Create a group", Tags: groupTags, Audience: access.Drivers,
		RateLimit: httpapi.RateLimit{Count: 30, Window: time.Hour},
	}, s.handleCreateGroup)
	httpapi.Register(api, httpapi.Operation{
		ID: "getGroup", Method: http.MethodGet, Path: "/groups/{groupId}",
		Summary: "Get a group", Tags: groupTags, Audience: access.Drivers,
	}, s.handleGetGroup)
	httpapi.Register(api, httpapi.Operation{
		ID: "updateGroup", Method: http.MethodPut, Path: "/groups/{groupId}",
		Summary: "Edit a group, as its owner", Tags: groupAndPostTags, Audience: access.Drivers,
	}, s.handleUpdateGroup)
	httpapi.Register(api, httpapi.Operation{
		ID: "joinGroup", Method: http.MethodPut, Path: "/groups/{groupId}/membership",
		Summary: "Join a group", Tags: groupAndPostTags, Audience: access.Drivers,
	}, s.handleJoinGroup)
	httpapi.Register(api, httpapi.Operation{
		ID: "leaveGroup", Method: http.MethodDelete, Path: "/groups/{groupId}/membership",
		Summary: "Leave a group", Tags: groupAndPostTags, Audience: access.Drivers,
	}, s.handleLeaveGroup)
	httpapi.Register(api, httpapi.Operation{
		ID: "listGroupMembers", Method: http.MethodGet, Path: "/groups/{groupId}/members",
		Summary: "List a group's members", Tags: []string{"Group", "Connection"}, Audience: access.Drivers,
	}, s.handleListGroupMembers)
	httpapi.Register(api, httpapi.Operation{
		ID: "removeGroupMember", Method: http.MethodDelete, Path: "/groups/{groupId}/members/{userId}",
		Summary: "Remove a member, as the owner", Tags: groupTags, Audience: access.Drivers,
	}, s.handleRemoveGroupMember)
	registerPostRoutes(api, s)
}

func (s *Service) handleListGroups(ctx context.Context, input *ListGroupsInput) (*httpapi.Response[pagination.Page[GroupSummary]], error) {
	return httpapi.Respond(s.ListGroups(ctx, access.GetViewer(ctx), *input))
}

func (s *Service) handleListGroupSuggestions(ctx context.Context, _ *httpapi.NoInput) (*httpapi.Response[GroupSuggestions], error) {
	return httpapi.Respond(s.ListSuggestions(ctx, access.GetViewer(ctx)))
}

func (s *Service) handleCreateGroup(ctx context.Context, input *httpapi.Request[CreateGroupRequest]) (*httpapi.Response[GroupDetail], error) {
	return httpapi.Respond(s.CreateGroup(ctx, access.GetViewer(ctx).UserID, input.Body))
}

func (s *Service) handleGetGroup(ctx context.Context, input *GroupPath) (*httpapi.Response[GroupDetail], error) {
	return httpapi.Respond(s.GetGroup(ctx, access.GetViewer(ctx).UserID, input.GroupID))
}

func (s *Service) handleUpdateGroup(ctx context.Context, input *groupRequest[GroupInput]) (*httpapi.Response[GroupDetail], error) {
	return httpapi.Respond(s.UpdateGroup(ctx, access.GetViewer(ctx).UserID, input.GroupID, input.Body))
}

func (s *Service) handleJoinGroup(ctx context.Context, input *GroupPath) (*httpapi.NoContent, error) {
	return nil, s.JoinGroup(ctx, access.GetViewer(ctx).UserID, input.GroupID)
}

func (s *Service) handleLeaveGroup(ctx context.Context, input *GroupPath) (*httpapi.NoContent, error) {
	return nil, s.LeaveGroup(ctx, access.GetViewer(ctx).UserID, input.GroupID)
}

func (s *Service) handleListGroupMembers(ctx context.Context, input *groupPageInput) (*httpapi.Response[pagination.Page[GroupMember]], error) {
	return httpapi.Respond(s.ListMembers(ctx, access.GetViewer(ctx), input.GroupID, input.Params))
}

func (s *Service) handleRemoveGroupMember(ctx context.Context, input *memberInput) (*httpapi.NoContent, error) {
	return nil, s.RemoveMember(ctx, access.GetViewer(ctx).UserID, input.GroupID, input.UserID)
}
