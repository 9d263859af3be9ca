package integration

import (
	"bytes"
	_ "embed"
	"image"
	"image/png"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/model"
)

// personalDataMarker is part of every personal value of the two subjects, and of no other value.
const personalDataMarker = "zzpersonal"

const driverPhone = "+447700900123"

//go:embed testdata/deletion_fixture.sql
var deletionFixtureSQL string

// deletionFixture holds two subjects with a row in every table, and two users who deal with them.
type deletionFixture struct {
	server                     *apitest.Server
	driver, employer           *apitest.Client
	otherDriver, otherEmployer *apitest.Client
	otherImage                 model.Media
	groupID                    uuid.UUID
}

func createDeletionFixture(t *testing.T) *deletionFixture {
	t.Helper()
	server := apitest.NewServer(t)
	f := &deletionFixture{server: server, otherDriver: server.CreateDriver(t, apitest.UserOptions{Name: "Maya Lindqvist"})}
	f.driver = server.CreateDriver(t, apitest.UserOptions{Name: "Daniel Zzpersonal"})
	f.employer = server.CreateEmployer(t, apitest.UserOptions{Name: "Ruth Zzpersonal"})
	f.otherEmployer = server.CreateEmployer(t, apitest.UserOptions{CompanyName: "Aire Coaches"})
	f.otherImage = f.storeImage(t, f.otherDriver, model.MediaAvatar)

	identifiers := map[string]uuid.UUID{
		"driver": f.driver.ID, "employer": f.employer.ID, "other_driver": f.otherDriver.ID, "other_employer": f.otherEmployer.ID,
		"page": f.employer.Page.ID, "other_page": f.otherEmployer.Page.ID, "admin": server.CreateAdmin(t).ID,
		"avatar": f.storeImage(t, f.driver, model.MediaAvatar).ID, "licence_photo": f.storeImage(t, f.driver, model.MediaLicence).ID,
		"message_image": f.storeImage(t, f.driver, model.MediaMessage).ID, "logo": f.storeImage(t, f.employer, model.MediaLogo).ID,
	}
	f.addHiringData(t, identifiers)
	f.addCommunityData(t, identifiers)
	f.addModerationData(t)

	statements := deletionFixtureSQL
	for name, id := range identifiers {
		statements = strings.ReplaceAll(statements, "{"+name+"}", "'"+id.String()+"'")
	}
	for statement := range strings.SplitSeq(strings.TrimSuffix(statements, ";\n"), ";\n") {
		require.NoError(t, server.DB.Exec(statement).Error, statement)
	}
	f.driver.Post(t, "/auth/code", apitest.Object{"phone": driverPhone}).RequireOK(t)
	f.employer.Post(t, "/me/contacts/code", apitest.Object{"phone": "+447700900456"}).RequireOK(t)
	return f
}

func (f *deletionFixture) storeImage(t *testing.T, owner *apitest.Client, purpose model.MediaPurpose) model.Media {
	t.Helper()
	stored, err := f.server.Media.Store(t.Context(), owner.ID, purpose, bytes.NewReader(encodeImage(t)))
	require.NoError(t, err)
	return stored
}

func (f *deletionFixture) addHiringData(t *testing.T, identifiers map[string]uuid.UUID) {
	t.Helper()
	f.driver.PutProfile(t, apitest.Object{"headline": personalDataMarker + " headline", "skills": []string{personalDataMarker}}).RequireOK(t)
	f.driver.CreateCard(t, apitest.Object{"headline": personalDataMarker + " card"})
	identifiers["other_card"] = f.otherDriver.CreateCard(t).ID
	identifiers["job"] = f.employer.CreateJob(t, apitest.Object{"description": "Ask for Ruth Zzpersonal at the Leeds depot."}).ID
	identifiers["other_job"] = f.otherEmployer.CreateJob(t).ID
	f.employer.CreateJob(t, apitest.Object{"description": personalDataMarker + " draft of a long enough description", "status": "draft"})
	f.driver.CreateApplication(t, identifiers["other_job"])
	f.otherDriver.CreateApplication(t, identifiers["job"])
}

func (f *deletionFixture) addCommunityData(t *testing.T, identifiers map[string]uuid.UUID) {
	t.Helper()
	f.server.CreateConnection(t, f.driver, f.otherDriver)
	require.NoError(t, f.server.DB.Exec("UPDATE connections SET status = 'accepted'").Error)
	f.driver.ConnectSocket(t).SendMessage(t, f.otherDriver, "See you at the depot")
	f.employer.ConnectSocket(t).SendMessage(t, f.otherDriver, "Can you start on Monday?")
	f.otherDriver.ConnectSocket(t).SendMessage(t, f.driver, "Received text")
	f.driver.ConnectSocket(t).SendMessage(t, f.otherEmployer, "Is the job still open?")

	f.groupID = f.driver.CreateGroup(t, "Night Shift", f.otherDriver).ID
	ownPost, otherPost := f.driver.CreateGroupPost(t, f.groupID, personalDataMarker+" post"), f.otherDriver.CreateGroupPost(t, f.groupID, "M62 is shut")
	f.driver.CreateGroupReply(t, otherPost.ID, personalDataMarker+" reply")
	f.otherDriver.CreateGroupReply(t, ownPost.ID, "Thanks")
	f.otherDriver.CreateReport(t, "group_post", ownPost.ID)
	identifiers["other_post"], identifiers["other_group"] = otherPost.ID, f.otherDriver.CreateGroup(t, "Day Shift").ID

	identifiers["game"] = f.server.CreateGame(t).ID
	f.driver.CreateMatch(t, identifiers["game"])
}

func (f *deletionFixture) addModerationData(t *testing.T) {
	t.Helper()
	f.driver.CreateTicket(t, personalDataMarker+" cannot sign in")
	f.driver.CreateReport(t, "user", f.otherDriver.ID)
	f.otherDriver.CreateReport(t, "user", f.driver.ID)
	f.otherDriver.CreateReport(t, "business_page", f.employer.Page.ID)
}

// countSubjectRows counts the rows whose reference, a "table.column", is one of the two subjects.
func (f *deletionFixture) countSubjectRows(t *testing.T, reference string) int {
	t.Helper()
	table, _, _ := strings.Cut(reference, ".")
	return f.server.CountRows(t, table, reference+" IN (?, ?)", f.driver.ID, f.employer.ID)
}

func encodeImage(t *testing.T) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 16, 16))))
	return content.Bytes()
}
