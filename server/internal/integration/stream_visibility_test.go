package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/model"
)

// listErrorCodes tries each way to reach a stream.
func listErrorCodes(t *testing.T, listed testStream, viewer *apitest.Client) []string {
	require.NoError(t, viewer.Server.DB.Exec("INSERT INTO stream_thumbnails VALUES (?, 'jpeg')", listed.Stream.ID).Error)
	socket := viewer.ConnectSocket(t)
	return []string{
		viewer.Get(t, listed.path).ErrorCode(),
		viewer.Get(t, listed.path+"/thumbnail").ErrorCode(),
		viewer.SendReport(t, "stream", listed.Stream.ID).ErrorCode(),
		socket.Request(t, "stream:join", listed.getReference()).ErrorCode(),
		listed.sendChat(t, socket, "Hello").ErrorCode(),
	}
}

func TestStream_IsVisibleByAudienceAndBlock(t *testing.T) {
	t.Parallel()
	for name, test := range map[string]struct {
		audience              model.StreamAudience
		isEmployer, isBlocked bool
		expectedCode          string
	}{
		"drivers only, to a driver":    {audience: model.StreamForDrivers},
		"drivers only, to an employer": {audience: model.StreamForDrivers, isEmployer: true, expectedCode: "not_found"},
		"public, to an employer":       {audience: model.StreamForPublic, isEmployer: true},
		"public, to a blocked driver":  {audience: model.StreamForPublic, isBlocked: true, expectedCode: "not_found"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			listed, viewer := createListedStream(t, server, test.audience), server.CreateDriver(t)
			if test.isEmployer {
				viewer = server.CreateEmployer(t)
			}
			if test.isBlocked {
				server.CreateBlock(t, listed.host, viewer)
			}

			for index, code := range listErrorCodes(t, listed, viewer) {
				assert.Equal(t, test.expectedCode, code, "request %d", index)
			}
			assert.Equal(t, test.expectedCode == "", len(listStreams(t, viewer)) == 1)
		})
	}
}

func TestPage_ShowsAPublicStreamWithoutAnAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	listed := createListedStream(t, server, model.StreamForPublic)

	page := server.NewBrowser().Open(t, "/s/"+listed.Stream.ID.String()).RequireOK(t)

	assert.Contains(t, string(page.Body), `data-playlist-url="/hls/`)
}

func TestPage_HidesADriversOnlyStream(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	listed := createListedStream(t, server, model.StreamForDrivers)

	page := server.NewBrowser().Open(t, "/s/"+listed.Stream.ID.String())

	assert.Equal(t, http.StatusNotFound, page.Status)
	assert.NotContains(t, string(page.Body), "M62")
}
