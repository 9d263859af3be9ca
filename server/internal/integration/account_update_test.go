package integration

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/auth"
	"highbeam/server/internal/media"
	"highbeam/server/internal/profile"
)

func uploadAvatar(t *testing.T, client *apitest.Client) *uuid.UUID {
	t.Helper()
	return new(apitest.Decode[media.UploadedMedia](t, uploadFile(t, client, "avatar", buildImageFile(t))).ID)
}

func updateAccount(t *testing.T, employer *apitest.Client, details profile.AccountDetails) auth.CurrentUser {
	t.Helper()
	return apitest.Decode[auth.CurrentUser](t, employer.Put(t, "/me", details))
}

func TestUpdateAccount_ChangesNameAndCity(t *testing.T) {
	t.Parallel()
	employer := apitest.NewServer(t).CreateEmployer(t)

	user := updateAccount(t, employer, profile.AccountDetails{DisplayName: " Ruth   Calder ", CityID: apitest.Hamburg})

	assert.Equal(t, []string{"Ruth Calder", "Hamburg", "DE"}, []string{user.DisplayName, user.City.Name, user.Country})
}

func TestUpdateAccount_LeavesOtherUsersUnchanged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	employer := server.CreateEmployer(t)
	server.CreateEmployer(t)

	updateAccount(t, employer, profile.AccountDetails{DisplayName: "Ruth Calder", CityID: apitest.Hamburg})

	assert.Equal(t, 1, server.CountRows(t, "users", "country = 'DE'"))
}

func TestUpdateAccount_RemovesThePhotoWithoutPhotoID(t *testing.T) {
	t.Parallel()
	employer := apitest.NewServer(t).CreateEmployer(t)
	details := profile.AccountDetails{DisplayName: "Ruth Calder", CityID: apitest.Leeds, PhotoID: uploadAvatar(t, employer)}
	require.Contains(t, updateAccount(t, employer, details).PhotoURL, details.PhotoID.String())

	details.PhotoID = nil

	assert.Empty(t, updateAccount(t, employer, details).PhotoURL)
}

func TestUpdateAccount_RejectsInvalidFields(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	employer := server.CreateEmployer(t)
	detailsByField := map[string]profile.AccountDetails{
		"displayName": {DisplayName: strings.Repeat("a", 61), CityID: apitest.Leeds},
		"cityId":      {DisplayName: "Ruth Calder", CityID: 1},
		"photoId":     {DisplayName: "Ruth Calder", CityID: apitest.Leeds, PhotoID: uploadAvatar(t, server.CreateDriver(t))},
	}
	for field, details := range detailsByField {
		assert.Contains(t, employer.Put(t, "/me", details).FieldErrors(), field)
	}
}
