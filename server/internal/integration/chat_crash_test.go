package integration

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"net"
	"os"
	"os/exec"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/app"
	"highbeam/server/internal/chat"
	"highbeam/server/internal/clock"
	"highbeam/server/internal/database"
)

// nodeRedisVariable makes the test binary run as an API node on that Redis address.
const nodeRedisVariable = "CHAT_TEST_NODE_REDIS"

// serveNode prints its URL, then serves until it is killed or its standard input closes.
func serveNode(redisAddress string) error {
	config, err := app.ParseConfig(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	logger := slog.New(slog.DiscardHandler)
	db, err := database.Open(config.Database, clock.System{}, logger)
	if err != nil {
		return err
	}
	node := app.New(app.Dependencies{
		Config: config, Logger: logger, Clock: clock.System{}, DB: db, Redis: redis.NewClient(&redis.Options{Addr: redisAddress}),
	})
	listener, err := new(net.ListenConfig).Listen(context.Background(), "tcp", "127.0.0.1:0")
	if err != nil {
		return err
	}
	if err := node.Hub.Start(context.Background()); err != nil {
		return err
	}
	go func() {
		_, _ = io.Copy(io.Discard, os.Stdin)
		os.Exit(1)
	}()
	fmt.Println("http://" + listener.Addr().String())
	return node.Serve(listener)
}

// startNodeProcess starts another node of server in a process of its own.
func startNodeProcess(t *testing.T, server *apitest.Server) (url string, process *os.Process) {
	t.Helper()
	executable, err := os.Executable()
	require.NoError(t, err)
	command := exec.CommandContext(t.Context(), executable) //nolint:gosec // It is this test binary.
	command.Env = append(os.Environ(), nodeRedisVariable+"="+server.Miniredis.Addr(),
		"DATABASE_URL="+server.Config.Database.URL, "AUTH_SECRET="+server.Config.Auth.Secret,
		"PUBLIC_URL="+server.Config.PublicURL, "OPERATOR_NAME=Example", "OPERATOR_CONTACT=support@example.com")
	command.Stderr = os.Stderr
	_, err = command.StdinPipe()
	require.NoError(t, err)
	output, err := command.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	t.Cleanup(func() { assert.EqualError(t, command.Wait(), "signal: killed") })
	_, err = fmt.Fscanln(output, &url)
	require.NoError(t, err)
	return url, command.Process
}

func TestSend_KilledServerLosesNoAcknowledgedMessage(t *testing.T) {
	t.Parallel()
	const messageCount, acknowledgedCount = 40, 15
	server, sender, recipient := createPair(t)
	url, process := startNodeProcess(t, server)
	socket := apitest.ConnectSocket(t, url+"/ws", sender.Token)
	var requests []chat.SendMessageRequest
	for index := range messageCount {
		requests = append(requests, apitest.BuildMessageRequest(recipient, fmt.Sprint("Message ", index+1)))
	}

	var acknowledged []chat.ChatMessage
	for _, request := range requests[:acknowledgedCount] {
		acknowledged = append(acknowledged, apitest.DecodeFrame[chat.ChatMessage](t, socket.Request(t, "message:send", request)))
	}
	for _, request := range requests[acknowledgedCount:] {
		socket.Send(t, "message:send", request)
	}
	require.NoError(t, process.Kill())
	assert.Equal(t, -1, socket.AwaitClose(t), "a killed process sends no close frame")

	survivors := listMessages(t, recipient, sender, "?limit=100").Messages
	require.GreaterOrEqual(t, len(survivors), acknowledgedCount)
	assert.Equal(t, acknowledged, survivors[:acknowledgedCount])

	retrySocket := sender.ConnectSocket(t)
	for _, request := range requests[acknowledgedCount:] {
		assert.Empty(t, retrySocket.Request(t, "message:send", request).ErrorCode())
	}
	messages := listMessages(t, recipient, sender, "?limit=100").Messages
	require.Len(t, messages, messageCount)
	for index, message := range messages {
		assert.Equal(t, []any{requests[index].ID, int64(index + 1)}, []any{message.ID, message.Sequence})
	}
}
