package contract

import (
	"net/http"

	"github.com/google/uuid"
)

var supportCases = caseTable{
	// targetId is unused with this targetType. It is there for the input test, which tries every other one.
	"createReport": {anyMember, func(f *fixture) request {
		return request{body: object{"targetType": "other", "targetId": f.getPeer().ID, "reason": "spam", "details": "A scam call."}}
	}},

	"listTickets":       {expected: anyMember},
	"createTicket":      {anyMember, sendBody(object{"category": "bug", "message": "The map is blank."})},
	"getTicket":         {expected: onlyTicketAuthor},
	"createTicketReply": {onlyTicketAuthor, sendBody(object{"body": "It happened again."})},
}

var onlyTicketAuthor = anyMember.override(http.StatusNotFound, otherDriver, employer, otherEmployer)

func (f *fixture) getTicketID() uuid.UUID {
	return memoize(f, "ticket", func() uuid.UUID { return f.getDriver().CreateTicket(f.t, "The app closes.").ID })
}
