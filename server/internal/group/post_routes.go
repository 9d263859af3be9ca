package group

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"highbeam/server/internal/access"
	"highbeam/server/internal/httpapi"
	"highbeam/server/internal/pagination"
)

var (
	postTags = []string{"GroupPost"}
	// No query provides this tag: the app patches the liked post instead of refetching its lists.
	likeTags = []string{"GroupPostLike"}
)

// PostPath is exported because Huma reads the parameters of exported embedded types only.
type PostPath struct {
	PostID uuid.UUID `path:"postId"`
}

type postRequest[Body any] struct {
	PostPath
	Body Body
}

type postPageInput struct {
	PostPath
	pagination.Params
}

type replyInput struct {
	ReplyID uuid.UUID `path:"replyId"`
}

func registerPostRoutes(api *httpapi.API, s *Service) {
	httpapi.Register(api, httpapi.Operation{
		ID: "listGroupPosts", Method: http.MethodGet, Path: "/groups/{groupId}/posts",
		Summary: "List a group's posts", Tags: postTags, Audience: access.Drivers,
	}, s.handleListGroupPosts)
	httpapi.Register(api, httpapi.Operation{
		ID: "createGroupPost", Method: http.MethodPost, Path: "/groups/{groupId}/posts",
		Summary: "Post in a group", Tags: postTags, Audience: access.Drivers,
	}, s.handleCreateGroupPost)
	httpapi.Register(api, httpapi.Operation{
		ID: "getGroupPost", Method: http.MethodGet, Path: "/group-posts/{postId}",
		Summary: "Get a post", Tags: postTags, Audience: access.Drivers,
	}, s.handleGetGroupPost)
	httpapi.Register(api, httpapi.Operation{
		ID: "updateGroupPost", Method: http.MethodPut, Path: "/group-posts/{postId}",
		Summary: "Edit a post, as its author", Tags: postTags, Audience: access.Drivers,
	}, s.handleUpdateGroupPost)
	httpapi.Register(api, httpapi.Operation{
		ID: "deleteGroupPost", Method: http.MethodDelete, Path: "/group-posts/{postId}",
		Summary: "Delete a post, as its author or the owner", Tags: postTags, Audience: access.Drivers,
	}, s.handleDeleteGroupPost)
	httpapi.Register(api, httpapi.Operation{
		ID: "likeGroupPost", Method: http.MethodPut, Path: "/group-posts/{postId}/like",
		Summary: "Like a post", Tags: likeTags, Audience: access.Drivers,
	}, s.handleLikeGroupPost)
	httpapi.Register(api, httpapi.Operation{
		ID: "unlikeGroupPost", Method: http.MethodDelete, Path: "/group-posts/{postId}/like",
		Summary: "Remove a like", Tags: likeTags, Audience: access.Drivers,
	}, s.handleUnlikeGroupPost)
	httpapi.Register(api, httpapi.Operation{
		ID: "listGroupReplies", Method: http.MethodGet, Path: "/group-posts/{postId}/replies",
		Summary: "List a post's replies", Tags: postTags, Audience: access.Drivers,
	}, s.handleListGroupReplies)
	httpapi.Register(api, httpapi.Operation{
		ID: "createGroupReply", Method: http.MethodPost, Path: "/group-posts/{postId}/replies",
		Summary: "Reply to a post", Tags: postTags, Audience: access.Drivers,
	}, s.handleCreateGroupReply)
	httpapi.Register(api, httpapi.Operation{
		ID: "deleteGroupReply", Method: http.MethodDelete, Path: "/group-replies/{replyId}",
		Summary: "Delete a reply, as its author or the owner", Tags: postTags, Audience: access.Drivers,
	}, s.handleDeleteGroupReply)
}

func (s *Service) handleListGroupPosts(ctx context.Context, input *groupPageInput) (*httpapi.Response[pagination.Page[GroupPost]], error) {
	return httpapi.Respond(s.ListPosts(ctx, access.GetViewer(ctx), input.GroupID, input.Params))
}

func (s *Service) handleCreateGroupPost(ctx context.Context, input *groupRequest[CreateGroupPostRequest]) (*httpapi.Response[GroupPost], error) {
	return httpapi.Respond(s.CreatePost(ctx, access.GetViewer(ctx), input.GroupID, input.Body))
}

func (s *Service) handleGetGroupPost(ctx context.Context, input *PostPath) (*httpapi.Response[GroupPost], error) {
	return httpapi.Respond(s.GetPost(ctx, access.GetViewer(ctx), input.PostID))
}

func (s *Service) handleUpdateGroupPost(ctx context.Context, input *postRequest[GroupPostInput]) (*httpapi.Response[GroupPost], error) {
	return httpapi.Respond(s.UpdatePost(ctx, access.GetViewer(ctx), input.PostID, input.Body))
}

func (s *Service) handleDeleteGroupPost(ctx context.Context, input *PostPath) (*httpapi.NoContent, error) {
	return nil, s.DeletePost(ctx, access.GetViewer(ctx).UserID, input.PostID)
}

func (s *Service) handleLikeGroupPost(ctx context.Context, input *PostPath) (*httpapi.NoContent, error) {
	return nil, s.SetLike(ctx, access.GetViewer(ctx).UserID, input.PostID, true)
}

func (s *Service) handleUnlikeGroupPost(ctx context.Context, input *PostPath) (*httpapi.NoContent, error) {
	return nil, s.SetLike(ctx, access.GetViewer(ctx).UserID, input.PostID, false)
}

func (s *Service) handleListGroupReplies(ctx context.Context, input *postPageInput) (*httpapi.Response[pagination.Page[GroupReply]], error) {
	return httpapi.Respond(s.ListReplies(ctx, access.GetViewer(ctx).UserID, input.PostID, input.Params))
}

func (s *Service) handleCreateGroupReply(ctx context.Context, input *postRequest[CreateGroupReplyRequest]) (*httpapi.Response[GroupReply], error) {
	return httpapi.Respond(s.CreateReply(ctx, access.GetViewer(ctx).UserID, input.PostID, input.Body))
}

func (s *Service) handleDeleteGroupReply(ctx context.Context, input *replyInput) (*httpapi.NoContent, error) {
	return nil, s.DeleteReply(ctx, access.GetViewer(ctx).UserID, input.ReplyID)
}
