package integration

import (
	"maps"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/business"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
)

func buildPagePath(pageID uuid.UUID) string {
	return "/business-pages/" + pageID.String()
}

func buildPageRequest(overrides apitest.Object) apitest.Object {
	request := apitest.Object{"name": "Pennine Freight", "category": "logistics", "cityId": apitest.Leeds}
	maps.Copy(request, overrides)
	return request
}

func createPage(t *testing.T, owner *apitest.Client, overrides apitest.Object) business.BusinessPageDetail {
	t.Helper()
	return apitest.Decode[business.BusinessPageDetail](t, owner.Post(t, "/business-pages", buildPageRequest(overrides)))
}

func getPage(t *testing.T, viewer *apitest.Client, pageID uuid.UUID) business.BusinessPageDetail {
	t.Helper()
	return apitest.Decode[business.BusinessPageDetail](t, viewer.Get(t, buildPagePath(pageID)))
}

func createPagePost(t *testing.T, owner *apitest.Client, request apitest.Object) business.NewsPostSummary {
	t.Helper()
	return apitest.Decode[business.NewsPostSummary](t, owner.Post(t, buildPagePath(owner.Page.ID)+"/news-posts", request))
}

func listPagePosts(t *testing.T, owner *apitest.Client, query string) pagination.Page[business.NewsPostSummary] {
	t.Helper()
	return apitest.Decode[pagination.Page[business.NewsPostSummary]](t, owner.Get(t, buildPagePath(owner.Page.ID)+"/news-posts?"+query))
}

func createImage(t *testing.T, owner *apitest.Client, purpose model.MediaPurpose) uuid.UUID {
	t.Helper()
	image := model.Media{ID: model.NewID(), OwnerID: owner.ID, Purpose: purpose}
	require.NoError(t, owner.Server.DB.Create(&image).Error)
	return image.ID
}

func searchPages(t *testing.T, viewer *apitest.Client, query string) (names []string, nextCursor string) {
	t.Helper()
	page := apitest.Decode[pagination.Page[business.BusinessListing]](t, viewer.Get(t, "/business-pages?"+query))
	for _, item := range page.Items {
		names = append(names, item.Name)
	}
	return names, page.NextCursor
}
