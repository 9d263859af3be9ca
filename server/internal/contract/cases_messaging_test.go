package contract

import (
	"net/http"

	"highbeam/server/internal/apitest"
)

// The userId of these operations names the other party, so a stranger acts on their own relation to that user.
var messagingCases = caseTable{
	"listConnections":       {anyMember, sendParameters(object{"state": "connected"})},
	"getContact":            {expected: anyMember},
	"searchDrivers":         {anyDriver, sendParameters(object{"query": "amara"})},
	"listDriverSuggestions": {expected: anyDriver},

	"requestConnection":       {expected: anyMember},
	"acceptConnection":        {onlyAddressee, requestPendingConnection},
	"declineConnection":       {onlyAddressee, requestPendingConnection},
	"cancelConnectionRequest": {anyMember, requestPendingConnection},
	"removeConnection":        {anyMember, keepUnchanged("/connections?state=connected")},

	"listBlockedUsers": {expected: anyMember},
	"blockUser":        {anyMember, keepUnchanged("/connections?state=connected")},
	"unblockUser":      {expected: anyMember},

	"getInboxCounts":         {expected: anyMember},
	"listConversations":      {expected: anyMember},
	"getConversationContext": {expected: anyMember},
	"listMessages":           {expected: anyMember},
}

var onlyAddressee = anyMember.override(http.StatusConflict, otherDriver, employer, otherEmployer)

func requestPendingConnection(f *fixture) request {
	return request{parameters: object{"userId": f.getRequester().ID}, unchangedPath: "/connections?state=incoming"}
}

// getRequester returns a driver whose connection request the driver has not answered.
func (f *fixture) getRequester() *apitest.Client {
	return memoize(f, "requester", func() *apitest.Client {
		requester := f.createDriver()
		requester.Put(f.t, "/connections/"+f.getDriver().ID.String()+"/request", nil).RequireOK(f.t)
		return requester
	})
}
