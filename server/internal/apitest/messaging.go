package apitest

import (
	"testing"

	"github.com/stretchr/testify/require"

	"highbeam/server/internal/model"
)

// CreateConnection gives two users an accepted connection, without the side effects of the API operations.
func (s *Server) CreateConnection(t testing.TB, requester, addressee *Client) {
	t.Helper()
	require.NoError(t, s.DB.Create(&model.Connection{
		ID: model.NewID(), RequesterID: requester.ID, AddresseeID: addressee.ID, Status: model.ConnectionAccepted,
	}).Error)
}
