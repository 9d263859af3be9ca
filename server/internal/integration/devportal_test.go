package integration

import (
	"bytes"
	"maps"
	"mime/multipart"
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
)

const studioEmail = "studio@example.com"

func startPortalServer(t *testing.T) *apitest.Server {
	t.Helper()
	t.Parallel()
	return apitest.NewServer(t)
}

func requestPortalCode(t *testing.T, server *apitest.Server, email string) (*apitest.Browser, string) {
	t.Helper()
	browser := server.NewBrowser()
	browser.Open(t, "/developers")
	browser.Submit(t, "/developers/code", map[string]string{"email": email}).RequireOK(t)
	code, _ := server.Outbox.FindLastCode(email)
	return browser, code
}

func signInToPortal(t *testing.T, server *apitest.Server, email string) *apitest.Browser {
	t.Helper()
	browser, code := requestPortalCode(t, server, email)
	browser.Submit(t, "/developers/sign-in", map[string]string{"email": email, "code": code}).RequireOK(t)
	return browser
}

func buildGameFields(t *testing.T, server *apitest.Server, overrides map[string]string) map[string]string {
	t.Helper()
	fields := map[string]string{
		"title": "Tap Off", "url": "https://games.example.com/rally", "description": "Tap fast.", "category": "arcade", "scoreType": "points",
		"minPlayers": "2", "maxPlayers": " ８ ", "durationMinutes": "1", "coverId": server.BuildListing(t).CoverID.String(),
	}
	maps.Copy(fields, overrides)
	return fields
}

func uploadCover(t *testing.T, server *apitest.Server, browser *apitest.Browser, cover []byte) *apitest.Response {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	require.NoError(t, form.WriteField("csrf", browser.CSRFToken))
	require.NoError(t, form.WriteField("title", "Tap Off"))
	file, err := form.CreateFormFile("cover", "cover.png")
	require.NoError(t, err)
	_, err = file.Write(cover)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	request := http.Request{Header: http.Header{"Content-Type": {form.FormDataContentType()}}}
	for _, cookie := range browser.Cookies {
		request.AddCookie(cookie)
	}
	return server.Anonymous().Send(t, http.MethodPost, "/developers/games/"+model.NewID().String(), request.Header, body.Bytes())
}

func TestSignIn_CreatesDeveloperAndNoUser(t *testing.T) {
	server := startPortalServer(t)

	browser := signInToPortal(t, server, studioEmail)

	assert.Equal(t, "/developers/games", browser.Path)
	assert.Equal(t, 1, server.CountRows(t, "game_developers", "email = ?", studioEmail))
	assert.Zero(t, server.CountRows(t, "users", "true"))
}

func TestSignIn_RefusesWrongCode(t *testing.T) {
	browser, _ := requestPortalCode(t, startPortalServer(t), studioEmail)

	response := browser.Submit(t, "/developers/sign-in", map[string]string{"email": studioEmail, "code": "12345"})

	assert.Contains(t, response.GetText(), "Wrong or expired code")
	browser.Open(t, "/developers/games")
	assert.Equal(t, "/developers", browser.Path)
}

func TestPortalCode_DoesNotSignInToTheApp(t *testing.T) {
	server := startPortalServer(t)
	_, code := requestPortalCode(t, server, studioEmail)

	response := server.Anonymous().Post(t, "/auth/verify", apitest.Object{"email": studioEmail, "code": code})

	assert.Equal(t, "invalid_code", response.ErrorCode())
}

func TestSaveListing_CreatesOneGameForRepeatedSubmit(t *testing.T) {
	server := startPortalServer(t)
	browser, path := signInToPortal(t, server, studioEmail), "/developers/games/"+model.NewID().String()

	browser.Submit(t, path, buildGameFields(t, server, nil))
	response := browser.Submit(t, path, buildGameFields(t, server, nil))

	assert.Contains(t, response.GetText(), "In review")
	assert.Equal(t, 1, server.CountRows(t, "games", "max_players = 8"))
}

func TestSaveListing_NamesTheCauseAndKeepsTheInput(t *testing.T) {
	server := startPortalServer(t)
	browser := signInToPortal(t, server, studioEmail)

	for _, testCase := range []struct {
		overrides       map[string]string
		expectedMessage string
	}{
		{map[string]string{"url": "http://games.example.com"}, "must start with https://"},
		{map[string]string{"minPlayers": "1"}, "from 2 to 8"},
		{map[string]string{"maxPlayers": "9"}, "from 2 to 8"},
		{map[string]string{"maxPlayers": "lots"}, "from 2 to 8"},
		{map[string]string{"minPlayers": "5", "maxPlayers": "4"}, "lower than the fewest players"},
		{map[string]string{"title": " "}, "Fill this in."},
		{map[string]string{"coverId": model.NewID().String()}, "Choose a cover image."},
	} {
		response := browser.Submit(t, "/developers/games/"+model.NewID().String(), buildGameFields(t, server, testCase.overrides))

		assert.Contains(t, response.GetText(), testCase.expectedMessage)
		assert.Contains(t, response.GetText(), "Tap fast.")
	}
	assert.Zero(t, server.CountRows(t, "games", "true"))
}

func TestSaveListing_KeepsUploadedCoverOfRefusedForm(t *testing.T) {
	server := startPortalServer(t)

	response := uploadCover(t, server, signInToPortal(t, server, studioEmail), apitest.EncodeCover(t))

	assert.Regexp(t, regexp.MustCompile(`name="coverId" value="[0-9a-f-]{36}"`), response.GetText())
}

func TestSaveListing_RefusesCoverThatIsNoImage(t *testing.T) {
	server := startPortalServer(t)

	response := uploadCover(t, server, signInToPortal(t, server, studioEmail), []byte("text"))

	assert.Contains(t, response.GetText(), "Choose a JPEG, PNG or WebP image")
}

func TestListing_IsHiddenFromAnotherDeveloper(t *testing.T) {
	server := startPortalServer(t)
	path := "/developers/games/" + server.CreateGame(t).ID.String()
	browser := signInToPortal(t, server, "rival@example.com")

	assert.Equal(t, http.StatusNotFound, browser.Submit(t, path, buildGameFields(t, server, nil)).Status)
	assert.Equal(t, http.StatusNotFound, browser.Open(t, path).Status)
}

func TestRemovedGame_ShowsReasonAsTextUntilResubmitted(t *testing.T) {
	server := startPortalServer(t)
	gameID, browser := server.CreateGame(t).ID, signInToPortal(t, server, studioEmail)
	require.NoError(t, database.RunTransaction(t.Context(), server.DB, func(tx *gorm.DB) error {
		return server.Games.RemoveGame(tx, gameID, "Remove the <script> advert.")
	}))

	assert.Contains(t, string(browser.Open(t, "/developers/games").Body), "Remove the &lt;script&gt; advert.")
	response := browser.Submit(t, "/developers/games/"+gameID.String(), buildGameFields(t, server, nil))

	assert.Contains(t, response.GetText(), "In review")
	assert.NotContains(t, response.GetText(), "advert")
}

func TestGuide_LinksToTheSDKWithoutSignIn(t *testing.T) {
	browser := startPortalServer(t).NewBrowser()

	sdkPath := regexp.MustCompile(`/assets/highbeam-sdk\.js[^"]*`).FindString(browser.Open(t, "/developers/guide").GetText())

	assert.Contains(t, browser.Open(t, sdkPath).GetText(), "connectToMatch")
}
