package integration

import (
	"context"
	"errors"
	"strings"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/coder/websocket"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apitest"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/realtime"
)

func TestHandle_NormalizesPayload(t *testing.T) {
	socket := startHubNode(t).connect(t, newHubUser())

	ack := socket.Request(t, "echo", hubNote{Text: "  cafe\u0301\n"})

	assert.Equal(t, "caf\u00e9", apitest.DecodeFrame[hubNote](t, ack).Text)
}

func TestHandle_RejectsInvalidPayload(t *testing.T) {
	socket := startHubNode(t).connect(t, newHubUser())
	for _, testCase := range []struct{ payload, field, expectedCode string }{
		{`{}`, "text", "required"},
		{`{"text":"  "}`, "text", "required"},
		{`{"text":"12345678901"}`, "text", "too_long"},
		{`{"text":"a\u0000"}`, "text", "invalid"},
		{`{"text":1}`, "text", "invalid"},
		{`{"text":"a","level":"other"}`, "level", "invalid"},
		{`{"text":"a","LEVEL":"other"}`, "LEVEL", "invalid"},
		{`{"text":"a","level":"other","level":"low"}`, "", "invalid"},
		{`{"text":"\ud83d"}`, "", "invalid"},
		{`[]`, "", "invalid"},
		{`null`, "", "invalid"},
	} {
		reply := socket.Request(t, "echo", jsontext.Value(testCase.payload))

		assert.Equal(t, "validation_failed", reply.ErrorCode(), testCase.payload)
		assert.Equal(t, testCase.expectedCode, reply.FieldErrors()[testCase.field], testCase.payload)
	}
}

func TestHandle_RejectsViewerOutsideAudience(t *testing.T) {
	node := newHubNode(t, miniredis.RunT(t))
	node.handleRun(access.Employers, func(context.Context, *realtime.Conn) error { return nil })

	reply := node.start(t).connect(t, newHubUser()).Request(t, "run", realtime.Empty{})

	assert.Equal(t, "forbidden", reply.ErrorCode())
}

func TestHandle_PassesViewerInContext(t *testing.T) {
	viewers := make(chan access.Viewer, 1)
	node := startHubNodeWithHandler(t, func(ctx context.Context, _ *realtime.Conn) error {
		viewers <- access.GetViewer(ctx)
		return nil
	})
	user := newHubUser()

	node.connect(t, user).Request(t, "run", realtime.Empty{})

	assert.Equal(t, user.Viewer, <-viewers)
}

func TestHandle_AnswersWithApplicationErrorCode(t *testing.T) {
	node := startHubNodeWithHandler(t, func(context.Context, *realtime.Conn) error {
		return apperror.New(apperror.Conflict, "full", "the room is full")
	})

	reply := node.connect(t, newHubUser()).Request(t, "run", realtime.Empty{})

	assert.Equal(t, "full", reply.ErrorCode())
}

func TestHandle_HidesInternalFailureAndKeepsSocket(t *testing.T) {
	for name, handler := range map[string]func(context.Context, *realtime.Conn) error{
		"error": func(context.Context, *realtime.Conn) error { return errors.New("secret") },
		"panic": func(context.Context, *realtime.Conn) error { panic("secret") },
	} {
		t.Run(name, func(t *testing.T) {
			socket := startHubNodeWithHandler(t, handler).connect(t, newHubUser())

			reply := socket.Request(t, "run", realtime.Empty{})

			assert.Equal(t, "internal", reply.ErrorCode())
			assert.NotContains(t, string(reply.Payload), "secret")
			assert.Equal(t, "ack", socket.Request(t, "ping", realtime.Empty{}).Type)
		})
	}
}

func TestHandle_SendsNoAckWithoutID(t *testing.T) {
	socket := startHubNode(t).connect(t, newHubUser())

	socket.Send(t, "echo", hubNote{Text: "a"})

	socket.AssertNoEvent(t, "ack")
}

