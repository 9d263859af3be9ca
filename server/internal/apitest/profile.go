package apitest

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"highbeam/server/internal/database"
	"highbeam/server/internal/hireme"
	"highbeam/server/internal/model"
)

// PostCard posts a full-time hire-me card for the driver's city. overrides replaces request fields.
func (c *Client) PostCard(t testing.TB, overrides ...Object) *Response {
	t.Helper()
	request := Object{
		"headline": "Night trunking wanted", "cityId": *c.CityID, "jobType": "full_time",
		"availableFrom": c.Server.Clock.GetDate(0), "hiddenPageIds": []string{},
	}
	return c.Post(t, "/me/hire-me-cards", mergeObjects(request, overrides))
}

// CreateCard is PostCard for a request that must succeed.
func (c *Client) CreateCard(t testing.TB, overrides ...Object) hireme.OwnHireMeCard {
	t.Helper()
	return Decode[hireme.OwnHireMeCard](t, c.PostCard(t, overrides...))
}

// PutProfile replaces the driver's profile with an empty one. overrides replaces request fields.
func (c *Client) PutProfile(t testing.TB, overrides ...Object) *Response {
	t.Helper()
	request := Object{
		"displayName": c.DisplayName, "cityId": *c.CityID, "headline": "", "yearsExperience": 0,
		"vehicleTypes": []string{}, "credentials": []string{}, "skills": []string{}, "languages": []string{},
	}
	return c.Put(t, "/me/profile", mergeObjects(request, overrides))
}

// PutLicence submits the licence of CreateDriver again. overrides replaces fields of the licence.
func (c *Client) PutLicence(t testing.TB, overrides ...Object) *Response {
	t.Helper()
	profile := c.LoadProfile(t)
	licence := Object{"classes": []string(profile.LicenceClasses), "number": profile.LicenceNumber, "expiry": profile.LicenceExpiry}
	if profile.LicencePhotoID != nil {
		licence["photoId"] = profile.LicencePhotoID
	}
	return c.Put(t, "/me/licence", Object{"licence": mergeObjects(licence, overrides)})
}

// LoadProfile returns the driver's profile row.
func (c *Client) LoadProfile(t testing.TB) model.DriverProfile {
	t.Helper()
	var profile model.DriverProfile
	require.NoError(t, c.Server.DB.Take(&profile, "user_id = ?", c.ID).Error)
	return profile
}

// AddLicencePhoto submits the driver's licence with a photo, which has a row but no content.
func (c *Client) AddLicencePhoto(t testing.TB) model.DriverProfile {
	t.Helper()
	photo := model.Media{ID: model.NewID(), OwnerID: c.ID, Purpose: model.MediaLicence}
	require.NoError(t, c.Server.DB.Create(&photo).Error)
	c.PutLicence(t, Object{"photoId": photo.ID}).RequireOK(t)
	return c.LoadProfile(t)
}

// VerifyDriver gives driver a licence photo and approves it.
func (s *Server) VerifyDriver(t testing.TB, driver *Client) {
	t.Helper()
	version := driver.AddLicencePhoto(t).LicenceVersion
	require.NoError(t, database.RunTransaction(t.Context(), s.DB, func(tx *gorm.DB) error {
		return s.Profiles.ApproveLicence(tx, driver.ID, version)
	}))
}

// RejectDriver rejects the pending licence of driver.
func (s *Server) RejectDriver(t testing.TB, driver *Client, reason string) {
	t.Helper()
	version := driver.LoadProfile(t).LicenceVersion
	require.NoError(t, database.RunTransaction(t.Context(), s.DB, func(tx *gorm.DB) error {
		return s.Profiles.RejectLicence(tx, driver.ID, version, reason)
	}))
}

func mergeObjects(base Object, overrides []Object) Object {
	for _, override := range overrides {
		maps.Copy(base, override)
	}
	return base
}
