package hireme

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"highbeam/server/internal/access"
	"highbeam/server/internal/httpapi"
	"highbeam/server/internal/pagination"
)

type cardInput struct {
	CardID uuid.UUID `path:"cardId"`
}

type listInput struct {
	pagination.Params
	Filter
}

// RegisterRoutes adds the hire-me card operations to api.
func RegisterRoutes(api *httpapi.API, s *Service) {
	ownCardTags := []string{"OwnHireMeCard", "OwnProfile"}
	// Posting and renewing move a card to the top of the employers' list.
	postRateLimit := httpapi.RateLimit{Count: 30, Window: 24 * time.Hour}

	httpapi.Register(api, httpapi.Operation{
		ID: "listHireMeCards", Method: http.MethodGet, Path: "/hire-me-cards",
		Summary: "List the active cards that the employer can see", Tags: []string{"HireMeCard"}, Audience: access.Employers,
	}, s.handleList)
	httpapi.Register(api, httpapi.Operation{
		ID: "listOwnHireMeCards", Method: http.MethodGet, Path: "/me/hire-me-cards",
		Summary: "List the driver's cards, newest first", Tags: []string{"OwnHireMeCard"}, Audience: access.Drivers,
	}, s.handleListOwn)
	httpapi.Register(api, httpapi.Operation{
		ID: "createHireMeCard", Method: http.MethodPost, Path: "/me/hire-me-cards",
		Summary: "Post a card and withdraw the previous one", Tags: append(ownCardTags, "HiddenBusiness"),
		Audience: access.Drivers, Status: http.StatusCreated, RateLimit: postRateLimit,
	}, s.handleCreate)
	httpapi.Register(api, httpapi.Operation{
		ID: "renewHireMeCard", Method: http.MethodPost, Path: "/me/hire-me-cards/{cardId}/renew",
		Summary: "Make an active or expired card last 30 days from now", Tags: ownCardTags,
		Audience: access.Drivers, RateLimit: postRateLimit,
	}, s.handleRenew)
	httpapi.Register(api, httpapi.Operation{
		ID: "withdrawHireMeCard", Method: http.MethodPost, Path: "/me/hire-me-cards/{cardId}/withdraw",
		Summary: "Withdraw a card", Tags: ownCardTags, Audience: access.Drivers,
	}, s.handleWithdraw)
	httpapi.Register(api, httpapi.Operation{
		ID: "getHiddenBusinesses", Method: http.MethodGet, Path: "/me/hidden-businesses",
		Summary: "List the businesses that cannot see the driver's cards", Tags: []string{"HiddenBusiness"}, Audience: access.Drivers,
	}, s.handleGetHidden)
	httpapi.Register(api, httpapi.Operation{
		ID: "updateHiddenBusinesses", Method: http.MethodPut, Path: "/me/hidden-businesses",
		Summary: "Replace the businesses that cannot see the driver's cards", Tags: []string{"HiddenBusiness"}, Audience: access.Drivers,
	}, s.handleUpdateHidden)
}

func (s *Service) handleList(ctx context.Context, input *listInput) (*httpapi.Response[HireMeCardListingPage], error) {
	return httpapi.Respond(s.ListCards(ctx, access.GetViewer(ctx), input.Filter, input.Params))
}

func (s *Service) handleListOwn(ctx context.Context, params *pagination.Params) (*httpapi.Response[pagination.Page[OwnHireMeCard]], error) {
	return httpapi.Respond(s.ListOwnCards(ctx, access.GetViewer(ctx).UserID, *params))
}

func (s *Service) handleCreate(ctx context.Context, input *httpapi.Request[CreateHireMeCardRequest]) (*httpapi.Response[OwnHireMeCard], error) {
	return httpapi.Respond(s.CreateCard(ctx, access.GetViewer(ctx).UserID, input.Body))
}

func (s *Service) handleRenew(ctx context.Context, input *cardInput) (*httpapi.Response[OwnHireMeCard], error) {
	return httpapi.Respond(s.RenewCard(ctx, access.GetViewer(ctx).UserID, input.CardID))
}

func (s *Service) handleWithdraw(ctx context.Context, input *cardInput) (*httpapi.NoContent, error) {
	return nil, s.WithdrawCard(ctx, access.GetViewer(ctx).UserID, input.CardID)
}

func (s *Service) handleGetHidden(ctx context.Context, _ *httpapi.NoInput) (*httpapi.Response[HiddenBusinesses], error) {
	return httpapi.Respond(s.GetHiddenBusinesses(ctx, access.GetViewer(ctx).UserID))
}

func (s *Service) handleUpdateHidden(ctx context.Context, input *httpapi.Request[HiddenBusinessesRequest]) (*httpapi.NoContent, error) {
	return nil, s.UpdateHiddenBusinesses(ctx, access.GetViewer(ctx).UserID, input.Body.HiddenPageIDs)
}