func TestHandle_PanicsOnDuplicateType(t *testing.T) {
	node := newHubNode(t, miniredis.RunT(t))
	node.handleRun(access.Drivers, nil)

	assert.Panics(t, func() { node.handleRun(access.Drivers, nil) })
}

func TestHandle_DescribesPayloadsInOpenAPI(t *testing.T) {
	node := newHubNode(t, miniredis.RunT(t))

	document, err := node.api.MarshalOpenAPI()

	require.NoError(t, err)
	protocol := node.api.GetOpenAPI().Components.Schemas.Map()["TestProtocol"].Properties
	assert.Equal(t, "#/components/schemas/HubNote", protocol["requests"].Properties["echo"].Properties["payload"].Ref)
	assert.Equal(t, "#/components/schemas/Empty", protocol["requests"].Properties["subscribe"].Properties["ack"].Ref)
	assert.Equal(t, "#/components/schemas/HubNote", protocol["events"].Properties["note"].Ref)
	assert.Contains(t, string(document), "x-max-graphemes: 10")
}

func TestRead_AnswersUnknownType(t *testing.T) {
	socket := startHubNode(t).connect(t, newHubUser())

	assert.Equal(t, "unknown_type", socket.Request(t, "missing", realtime.Empty{}).ErrorCode())
}

func TestRead_ClosesOnlyTheSocketWithMalformedFrame(t *testing.T) {
	node := startHubNode(t)
	other := node.connect(t, newHubUser())
	for _, text := range []string{
		``, `{`, `[]`, `null`, `{"type":1}`, `{"type":"ping","id":1}`, `{"type":"ping","extra":1}`,
		`{"type":"ping","id":"` + strings.Repeat("1", 65) + `"}`,
		`{"type":"ping","payload":` + strings.Repeat("[", 20_000) + strings.Repeat("]", 20_000) + `}`,
	} {
		socket := node.connect(t, newHubUser())

		socket.SendText(t, text)

		assert.EqualValues(t, websocket.StatusInvalidFramePayloadData, socket.AwaitClose(t), "%.40s", text)
	}
	assert.Equal(t, "ack", other.Request(t, "ping", realtime.Empty{}).Type)
}

func TestRead_ClosesOnBinaryFrame(t *testing.T) {
	conn := dialAndStopReading(t, startHubNode(t), newHubUser())

	require.NoError(t, conn.Write(t.Context(), websocket.MessageBinary, []byte(`{"type":"ping"}`)))

	_, _, err := conn.Read(t.Context())
	assert.Equal(t, websocket.StatusInvalidFramePayloadData, websocket.CloseStatus(err))
}

func TestRead_ClosesOnOversizedFrame(t *testing.T) {
	socket := startHubNode(t, func(config *realtime.Config) { config.Limits.MaxFrameBytes = 100 }).connect(t, newHubUser())

	socket.Send(t, "echo", hubNote{Text: strings.Repeat("a", 100)})

	assert.EqualValues(t, websocket.StatusMessageTooBig, socket.AwaitClose(t))
}

func limitToTwoFrames(config *realtime.Config) {
	config.Limits.FramesPerSecond, config.Limits.FrameBurst = 0.001, 2
}

func TestRead_RefusesFramesBeyondRateLimit(t *testing.T) {
	socket := startHubNode(t, limitToTwoFrames).connect(t, newHubUser())

	var codes []string
	for range 3 {
		codes = append(codes, socket.Request(t, "ping", realtime.Empty{}).ErrorCode())
	}

	assert.Equal(t, []string{"", "", "rate_limited"}, codes)
}

func TestRead_ClosesSocketThatIgnoresRateLimit(t *testing.T) {
	socket := startHubNode(t, limitToTwoFrames).connect(t, newHubUser())

	for range 5 {
		socket.Send(t, "ping", realtime.Empty{})
	}

	assert.EqualValues(t, websocket.StatusPolicyViolation, socket.AwaitClose(t))
}
