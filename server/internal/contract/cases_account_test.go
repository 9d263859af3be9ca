package contract

import (
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/model"
)

var accountCases = caseTable{
	"getSignInOptions": {expected: anyone},
	"requestCode": {anyone, func(*fixture) request {
		return request{body: object{"email": buildUniqueEmail(), "role": "driver"}}
	}},
	"verifyCode": {anyone, func(f *fixture) request {
		email := buildUniqueEmail()
		f.getClient(anonymous).Post(f.t, "/auth/code", object{"email": email, "role": "driver"}).RequireOK(f.t)
		resetRateLimit(operation{ID: "requestCode"}, f.getClient(anonymous))
		code, _ := f.server.Outbox.FindLastCode(email)
		return request{body: object{"email": email, "code": code}}
	}},
	"signOut":        {expected: anyAccount},
	"getCurrentUser": {expected: anyAccount},
	"updateAccount":  {anyEmployer, sendBody(object{"displayName": "Helen Marsh", "cityId": apitest.Leeds})},
	"completeDriverOnboarding": {anyAccount.override(http.StatusForbidden, employer, otherEmployer), func(f *fixture) request {
		return request{caller: f.server.CreateAccount(f.t, model.RoleDriver), body: object{
			"displayName": "Amara Okafor", "cityId": apitest.Leeds, "hasAcceptedTerms": true, "licence": f.buildLicence(),
		}}
	}},
	"completeEmployerOnboarding": {anyEmployer, func(f *fixture) request {
		return request{caller: f.server.CreateAccount(f.t, model.RoleEmployer), body: object{
			"displayName": "Helen Marsh", "cityId": apitest.Leeds, "hasAcceptedTerms": true, "companyName": "Aire Haulage", "category": "fleet",
		}}
	}},

	"listSessions": {expected: anyAccount},
	"revokeSession": {anyAccount, func(f *fixture) request {
		// The owner's one session, which must outlast the strangers' calls.
		return request{parameters: object{"sessionId": f.getSessionID()}, unchangedPath: "/me"}
	}},
	"revokeOtherSessions": {anyAccount, keepUnchanged("/me")},
	"exportAccountData": {anyAccount, func(f *fixture) request {
		f.addContent()
		return request{}
	}},
	"deleteAccount": {anyAccount, keepUnchanged("/me")},
	// A fixture user has both contacts already. newAccount has only an email address.
	"requestContactCode": {anyAccount.override(http.StatusConflict, otherDriver, otherEmployer, employer), func(f *fixture) request {
		return request{caller: f.server.CreateAccount(f.t, model.RoleDriver), body: object{"phone": buildUniquePhone()}}
	}},
	// The code works only for the account that requested it.
	"addContact": {anyAccount.override(http.StatusUnprocessableEntity, newAccount, otherDriver, otherEmployer, employer), func(f *fixture) request {
		owner, phone := f.server.CreateAccount(f.t, model.RoleDriver), buildUniquePhone()
		owner.Post(f.t, "/me/contacts/code", object{"phone": phone}).RequireOK(f.t)
		code, _ := f.server.Outbox.FindLastCode(phone)
		return request{caller: owner, body: object{"phone": phone, "code": code}}
	}},

	"listCountries":       {expected: anyone},
	"searchCities":        {anyAccount, sendParameters(object{"query": "leeds"})},
	"getLicenceCatalogue": {anyAccount, sendParameters(object{"cityId": apitest.Leeds})},

	"uploadMedia": {anyAccount, func(f *fixture) request {
		return request{body: object{"purpose": "avatar"}, file: apitest.EncodeCover(f.t)}
	}},
	"getMedia":          {onlyLicenceHolder, requestLicencePhoto},
	"getMediaThumbnail": {onlyLicenceHolder, requestLicencePhoto},

	"listNotifications":          {expected: anyMember},
	"getUnreadNotificationCount": {expected: anyMember},
	"markNotificationRead":       {anyMember, keepUnchanged("/notifications/unread-count")},
	"markAllNotificationsRead":   {expected: anyMember},
	"getPushSettings":            {expected: anyMember},
	"updatePushSetting":          {anyMember, sendBody(object{"category": "message", "isEnabled": false})},
	"registerPushToken":          {anyAccount, sendBody(object{"platform": "android", "token": "device-token"})},
}

var onlyLicenceHolder = anyone.override(http.StatusNotFound, anonymous, newAccount, otherDriver, otherEmployer, employer)

func buildUniqueEmail() string { return fmt.Sprintf("visitor%d@example.org", sequence.Add(1)) }

func buildUniquePhone() string { return fmt.Sprintf("+4479%08d", sequence.Add(1)) }

func (f *fixture) getSessionID() uuid.UUID {
	return memoize(f, "session", func() uuid.UUID {
		viewer, err := f.server.Auth.Authenticate(f.t.Context(), f.getDriver().Token)
		require.NoError(f.t, err)
		return viewer.SessionID
	})
}

func requestLicencePhoto(f *fixture) request {
	return request{parameters: object{"id": f.getImageID(driver, model.MediaLicence)}}
}

// getNotificationID returns the driver's notification of a connection request.
func (f *fixture) getNotificationID() uuid.UUID {
	f.getRequester()
	var notification model.Notification
	require.NoError(f.t, f.server.DB.First(&notification, "user_id = ?", f.getDriver().ID).Error)
	return notification.ID
}
