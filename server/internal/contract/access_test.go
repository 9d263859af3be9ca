package contract

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"highbeam/server/internal/apitest"
)

func TestCaseTables_NameOnlyExistingOperations(t *testing.T) {
	for _, table := range caseTables {
		for id := range table {
			assert.True(t, slices.ContainsFunc(listOperations(), func(o operation) bool { return o.ID == id }), id)
		}
	}
}

func TestRead_GivesEachActorItsExpectedStatus(t *testing.T) {
	t.Parallel()
	f := newFullFixture(t)
	for _, o := range listReads() {
		t.Run(o.ID, func(t *testing.T) { assertAccess(f.bindTest(t), o) })
	}
}

func TestWrite_GivesEachActorItsExpectedStatus(t *testing.T) {
	t.Parallel()
	runForEachWrite(t, startServer(t), assertAccess)
}

// runForEachWrite runs a parallel subtest with a new fixture for each write, all on one server.
func runForEachWrite(t *testing.T, server *apitest.Server, check func(f *fixture, o operation)) {
	for _, o := range listWrites() {
		t.Run(o.ID, func(t *testing.T) {
			t.Parallel()
			check(newFixture(t, server), o)
		})
	}
}

// assertAccess calls as the owner last, so the owner's success also shows that no stranger used up the target.
func assertAccess(f *fixture, o operation) {
	t, testCase := f.t, o.getCase(f.t)
	assertStatus := func(caller actor) {
		valid := f.buildValidRequest(o)
		client := valid.caller
		if caller != testCase.getOwner() {
			client = f.getClient(caller)
		}
		response := o.send(t, client, valid, string(caller))
		assert.Equal(t, testCase.expected[caller], getOutcome(response), "%s: %.300s", caller, response.Body)
	}

	valid := f.buildValidRequest(o)
	readOwnerView := func() string {
		if valid.unchangedPath == "" {
			return ""
		}
		return string(valid.caller.Get(t, valid.unchangedPath).RequireOK(t).Body)
	}
	initialView := readOwnerView()
	for _, caller := range strangers {
		assertStatus(caller)
	}
	assert.Equal(t, initialView, readOwnerView(), "a stranger changed %s", valid.unchangedPath)

	assertStatus(map[actor]actor{driver: employer, employer: driver}[testCase.getOwner()])
	assertStatus(testCase.getOwner())
}

func TestScopedTokens_AreNotSessionTokens(t *testing.T) {
	t.Parallel()
	f := newFullFixture(t)
	tokensByName := map[string]string{
		"match token":  gameHub.getToken(f),
		"stream token": f.getStreamToken(),
		"media token":  f.getMediaGrant().Token,
	}
	for name, token := range tokensByName {
		holder := &apitest.Client{Server: f.server, Token: token}
		for _, o := range listOperations() {
			// A public operation must treat the holder as anonymous. Each of the others must answer 401.
			response := o.send(t, holder, f.buildValidRequest(o), name)
			assert.Equal(t, o.getCase(t).expected[anonymous], getOutcome(response), "%s with the %s", o.ID, name)
		}
		assert.Equal(t, unauthorizedCloseCode, apitest.DialSocket(t, f.server.GetSocketURL("/ws"), token).AwaitClose(t), name)
	}
}
