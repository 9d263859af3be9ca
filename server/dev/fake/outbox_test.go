package fake

import (
	"bytes"
	"errors"
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/mail"
)

func TestFindLastCode_ReturnsNewestCodeOfDestination(t *testing.T) {
	outbox := NewOutbox(slog.New(slog.DiscardHandler))
	for _, message := range []mail.Message{
		{To: "a@example.com", Text: "111111"},
		{To: "a@example.com", Text: "Your code is 042917. It expires in 10 minutes."},
		{To: "a@example.com", Text: "Ticket 12345678 is closed."},
		{To: "b@example.com", Text: "222222"},
	} {
		require.NoError(t, outbox.MailSender().Send(t.Context(), message))
	}

	code, isFound := outbox.FindLastCode("a@example.com")

	assert.True(t, isFound)
	assert.Equal(t, "042917", code)
}

func TestSmsSender_LogsText(t *testing.T) {
	var logOutput bytes.Buffer
	outbox := NewOutbox(slog.New(slog.NewTextHandler(&logOutput, nil)))

	require.NoError(t, outbox.SmsSender().Send(t.Context(), "+447700900123", "042917"))

	assert.Contains(t, logOutput.String(), "042917")
}

func TestSetFailure_FailsSendWithoutRecording(t *testing.T) {
	outbox := NewOutbox(slog.New(slog.DiscardHandler))
	failure := errors.New("gateway unavailable")
	outbox.SetFailure(failure)

	assert.ErrorIs(t, outbox.SmsSender().Send(t.Context(), "+447700900123", "042917"), failure)
	assert.Empty(t, outbox.ListMessages("+447700900123"))
}
