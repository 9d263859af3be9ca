package contract

import (
	"bytes"
	"fmt"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/app"
	"highbeam/server/internal/model"
)

// fixture is a set of users and their content on a shared server. Each part is created on first use.
// It is not safe for concurrent use.
type fixture struct {
	t      *testing.T
	server *apitest.Server
	values map[string]any
}

var sequence atomic.Int64

func startServer(t *testing.T) *apitest.Server {
	// Every request comes from one address.
	return apitest.NewServer(t, func(dependencies *app.Dependencies) { dependencies.Config.Auth.HourlySendsPerIP = 100_000 })
}

func newFixture(t *testing.T, server *apitest.Server) *fixture {
	return &fixture{t: t, server: server, values: map[string]any{}}
}

func newFullFixture(t *testing.T) *fixture {
	f := newFixture(t, startServer(t))
	f.addContent()
	return f
}

// addContent fills every list, so that reads return real items.
func (f *fixture) addContent() {
	if f.values["content"] != nil {
		return
	}
	f.values["content"] = true
	t := f.t
	for _, name := range []string{"applicationId", "alertId", "cardId", "entryId", "replyId", "roomId", "matchId", "streamId", "ticketId"} {
		f.getPathValue(name)
	}
	f.getNewsPostID()
	f.getRequester()
	f.server.VerifyDriver(t, f.getDriver())
	f.getDriver().ConnectSocket(t).SendMessage(t, f.getPeer(), privateMessage)
	f.getDriver().Put(t, "/me/saved-jobs/"+f.getJobID().String(), nil).RequireOK(t)
	f.getDriver().Put(t, "/business-pages/"+f.getEmployer().Page.ID.String()+"/follow", nil).RequireOK(t)
	f.getDriver().Put(t, "/blocks/"+f.createDriver().ID.String(), nil).RequireOK(t)
	f.shortlistDriver()
}

// bindTest returns the same fixture for a subtest.
func (f *fixture) bindTest(t *testing.T) *fixture {
	return &fixture{t: t, server: f.server, values: f.values}
}

func memoize[Value any](f *fixture, key string, create func() Value) Value {
	if f.values[key] == nil {
		f.values[key] = create()
	}
	return f.values[key].(Value)
}

func buildUniqueName() string { return fmt.Sprint("Night shift ", sequence.Add(1)) }

func (f *fixture) getClient(caller actor) *apitest.Client {
	return memoize(f, string(caller), func() *apitest.Client {
		switch caller {
		case anonymous:
			return f.server.Anonymous()
		case newAccount:
			return f.server.CreateAccount(f.t, model.RoleDriver)
		case driver, otherDriver:
			return f.createDriver()
		default:
			return addPersonalData(f.t, f.server.CreateEmployer(f.t))
		}
	})
}

func (f *fixture) getDriver() *apitest.Client   { return f.getClient(driver) }
func (f *fixture) getEmployer() *apitest.Client { return f.getClient(employer) }

func (f *fixture) createDriver() *apitest.Client {
	return addPersonalData(f.t, f.server.CreateDriver(f.t))
}

// getPeer returns a second driver, who is connected with the driver.
func (f *fixture) getPeer() *apitest.Client {
	return memoize(f, "peer", func() *apitest.Client {
		peer := f.createDriver()
		f.server.CreateConnection(f.t, f.getDriver(), peer)
		return peer
	})
}

// createResource posts body and returns the id in the response.
func (f *fixture) createResource(owner *apitest.Client, path string, body object) uuid.UUID {
	return apitest.Decode[struct {
		ID uuid.UUID `json:"id"`
	}](f.t, owner.Post(f.t, path, body)).ID
}

func (f *fixture) getImageID(owner actor, purpose model.MediaPurpose) uuid.UUID {
	return memoize(f, fmt.Sprint(owner, purpose), func() uuid.UUID {
		stored, err := f.server.Media.Store(f.t.Context(), f.getClient(owner).ID, purpose, bytes.NewReader(apitest.EncodeCover(f.t)))
		require.NoError(f.t, err)
		return stored.ID
	})
}

// getPathValue returns the fixture's usual value for a path parameter.
func (f *fixture) getPathValue(name string) any {
	getValue, isKnown := map[string]func() uuid.UUID{
		"alertId": f.getAlertID, "applicationId": f.getApplicationID, "cardId": f.getCardID, "driverId": f.getCardOwnerID,
		"entryId": f.getWorkEntryID, "gameId": f.getGameID, "groupId": f.getGroupID, "jobId": f.getJobID, "matchId": f.getMatchID,
		"notificationId": f.getNotificationID, "postId": f.getGroupPostID, "replyId": f.getReplyID, "roomId": f.getRoomID,
		"streamId": f.getStreamID, "ticketId": f.getTicketID,
		"pageId": func() uuid.UUID { return f.getEmployer().Page.ID },
		"userId": func() uuid.UUID { return f.getPeer().ID },
	}[name]
	require.True(f.t, isKnown, "the fixture has no value for the path parameter %s", name)
	return getValue()
}
