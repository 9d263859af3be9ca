package integration

import (
	"testing"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/connection"
	"highbeam/server/internal/pagination"
)

func createDrivers(t *testing.T) (server *apitest.Server, amara, tomasz *apitest.Client) {
	t.Helper()
	server = apitest.NewServer(t)
	return server, server.CreateDriver(t), server.CreateDriver(t, apitest.UserOptions{Name: "Tomasz Kowal"})
}

func buildConnectionPath(peer *apitest.Client, suffix string) string {
	return "/connections/" + peer.ID.String() + suffix
}

func sendConnectionRequest(t *testing.T, requester, addressee *apitest.Client) *apitest.Response {
	t.Helper()
	return requester.Put(t, buildConnectionPath(addressee, "/request"), nil)
}

func getContact(t *testing.T, viewer, peer *apitest.Client) connection.Contact {
	t.Helper()
	return apitest.Decode[connection.Contact](t, viewer.Get(t, buildConnectionPath(peer, "")))
}

// listContactNames returns the names of every page of the list at path, which has a query string.
func listContactNames(t *testing.T, viewer *apitest.Client, path string) (names []string) {
	t.Helper()
	for cursor := ""; ; {
		page := apitest.Decode[pagination.Page[connection.Contact]](t, viewer.Get(t, path+"&cursor="+cursor))
		for _, contact := range page.Items {
			names = append(names, contact.User.DisplayName)
		}
		if cursor = page.NextCursor; cursor == "" {
			return names
		}
	}
}
