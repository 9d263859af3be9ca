package business

import (
	"context"

	"github.com/google/uuid"

	"highbeam/server/internal/access"
	"highbeam/server/internal/httpapi"
	"highbeam/server/internal/pagination"
)

type pagePath struct {
	PageID uuid.UUID `path:"pageId"`
}

type pageRequest[Body any] struct {
	PageID uuid.UUID `path:"pageId"`
	Body   Body
}

type newsListInput struct {
	PageID uuid.UUID `path:"pageId"`
	pagination.Params
}

type newsPostPath struct {
	PostID uuid.UUID `path:"postId"`
}

type newsUpdateInput struct {
	PostID uuid.UUID `path:"postId"`
	Body   NewsPostInput
}

func (s *Service) handleSearchPages(ctx context.Context, input *SearchParams) (*httpapi.Response[pagination.Page[BusinessListing]], error) {
	return httpapi.Respond(s.SearchPages(ctx, access.GetViewer(ctx), *input))
}

func (s *Service) handleListOwnPages(ctx context.Context, _ *httpapi.NoInput) (*httpapi.Response[OwnPageList], error) {
	return httpapi.Respond(s.ListOwnPages(ctx, access.GetViewer(ctx).UserID))
}

func (s *Service) handleGetPage(ctx context.Context, input *pagePath) (*httpapi.Response[BusinessPageDetail], error) {
	return httpapi.Respond(s.GetPage(ctx, access.GetViewer(ctx).UserID, input.PageID))
}

func (s *Service) handleCreatePage(ctx context.Context, input *httpapi.Request[CreateBusinessPageRequest]) (*httpapi.Response[BusinessPageDetail], error) {
	return httpapi.Respond(s.CreateOwnPage(ctx, access.GetViewer(ctx).UserID, input.Body))
}

func (s *Service) handleUpdatePage(ctx context.Context, input *pageRequest[BusinessPageInput]) (*httpapi.Response[BusinessPageDetail], error) {
	return httpapi.Respond(s.UpdatePage(ctx, access.GetViewer(ctx).UserID, input.PageID, input.Body))
}

func (s *Service) handleDeletePage(ctx context.Context, input *pagePath) (*httpapi.NoContent, error) {
	return nil, s.DeletePage(ctx, access.GetViewer(ctx).UserID, input.PageID)
}

func (s *Service) handleFollowPage(ctx context.Context, input *pagePath) (*httpapi.NoContent, error) {
	return nil, s.FollowPage(ctx, access.GetViewer(ctx).UserID, input.PageID)
}

func (s *Service) handleUnfollowPage(ctx context.Context, input *pagePath) (*httpapi.NoContent, error) {
	return nil, s.UnfollowPage(ctx, access.GetViewer(ctx).UserID, input.PageID)
}

func (s *Service) handleListNewsPosts(ctx context.Context, input *newsListInput) (*httpapi.Response[pagination.Page[NewsPostSummary]], error) {
	return httpapi.Respond(s.ListNewsPosts(ctx, access.GetViewer(ctx).UserID, input.PageID, input.Params))
}

func (s *Service) handleCreateNewsPost(ctx context.Context, input *pageRequest[CreateNewsPostRequest]) (*httpapi.Response[NewsPostSummary], error) {
	return httpapi.Respond(s.CreateNewsPost(ctx, access.GetViewer(ctx).UserID, input.PageID, input.Body))
}

func (s *Service) handleUpdateNewsPost(ctx context.Context, input *newsUpdateInput) (*httpapi.NoContent, error) {
	return nil, s.UpdateNewsPost(ctx, access.GetViewer(ctx).UserID, input.PostID, input.Body)
}

func (s *Service) handleDeleteNewsPost(ctx context.Context, input *newsPostPath) (*httpapi.NoContent, error) {
	return nil, s.DeleteNewsPost(ctx, access.GetViewer(ctx).UserID, input.PostID)
}
