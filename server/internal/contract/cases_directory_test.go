package contract

import (
	"github.com/google/uuid"

	"highbeam/server/internal/apitest"
)

var directoryCases = caseTable{
	"listBusinessPages":    {expected: anyMember},
	"getBusinessPage":      {expected: anyMember},
	"followBusinessPage":   {expected: anyDriver},
	"unfollowBusinessPage": {expected: anyDriver},

	"listOwnPages":       {expected: anyEmployer},
	"createBusinessPage": {anyEmployer, sendBody(businessPage)},
	"updateBusinessPage": {onlyEmployer, sendBody(businessPage)},
	"deleteBusinessPage": {onlyEmployer, func(f *fixture) request {
		return request{parameters: object{"pageId": f.getSecondPageID()}}
	}},

	"listNewsPosts":  {expected: anyMember},
	"createNewsPost": {onlyEmployer, sendBody(newsPost)},
	"updateNewsPost": {onlyEmployer, func(f *fixture) request {
		return request{parameters: object{"postId": f.getNewsPostID()}, body: newsPost}
	}},
	"deleteNewsPost": {anyEmployer, func(f *fixture) request {
		return request{parameters: object{"postId": f.getNewsPostID()}, unchangedPath: f.getNewsPath()}
	}},
}

var (
	businessPage = object{"name": "Aire Haulage", "category": "fleet", "cityId": apitest.Leeds, "website": "example.com"}
	newsPost     = object{"body": "Our new depot is open."}
)

func (f *fixture) getSecondPageID() uuid.UUID {
	return memoize(f, "secondPage", func() uuid.UUID { return f.createResource(f.getEmployer(), "/business-pages", businessPage) })
}

func (f *fixture) getNewsPostID() uuid.UUID {
	return memoize(f, "newsPost", func() uuid.UUID {
		return f.createResource(f.getEmployer(), f.getNewsPath(), newsPost)
	})
}

func (f *fixture) getNewsPath() string {
	return "/business-pages/" + f.getEmployer().Page.ID.String() + "/news-posts"
}
