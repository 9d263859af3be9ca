package apitest

import (
	"cmp"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/auth"
	"highbeam/server/internal/model"
	"highbeam/server/internal/onboarding"
	"highbeam/server/internal/profile"
)

// GeoNames ids of the cities that tests use.
const (
	Leeds    int32 = 2644688
	Bradford int32 = 2654993
	London   int32 = 2643743
	Hamburg  int32 = 2911298
	Dallas   int32 = 4684888
)

// LicenceNumber is the licence number of every driver from CreateDriver.
const LicenceNumber = "OKAFO855120AM9XZ"

// UserOptions overrides the defaults of CreateDriver and CreateEmployer.
type UserOptions struct {
	Name           string
	CityID         int32
	LicenceClasses []string
	CompanyName    string
}

// CreateAccount returns a signed-in user who has not started onboarding.
func (s *Server) CreateAccount(t testing.TB, role model.Role) *Client {
	t.Helper()
	user, err := auth.CreateUser(s.DB, auth.Destination(uuid.NewString()+"@example.com"), role)
	require.NoError(t, err)
	client := &Client{User: user, Server: s}
	client.RenewSession(t)
	return client
}

// CreateDriver returns an onboarded driver, by default in Leeds with an unverified C+E licence.
func (s *Server) CreateDriver(t testing.TB, overrides ...UserOptions) *Client {
	t.Helper()
	options := mergeOptions(UserOptions{Name: "Amara Okafor", CityID: Leeds, LicenceClasses: []string{"GB:CE"}}, overrides)
	return s.completeOnboarding(t, model.RoleDriver, onboarding.DriverOnboardingRequest{
		AccountInput: options.buildAccountInput(),
		Licence:      profile.LicenceInput{Classes: options.LicenceClasses, Number: LicenceNumber, Expiry: s.Clock.GetDate(1000)},
	})
}

// CreateEmployer returns an onboarded employer, by default with the page Pennine Freight in Leeds.
func (s *Server) CreateEmployer(t testing.TB, overrides ...UserOptions) *Client {
	t.Helper()
	options := mergeOptions(UserOptions{Name: "Helen Marsh", CityID: Leeds, CompanyName: "Pennine Freight"}, overrides)
	client := s.completeOnboarding(t, model.RoleEmployer, onboarding.EmployerOnboardingRequest{
		AccountInput: options.buildAccountInput(),
		CompanyName:  options.CompanyName,
		Category:     "logistics",
	})
	require.NoError(t, s.DB.Take(&client.Page, "owner_id = ?", client.ID).Error)
	return client
}

// CreateBlock makes blocker block blocked, without the side effects of the API operation.
func (s *Server) CreateBlock(t testing.TB, blocker, blocked *Client) {
	t.Helper()
	require.NoError(t, s.DB.Create(&model.Block{BlockerID: blocker.ID, BlockedID: blocked.ID}).Error)
}

// RenewSession gives the client a new session, and leaves the previous one valid.
func (c *Client) RenewSession(t testing.TB) {
	t.Helper()
	session, err := c.Server.Auth.CreateSession(c.Server.DB, c.User, "Test phone")
	require.NoError(t, err)
	c.Token = session.Token
}

func (s *Server) completeOnboarding(t testing.TB, role model.Role, request any) *Client {
	t.Helper()
	client := s.CreateAccount(t, role)
	client.Post(t, "/onboarding/"+string(role), request).RequireOK(t)
	require.NoError(t, s.DB.Take(&client.User).Error)
	return client
}

func (o UserOptions) buildAccountInput() onboarding.AccountInput {
	return onboarding.AccountInput{AccountDetails: profile.AccountDetails{DisplayName: o.Name, CityID: o.CityID}, HasAcceptedTerms: true}
}

func mergeOptions(options UserOptions, overrides []UserOptions) UserOptions {
	for _, override := range overrides {
		options.Name = cmp.Or(override.Name, options.Name)
		options.CityID = cmp.Or(override.CityID, options.CityID)
		options.CompanyName = cmp.Or(override.CompanyName, options.CompanyName)
		if override.LicenceClasses != nil {
			options.LicenceClasses = override.LicenceClasses
		}
	}
	return options
}
