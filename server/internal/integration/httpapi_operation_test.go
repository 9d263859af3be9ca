package integration

import (
	"context"
	"errors"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apitest"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/httpapi"
	"highbeam/server/internal/model"
	"highbeam/server/internal/ratelimit"
)

type note struct {
	Title string `json:"title" minGraphemes:"1" maxGraphemes:"3"`
}

type noteInput struct {
	ID    uuid.UUID `path:"id"`
	Query string    `query:"query"`
	Body  note
}

var notePath = "/notes/" + uuid.NewString()

// newRouter serves one operation for drivers. A token is its holder's role, and handlerError fails the handler.
func newRouter(t *testing.T, handlerError error) *fiber.App {
	t.Helper()
	logger := slog.New(slog.DiscardHandler)
	authenticate := func(_ context.Context, token string) (access.Viewer, error) {
		if token == "" {
			return access.Viewer{}, apperror.ErrUnauthenticated
		}
		return access.Viewer{Role: model.Role(token), IsOnboarded: true}, nil
	}
	router := httpapi.NewRouter(httpapi.RouterConfig{}, logger)
	redisClient := redis.NewClient(&redis.Options{Addr: miniredis.RunT(t).Addr()})
	t.Cleanup(func() { assert.NoError(t, redisClient.Close()) })
	limiter := ratelimit.New(redisClient, time.Minute, logger)
	httpapi.Register(httpapi.NewAPI(router, nil, authenticate, limiter, logger), httpapi.Operation{
		ID: "putNote", Method: http.MethodPut, Path: "/notes/{id}", Audience: access.Drivers,
		RateLimit: httpapi.RateLimit{Count: 1, Window: time.Hour},
	}, func(_ context.Context, input *noteInput) (*httpapi.Response[note], error) {
		return httpapi.Respond(input.Body, handlerError)
	})
	return router
}

func putNote(t *testing.T, router *fiber.App, token, path, body string) *apitest.Response {
	t.Helper()
	request := httptest.NewRequestWithContext(t.Context(), http.MethodPut, path, strings.NewReader(body))
	request.Header.Set("Authorization", "Bearer "+token)
	response, err := router.Test(request, fiber.TestConfig{})
	require.NoError(t, err)
	defer func() { _ = response.Body.Close() }()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return &apitest.Response{Status: response.StatusCode, Header: response.Header, Body: content}
}

func TestRegister_TrimsTextAndCountsGraphemes(t *testing.T) {
	t.Parallel()
	response := putNote(t, newRouter(t, nil), "driver", notePath, `{"title":" 🇬🇧🇩🇪🇵🇱 "}`)

	assert.Equal(t, "🇬🇧🇩🇪🇵🇱", apitest.Decode[note](t, response).Title)
}

func TestRegister_NamesTheInvalidField(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		path, body string
		expected   map[string]string
	}{
		"missing":             {notePath, `{}`, map[string]string{"title": "required"}},
		"blank":               {notePath, `{"title":" "}`, map[string]string{"title": "required"}},
		"too long":            {notePath, `{"title":"abcd"}`, map[string]string{"title": "too_long"}},
		"combining marks":     {notePath, `{"title":"a` + strings.Repeat("\u0316", 99) + `"}`, map[string]string{"title": "too_long"}},
		"NUL":                 {notePath, `{"title":"\u0000"}`, map[string]string{"title": "invalid"}},
		"NUL in query":        {notePath + "?query=%00", `{"title":"a"}`, map[string]string{"query": "invalid"}},
		"invalid UTF-8 query": {notePath + "?query=%ff", `{"title":"a"}`, map[string]string{"query": "invalid"}},
		"malformed id":        {"/notes/7", `{"title":"a"}`, map[string]string{"id": "invalid"}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, putNote(t, newRouter(t, nil), "driver", testCase.path, testCase.body).FieldErrors())
		})
	}
}

func TestRegister_DoesNotEchoTheRequest(t *testing.T) {
	t.Parallel()
	response := putNote(t, newRouter(t, nil), "driver", notePath, `{"title":"a","extra":"secret-value"}`)

	assert.Equal(t, "validation_failed", response.ErrorCode())
	assert.NotContains(t, string(response.Body), "secret-value")
}

func TestRegister_HidesTheTextOfAnInternalError(t *testing.T) {
	t.Parallel()
	response := putNote(t, newRouter(t, errors.New("secret-value")), "driver", notePath, `{"title":"a"}`)

	assert.Equal(t, "internal", response.ErrorCode())
	assert.NotContains(t, string(response.Body), "secret-value")
}

func TestRegister_ReportsATimeoutAsUnavailable(t *testing.T) {
	t.Parallel()
	response := putNote(t, newRouter(t, context.DeadlineExceeded), "driver", notePath, `{"title":"a"}`)

	assert.Equal(t, http.StatusServiceUnavailable, response.Status)
}

func TestRegister_RefusesAnOversizedBody(t *testing.T) {
	t.Parallel()
	response := putNote(t, newRouter(t, nil), "driver", notePath, `{"title":"`+strings.Repeat("a", 200_000)+`"}`)

	assert.Equal(t, "body_too_large", response.ErrorCode())
}

func TestRegister_RefusesAnAnonymousCaller(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "unauthenticated", putNote(t, newRouter(t, nil), "", notePath, `{}`).ErrorCode())
}

func TestRegister_RefusesAnotherRole(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "forbidden", putNote(t, newRouter(t, nil), "employer", notePath, `{}`).ErrorCode())
}

func TestRegister_LimitsTheWriteRate(t *testing.T) {
	t.Parallel()
	router := newRouter(t, nil)
	putNote(t, router, "driver", notePath, `{"title":"a"}`).RequireOK(t)

	response := putNote(t, router, "driver", notePath, `{"title":"a"}`)

	assert.Equal(t, "rate_limited", response.ErrorCode())
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
}

func TestRouter_AnswersAnUnknownPathWithAProblem(t *testing.T) {
	t.Parallel()
	response := putNote(t, newRouter(t, nil), "driver", "/unknown", `{}`)

	assert.Equal(t, "not_found", response.ErrorCode())
	assert.Equal(t, "application/problem+json", response.Header.Get("Content-Type"))
}
