package contract

import (
	"net/http"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/httpapi"
)

const (
	loopbackAddress = "127.0.0.1"
	counterPrefix   = "ratelimit:"
)

// getCounterKey returns the Redis key that counts the requests of caller. Setting it saves sending them all.
func getCounterKey(o operation, caller *apitest.Client) string {
	if caller.Token == "" {
		return counterPrefix + o.ID + ":" + loopbackAddress
	}
	return counterPrefix + o.ID + ":" + caller.ID.String()
}

func resetRateLimit(o operation, caller *apitest.Client) {
	caller.Server.Miniredis.Del(getCounterKey(o, caller))
}

func TestWrite_HasARateLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t, startServer(t))
	for _, o := range listWrites() {
		require.Positive(t, o.RateLimit.Count, o.ID)
		valid := f.buildValidRequest(o)
		callers := []*apitest.Client{valid.caller}
		if o.getCase(t).expected[anonymous] == success {
			callers = append(callers, f.getClient(anonymous))
		}
		for _, caller := range callers {
			require.NoError(t, f.server.Miniredis.Set(getCounterKey(o, caller), strconv.Itoa(o.RateLimit.Count)))
			f.server.Miniredis.SetTTL(getCounterKey(o, caller), time.Minute)

			response := o.send(t, caller, valid, o.ID)

			assert.Equal(t, "rate_limited", response.ErrorCode(), o.ID)
			assert.Equal(t, "60", response.Header.Get("Retry-After"), o.ID)
			resetRateLimit(o, caller)
		}
	}
}

func TestWrite_HasASizeLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t, startServer(t))
	for _, o := range listWrites() {
		require.Positive(t, o.MaxBodyBytes, o.ID)
		call := f.buildValidRequest(o)
		if call.file != nil {
			call.file = make([]byte, o.MaxBodyBytes)
		} else {
			call.body = object{"padding": strings.Repeat("x", o.MaxBodyBytes)}
		}

		assert.Equal(t, "body_too_large", o.send(t, call.caller, call, o.ID).ErrorCode(), o.ID)
	}
}

var routeParameterPattern = regexp.MustCompile(`[:{]\w+}?`)

// listFormPaths returns a path for each write route of the router that is not in the OpenAPI file.
func listFormPaths(t *testing.T, server *apitest.Server) (paths []string) {
	const parameterValue = "1"
	for _, route := range server.Router.GetRoutes(true) {
		path := routeParameterPattern.ReplaceAllString(route.Path, parameterValue)
		isOperation := slices.ContainsFunc(listWrites(), func(o operation) bool {
			return o.Method == route.Method && routeParameterPattern.ReplaceAllString(o.Path, parameterValue) == path
		})
		if !isOperation && route.Method != http.MethodGet && route.Method != http.MethodHead {
			paths = append(paths, path)
		}
	}
	require.NotEmpty(t, paths)
	return paths
}

func TestWebForm_HasARateLimit(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	for _, path := range listFormPaths(t, server) {
		server.NewBrowser().Submit(t, path, nil)
		for _, key := range server.Miniredis.Keys() {
			if strings.HasPrefix(key, counterPrefix) {
				require.NoError(t, server.Miniredis.Set(key, strconv.Itoa(httpapi.DefaultWriteRateLimit.Count)))
			}
		}

		assert.Equal(t, http.StatusTooManyRequests, server.NewBrowser().Submit(t, path, nil).Status, path)
	}
}

func TestWebForm_HasASizeLimit(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	for _, path := range listFormPaths(t, server) {
		response := server.NewBrowser().Submit(t, path, map[string]string{"padding": strings.Repeat("x", httpapi.MaxBodyBytes)})

		assert.Equal(t, http.StatusRequestEntityTooLarge, response.Status, path)
	}
}

// A hub limits frames before it reads their type, so these two tests cover every socket request.
func TestSocket_HasASizeLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t, startServer(t))
	for _, endpoint := range hubs {
		options := &websocket.DialOptions{HTTPHeader: http.Header{"Authorization": {"Bearer " + endpoint.getToken(f)}}}
		//nolint:bodyclose // Dial takes over the body of the handshake response.
		conn, _, err := websocket.Dial(t.Context(), f.server.GetSocketURL(endpoint.path), options)
		require.NoError(t, err)
		oversizedPing := `{"type":"ping","id":"1","payload":{}}` + strings.Repeat(" ", int(endpoint.limits.MaxFrameBytes))

		// The server can close the socket during the write.
		err = conn.Write(t.Context(), websocket.MessageText, []byte(oversizedPing))

		for err == nil {
			var frame []byte
			_, frame, err = conn.Read(t.Context())
			require.NotContains(t, string(frame), `"id":"1"`, "%s answered the frame", endpoint.path)
		}
		_ = conn.CloseNow()
	}
}

func TestSocket_HasARateLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t, startServer(t))
	for _, endpoint := range hubs {
		socket, errorCode := endpoint.connect(f), ""

		for count := 0; errorCode == "" && count < 20*endpoint.limits.FrameBurst; count++ {
			errorCode = socket.Request(t, "ping", object{}).ErrorCode()
		}

		assert.Equal(t, "rate_limited", errorCode, endpoint.path)
	}
}
