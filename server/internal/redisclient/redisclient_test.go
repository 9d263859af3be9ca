package redisclient_test

import (
	"log/slog"
	"os"
	"path/filepath"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/redisclient"
)

func TestNew_LogsAFailedConnectionThroughSlog(t *testing.T) {
	// go-redis logs from its own goroutines, and a file is safe for concurrent use.
	logFile, err := os.Create(filepath.Join(t.TempDir(), "log"))
	require.NoError(t, err)
	defer logFile.Close()
	server := miniredis.RunT(t)
	client, err := redisclient.New("redis://"+server.Addr()+"?max_retries=-1", slog.New(slog.NewJSONHandler(logFile, nil)))
	require.NoError(t, err)
	defer client.Close()
	server.Close()

	require.Error(t, client.Ping(t.Context()).Err())

	log, err := os.ReadFile(logFile.Name())
	require.NoError(t, err)
	assert.Regexp(t, `"level":"WARN","msg":"go-redis","detail":".*failed to dial`, string(log))
}

func TestNew_KeepsThePasswordOfAMalformedURLOutOfTheError(t *testing.T) {
	_, err := redisclient.New("redis://:secret/1@localhost:6379", slog.New(slog.DiscardHandler))

	require.ErrorContains(t, err, "REDIS_URL")
	assert.NotContains(t, err.Error(), "secret")
}
