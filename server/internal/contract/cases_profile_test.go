package contract

import (
	"net/http"

	"github.com/google/uuid"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/model"
)

var profileCases = caseTable{
	"getOwnProfile": {expected: anyDriver},
	"updateProfile": {anyDriver, sendBody(object{
		"displayName": "Amara Okafor", "cityId": apitest.Leeds, "headline": "Class 1 driver", "yearsExperience": 8,
		"vehicleTypes": []string{"van"}, "credentials": []string{}, "skills": []string{"Reversing"}, "languages": []string{"English"},
	})},
	"getOwnLicence":   {expected: anyDriver},
	"updateLicence":   {anyDriver, func(f *fixture) request { return request{body: object{"licence": f.buildLicence()}} }},
	"saveWorkEntry":   {onlyDriver, func(*fixture) request { return request{body: workEntry, unchangedPath: "/me/profile"} }},
	"deleteWorkEntry": {anyDriver, keepUnchanged("/me/profile")},
	"createCv":        {expected: anyDriver},

	"enablePublicLink":  {expected: anyDriver},
	"disablePublicLink": {expected: anyDriver},
	"getLinkedProfile":  {anyone, func(f *fixture) request { return request{parameters: object{"slug": f.getProfileSlug()}} }},
	// The peer has no card and has not applied, so no employer can see the profile.
	"getDriverProfile": {expected: anyMember.override(http.StatusNotFound, employer, otherEmployer)},

	"listOwnHireMeCards": {expected: anyDriver},
	"createHireMeCard": {anyDriver, func(f *fixture) request {
		return request{body: object{
			"headline": "Nights wanted", "cityId": apitest.Leeds, "jobType": "gig", "availableFrom": f.server.Clock.GetDate(1), "hiddenPageIds": []string{},
		}}
	}},
	"renewHireMeCard":        {expected: onlyDriver},
	"withdrawHireMeCard":     {expected: onlyDriver},
	"getHiddenBusinesses":    {expected: anyDriver},
	"updateHiddenBusinesses": {anyDriver, sendBody(object{"hiddenPageIds": []string{}})},
	"listHireMeCards":        {anyEmployer, sendParameters(object{"cityId": apitest.Leeds, "radiusKm": 50})},

	// The driver's card is hidden from otherEmployer.
	"listShortlist":  {expected: anyEmployer},
	"addToShortlist": {expected: onlyEmployer},
	"updateShortlistNote": {onlyEmployer, func(f *fixture) request {
		f.shortlistDriver()
		return request{body: object{"note": "Call on Monday"}}
	}},
	"removeFromShortlist": {anyEmployer, func(f *fixture) request {
		f.shortlistDriver()
		return request{unchangedPath: "/shortlist"}
	}},
}

var workEntry = object{"employerName": "Aire Haulage", "role": "Driver", "from": "2020-01-01", "description": ""}

func (f *fixture) buildLicence() object {
	return object{"classes": []string{"GB:C"}, "number": apitest.LicenceNumber, "expiry": f.server.Clock.GetDate(500)}
}

func (f *fixture) getWorkEntryID() uuid.UUID {
	return memoize(f, "workEntry", func() uuid.UUID {
		id := model.NewID()
		f.getDriver().Put(f.t, "/me/work-entries/"+id.String(), workEntry).RequireOK(f.t)
		return id
	})
}

func (f *fixture) getProfileSlug() string {
	return memoize(f, "slug", func() string {
		f.getDriver().Put(f.t, "/me/public-link", nil).RequireOK(f.t)
		return *f.getDriver().LoadProfile(f.t).PublicSlug
	})
}

func (f *fixture) getCardID() uuid.UUID {
	return memoize(f, "card", func() uuid.UUID {
		return f.getDriver().CreateCard(f.t, object{"hiddenPageIds": []uuid.UUID{f.getClient(otherEmployer).Page.ID}}).ID
	})
}

func (f *fixture) getCardOwnerID() uuid.UUID {
	f.getCardID()
	return f.getDriver().ID
}

func (f *fixture) shortlistDriver() {
	memoize(f, "shortlist", func() *apitest.Response {
		return f.getEmployer().Put(f.t, "/shortlist/"+f.getCardOwnerID().String(), nil).RequireOK(f.t)
	})
}
