package integration

import (
	"bytes"
	"log/slog"
	"net/http"
	"testing"

	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/assert"

	"highbeam/server/internal/httpapi"
)

func TestRouter_LogsAPanicWithItsStackAndRequestID(t *testing.T) {
	t.Parallel()
	var log bytes.Buffer
	router := httpapi.NewRouter(httpapi.RouterConfig{}, slog.New(slog.NewJSONHandler(&log, &slog.HandlerOptions{Level: slog.LevelError})))
	router.Put("/", func(fiber.Ctx) error { panic("handler defect") })

	response := putNote(t, router, "", "/", "")

	assert.Equal(t, http.StatusInternalServerError, response.Status)
	assert.Regexp(t, `"requestId":"[0-9a-f-]{36}".*handler defect.*httpapi_router_test.go`, log.String())
}
