package contract

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/model"
)

func TestRead_HandlesUnusualInput(t *testing.T) {
	t.Parallel()
	f := newFullFixture(t)
	foreign := createForeignIDs(newFixture(t, f.server))
	for _, o := range listReads() {
		t.Run(o.ID, func(t *testing.T) { sendMutations(f.bindTest(t), o, foreign) })
	}
}

func TestWrite_HandlesUnusualInput(t *testing.T) {
	t.Parallel()
	foreignFixture := newFixture(t, startServer(t))
	foreign := createForeignIDs(foreignFixture)
	runForEachWrite(t, foreignFixture.server, func(f *fixture, o operation) { sendMutations(f, o, foreign) })
}

func sendMutations(f *fixture, o operation, foreign foreignIDs) {
	t := f.t
	for _, change := range listMutations(o.ID, o.listEdits(foreign)) {
		sendMutation := func() *apitest.Response {
			call := change.apply(f.buildValidRequest(o))
			resetRateLimit(o, call.caller)
			return o.send(t, call.caller, call, change.String())
		}
		response := sendMutation()
		if response.Status == http.StatusConflict && o.isWrite() {
			// An earlier success can use up the fixture, and the conflict would hide this input from the handler.
			f = newFixture(t, f.server)
			response = sendMutation()
		}
		assertHandled(t, change, response.Status, response.Body)
	}
}

func assertHandled(t *testing.T, change mutation, status int, body []byte) {
	t.Helper()
	assert.Less(t, status, http.StatusInternalServerError, "%s: %.300s", change, body)
	assert.NotEqual(t, http.StatusTooManyRequests, status, "%s: a rate limit hid the input from the handler", change)
	if change.isInvalid() {
		assert.GreaterOrEqual(t, status, http.StatusBadRequest, "%s: the invalid input was accepted", change)
	}
}

func TestWrite_RefusesMalformedBody(t *testing.T) {
	t.Parallel()
	f := newFixture(t, startServer(t))
	bodies := []string{"", "null", "[]", "{", `{"unknown":1}`, `{"id":1,"id":1}`, "{\"id\":\"\xff\"}", strings.Repeat("[", 20_000)}
	for _, o := range listWrites() {
		if o.RequestBody.Content == nil {
			continue
		}
		valid := f.buildValidRequest(o)
		for _, body := range bodies {
			response := valid.caller.SendJSON(t, o.Method, o.buildTarget(valid.parameters), apitest.RawBody(body))

			o.assertDocumented(t, response, o.ID)
			assert.Equal(t, "validation_failed", response.ErrorCode(), "%s with %.20q: %s", o.ID, body, response.Body)
		}
	}
}

func TestCreate_AcceptsAClientIDAgainOnlyFromItsOwner(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	for _, o := range listWrites() {
		if body := o.getBodySchema(); body == nil || body.Properties["id"] == nil {
			continue
		}
		t.Run(o.ID, func(t *testing.T) {
			setID := mutation{{sample: sample{value: model.NewID()}, path: []string{"id"}}}
			original := setID.apply(newFixture(t, server).buildValidRequest(o))
			foreign := setID.apply(newFixture(t, server).buildValidRequest(o))
			o.send(t, original.caller, original, "first request").RequireOK(t)

			reuse := o.send(t, foreign.caller, foreign, "another user")
			retry := o.send(t, original.caller, original, "retry")

			assert.Equal(t, 4, reuse.Status/100, "another user's id gave %d: %.300s", reuse.Status, reuse.Body)
			retry.RequireOK(t)
		})
	}
}
