package business

import (
	"net/http"
	"time"

	"highbeam/server/internal/access"
	"highbeam/server/internal/httpapi"
)

// RegisterRoutes adds the directory operations to api.
func RegisterRoutes(api *httpapi.API, s *Service) {
	httpapi.Register(api, httpapi.Operation{
		ID: "listBusinessPages", Method: http.MethodGet, Path: "/business-pages",
		Summary: "Search the directory", Tags: []string{"BusinessPage"}, Audience: access.Members,
	}, s.handleSearchPages)
	httpapi.Register(api, httpapi.Operation{
		ID: "listOwnPages", Method: http.MethodGet, Path: "/me/pages",
		Summary: "List the employer's business pages", Tags: []string{"BusinessPage", "Job"}, Audience: access.Employers,
	}, s.handleListOwnPages)
	httpapi.Register(api, httpapi.Operation{
		ID: "getBusinessPage", Method: http.MethodGet, Path: "/business-pages/{pageId}",
		Summary: "Get a business page", Tags: []string{"BusinessPage", "Job"}, Audience: access.Members,
	}, s.handleGetPage)
	httpapi.Register(api, httpapi.Operation{
		ID: "createBusinessPage", Method: http.MethodPost, Path: "/business-pages",
		Summary: "Add a business page", Tags: []string{"BusinessPage"}, Audience: access.Employers,
	}, s.handleCreatePage)
	httpapi.Register(api, httpapi.Operation{
		ID: "updateBusinessPage", Method: http.MethodPut, Path: "/business-pages/{pageId}",
		Summary: "Edit a business page", Tags: []string{"BusinessPage", "NewsPost", "Job"}, Audience: access.Employers,
	}, s.handleUpdatePage)
	httpapi.Register(api, httpapi.Operation{
		ID: "deleteBusinessPage", Method: http.MethodDelete, Path: "/business-pages/{pageId}",
		Summary: "Delete a business page with its news and past jobs", Tags: []string{"BusinessPage", "Job"}, Audience: access.Employers,
	}, s.handleDeletePage)
	httpapi.Register(api, httpapi.Operation{
		ID: "followBusinessPage", Method: http.MethodPut, Path: "/business-pages/{pageId}/follow",
		Summary: "Add a page's news to the Feed", Tags: []string{"BusinessPage", "Feed"}, Audience: access.Drivers,
	}, s.handleFollowPage)
	httpapi.Register(api, httpapi.Operation{
		ID: "unfollowBusinessPage", Method: http.MethodDelete, Path: "/business-pages/{pageId}/follow",
		Summary: "Remove a page's news from the Feed", Tags: []string{"BusinessPage", "Feed"}, Audience: access.Drivers,
	}, s.handleUnfollowPage)
	httpapi.Register(api, httpapi.Operation{
		ID: "listNewsPosts", Method: http.MethodGet, Path: "/business-pages/{pageId}/news-posts",
		Summary: "List a page's news, newest first", Tags: []string{"NewsPost"}, Audience: access.Members,
	}, s.handleListNewsPosts)
	httpapi.Register(api, httpapi.Operation{
		ID: "createNewsPost", Method: http.MethodPost, Path: "/business-pages/{pageId}/news-posts",
		Summary: "Post news on a page", Tags: []string{"NewsPost"}, Audience: access.Employers,
		RateLimit: httpapi.RateLimit{Count: 30, Window: time.Hour},
	}, s.handleCreateNewsPost)
	httpapi.Register(api, httpapi.Operation{
		ID: "updateNewsPost", Method: http.MethodPut, Path: "/news-posts/{postId}",
		Summary: "Edit a news post", Tags: []string{"NewsPost"}, Audience: access.Employers,
	}, s.handleUpdateNewsPost)
	httpapi.Register(api, httpapi.Operation{
		ID: "deleteNewsPost", Method: http.MethodDelete, Path: "/news-posts/{postId}",
		Summary: "Delete a news post", Tags: []string{"NewsPost"}, Audience: access.Employers,
	}, s.handleDeleteNewsPost)
}
