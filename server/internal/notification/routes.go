package notification

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"highbeam/server/internal/access"
	"highbeam/server/internal/httpapi"
	"highbeam/server/internal/pagination"
)

// RegisterRoutes adds the inbox, settings and device operations to api.
func RegisterRoutes(api *httpapi.API, s *Service) {
	httpapi.Register(api, httpapi.Operation{
		ID: "listNotifications", Method: http.MethodGet, Path: "/notifications",
		Summary: "List the inbox, newest first", Tags: []string{"Notification"}, Audience: access.Members,
	}, s.handleList)
	httpapi.Register(api, httpapi.Operation{
		ID: "getUnreadNotificationCount", Method: http.MethodGet, Path: "/notifications/unread-count",
		Summary: "Count the unread notifications", Tags: []string{"Notification"}, Audience: access.Members,
	}, s.handleCountUnread)
	httpapi.Register(api, httpapi.Operation{
		ID: "markNotificationRead", Method: http.MethodPost, Path: "/notifications/{notificationId}/read",
		Summary: "Mark a notification as read", Tags: []string{"Notification"}, Audience: access.Members,
	}, s.handleMarkRead)
	httpapi.Register(api, httpapi.Operation{
		ID: "markAllNotificationsRead", Method: http.MethodPost, Path: "/notifications/read",
		Summary: "Mark every notification as read", Tags: []string{"Notification"}, Audience: access.Members,
	}, s.handleMarkAllRead)
	httpapi.Register(api, httpapi.Operation{
		ID: "getPushSettings", Method: http.MethodGet, Path: "/me/push-settings",
		Summary: "List the categories that are switched off", Tags: []string{"PushSettings"}, Audience: access.Members,
	}, s.handleGetSettings)
	httpapi.Register(api, httpapi.Operation{
		ID: "updatePushSetting", Method: http.MethodPost, Path: "/me/push-settings",
		Summary: "Switch a category on or off", Tags: []string{"PushSettings"}, Audience: access.Members,
	}, s.handleUpdateSetting)
	httpapi.Register(api, httpapi.Operation{
		ID: "registerPushToken", Method: http.MethodPut, Path: "/me/push-token",
		Summary: "Attach the phone's push token to the current session", Audience: access.SignedIn,
	}, s.handleRegisterDevice)
}

type notificationPath struct {
	NotificationID uuid.UUID `path:"notificationId"`
}

func (s *Service) handleList(ctx context.Context, input *pagination.Params) (*httpapi.Response[pagination.Page[InboxNotification]], error) {
	return httpapi.Respond(s.List(ctx, access.GetViewer(ctx).UserID, *input))
}

func (s *Service) handleCountUnread(ctx context.Context, _ *httpapi.NoInput) (*httpapi.Response[UnreadNotificationCount], error) {
	return httpapi.Respond(s.CountUnread(ctx, access.GetViewer(ctx).UserID))
}

func (s *Service) handleMarkRead(ctx context.Context, input *notificationPath) (*httpapi.NoContent, error) {
	return nil, s.MarkRead(ctx, access.GetViewer(ctx).UserID, input.NotificationID)
}

func (s *Service) handleMarkAllRead(ctx context.Context, _ *httpapi.NoInput) (*httpapi.NoContent, error) {
	return nil, s.MarkAllRead(ctx, access.GetViewer(ctx).UserID)
}

func (s *Service) handleGetSettings(ctx context.Context, _ *httpapi.NoInput) (*httpapi.Response[PushSettings], error) {
	return httpapi.Respond(s.GetSettings(ctx, access.GetViewer(ctx).UserID))
}

func (s *Service) handleUpdateSetting(ctx context.Context, input *httpapi.Request[UpdatePushSettingRequest]) (*httpapi.NoContent, error) {
	return nil, s.SetCategoryEnabled(ctx, access.GetViewer(ctx).UserID, input.Body.Category, input.Body.IsEnabled)
}

func (s *Service) handleRegisterDevice(ctx context.Context, input *httpapi.Request[RegisterPushTokenRequest]) (*httpapi.NoContent, error) {
	return nil, s.RegisterDevice(ctx, access.GetViewer(ctx).SessionID, input.Body)
}
