package contract

import (
	"fmt"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/model"
)

const licenceNumberPrefix = "LICENCENO"

// personalDataPattern matches the email address, phone number and licence number of any fixture user.
var personalDataPattern = regexp.MustCompile(`[0-9a-f-]{36}@example\.com|\+4477\d{8}|` + licenceNumberPrefix + `\d{12}`)

// addPersonalData gives client a phone number and a licence number that no other user has.
func addPersonalData(t *testing.T, client *apitest.Client) *apitest.Client {
	client.Phone = new(fmt.Sprintf("+4477%08d", sequence.Add(1)))
	db := client.Server.DB
	require.NoError(t, db.Model(&model.User{}).Where("id = ?", client.ID).Update("phone", client.Phone).Error)
	require.NoError(t, db.Model(&model.DriverProfile{}).Where("user_id = ?", client.ID).Update("licence_number", getLicenceNumber(client)).Error)
	return client
}

func getLicenceNumber(client *apitest.Client) string {
	return licenceNumberPrefix + strings.TrimPrefix(*client.Phone, "+")
}

// assertNoForeignPersonalData runs on every response and every socket reply of this package.
func assertNoForeignPersonalData(t *testing.T, caller *apitest.Client, body []byte, label string) {
	t.Helper()
	var ownValues []string
	if caller.Email != nil {
		ownValues = append(ownValues, *caller.Email)
	}
	if caller.Phone != nil {
		ownValues = append(ownValues, *caller.Phone, getLicenceNumber(caller))
	}
	for _, value := range personalDataPattern.FindAll(body, -1) {
		assert.Contains(t, ownValues, string(value), "%s: the response has another user's personal data", label)
	}
}

func TestPersonalDataPattern_MatchesWhatTheOwnerReads(t *testing.T) {
	t.Parallel()
	owner := newFixture(t, startServer(t)).getDriver()

	bodies := string(owner.Get(t, "/me").Body) + string(owner.Get(t, "/me/licence").Body)

	assert.ElementsMatch(t, []string{*owner.Email, *owner.Phone, getLicenceNumber(owner)}, personalDataPattern.FindAllString(bodies, -1))
}

func TestPublicPages_ShowNoPersonalData(t *testing.T) {
	t.Parallel()
	f := newFixture(t, startServer(t))
	require.NoError(t, f.server.DB.Model(&model.Stream{ID: f.getStreamID()}).Update("audience", model.StreamForPublic).Error)
	for _, path := range []string{
		"/d/" + f.getProfileSlug(), "/j/" + f.getJobID().String(), "/b/" + f.getEmployer().Page.ID.String(), "/s/" + f.getStreamID().String(),
	} {
		assert.NotRegexp(t, personalDataPattern, f.server.NewBrowser().Open(t, path).RequireOK(t).GetText(), path)
	}
}

const privateMessage = "The gate code is 4471."

func TestRead_ShowsAConversationToNoStranger(t *testing.T) {
	t.Parallel()
	f := newFullFixture(t)
	for _, caller := range []actor{driver, otherDriver, otherEmployer} {
		var bodies strings.Builder
		for _, o := range listReads() {
			bodies.Write(o.send(t, f.getClient(caller), f.buildValidRequest(o), o.ID).Body)
		}

		assert.Equal(t, caller == driver, strings.Contains(bodies.String(), privateMessage), caller)
	}
}
