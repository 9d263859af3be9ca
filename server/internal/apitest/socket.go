package apitest

import (
	"context"
	"net/http"
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	socketTimeout = 20 * time.Second
	// maxUnreadFrames is how many frames a Socket receives ahead of the test.
	maxUnreadFrames = 4096
)

// Frame is a frame from the server: an event, an ack or an error.
type Frame struct {
	Type    string         `json:"type"`
	ID      string         `json:"id,omitempty"`
	Payload jsontext.Value `json:"payload"`
}

// ErrorCode returns the code of an error frame, and "" for any other frame.
func (f Frame) ErrorCode() string {
	return f.convertToResponse().ErrorCode()
}

// FieldErrors returns the code of each field error of an error frame, by field.
func (f Frame) FieldErrors() map[string]string {
	return f.convertToResponse().FieldErrors()
}

func (f Frame) convertToResponse() *Response {
	if f.Type == "error" {
		return &Response{Status: http.StatusBadRequest, Body: f.Payload}
	}
	return &Response{Status: http.StatusOK, Body: f.Payload}
}

// DecodeFrame returns the payload of an ack or event. It fails the test for an error frame.
func DecodeFrame[Payload any](t testing.TB, frame Frame) Payload {
	t.Helper()
	return Decode[Payload](t, frame.convertToResponse())
}

// Socket is a realtime client for one goroutine at a time. It closes when the test ends.
type Socket struct {
	conn     *websocket.Conn
	received chan Frame
	// closeError is set before received is closed.
	closeError error
	// skipped holds the frames that arrived while another one was awaited.
	skipped []Frame
	lastID  int
}

// ConnectSocket opens the client's socket on its node, and waits until it is ready.
func (c *Client) ConnectSocket(t testing.TB) *Socket {
	t.Helper()
	return ConnectSocket(t, c.Server.URL+"/ws", c.Token)
}

// ConnectSocket opens a socket to url with token, and waits until it is ready.
func ConnectSocket(t testing.TB, url, token string) *Socket {
	t.Helper()
	socket := DialSocket(t, url, token)
	socket.AwaitEvent(t, "ready")
	return socket
}

// DialSocket opens a socket to url without waiting for authentication. An empty token sends no Authorization header.
func DialSocket(t testing.TB, url, token string) *Socket {
	t.Helper()
	header := http.Header{}
	if token != "" {
		header.Set("Authorization", "Bearer "+token)
	}
	//nolint:bodyclose // Dial takes over the body of the handshake response.
	conn, _, err := websocket.Dial(t.Context(), url, &websocket.DialOptions{HTTPHeader: header})
	require.NoError(t, err)
	conn.SetReadLimit(-1)
	socket := &Socket{conn: conn, received: make(chan Frame, maxUnreadFrames)}
	go socket.readFrames()
	t.Cleanup(socket.Close)
	return socket
}

func (s *Socket) readFrames() {
	defer close(s.received)
	for {
		var frame Frame
		_, data, err := s.conn.Read(context.Background())
		if err == nil {
			err = json.Unmarshal(data, &frame)
		}
		if err != nil {
			s.closeError = err
			return
		}
		s.received <- frame
	}
}

// Request sends payload, which may be a jsontext.Value, and returns the ack or the error frame.
func (s *Socket) Request(t testing.TB, requestType string, payload any) Frame {
	t.Helper()
	s.lastID++
	id := strconv.Itoa(s.lastID)
	s.send(t, requestType, id, payload)
	return s.awaitFrame(t, "answer to "+requestType, func(frame Frame) bool { return frame.ID == id })
}

// Send sends a request without an id, which gets no ack.
func (s *Socket) Send(t testing.TB, requestType string, payload any) {
	t.Helper()
	s.send(t, requestType, "", payload)
}

func (s *Socket) send(t testing.TB, requestType, id string, payload any) {
	t.Helper()
	data, err := json.Marshal(map[string]any{"type": requestType, "id": id, "payload": payload},
		jsontext.AllowDuplicateNames(true), jsontext.AllowInvalidUTF8(true), jsontext.PreserveRawStrings(true))
	require.NoError(t, err)
	s.SendText(t, string(data))
}

// SendText sends text as one WebSocket message.
func (s *Socket) SendText(t testing.TB, text string) {
	t.Helper()
	require.NoError(t, s.conn.Write(t.Context(), websocket.MessageText, []byte(text)))
}

// AwaitEvent returns the oldest frame of eventType that no call has returned yet.
func (s *Socket) AwaitEvent(t testing.TB, eventType string) Frame {
	t.Helper()
	return s.awaitFrame(t, eventType, func(frame Frame) bool { return frame.Type == eventType })
}

// AssertNoEvent fails if an event of eventType that this node published before the call is unread.
// It does not sleep: a socket's frames are ordered, so such an event precedes the ack of a ping.
func (s *Socket) AssertNoEvent(t testing.TB, eventType string) {
	t.Helper()
	s.Request(t, "ping", struct{}{})
	for _, frame := range s.skipped {
		assert.NotEqual(t, eventType, frame.Type, "unexpected event with payload %s", frame.Payload)
	}
}

// AwaitClose waits until the server closes the socket, and returns the close code, or -1 without a close frame.
func (s *Socket) AwaitClose(t testing.TB) int {
	t.Helper()
	s.findFrame(t, "close", func(Frame) bool { return false })
	return int(websocket.CloseStatus(s.closeError))
}

// Close drops the network connection without a close frame.
func (s *Socket) Close() {
	_ = s.conn.CloseNow() // It fails only if the socket is already closed.
}

func (s *Socket) awaitFrame(t testing.TB, description string, isMatch func(Frame) bool) Frame {
	t.Helper()
	frame, isFound := s.findFrame(t, description, isMatch)
	if !isFound {
		t.Fatalf("socket closed while waiting for %s: %v", description, s.closeError)
	}
	return frame
}

// findFrame returns false if the socket closes first.
func (s *Socket) findFrame(t testing.TB, description string, isMatch func(Frame) bool) (Frame, bool) {
	t.Helper()
	if index := slices.IndexFunc(s.skipped, isMatch); index >= 0 {
		frame := s.skipped[index]
		s.skipped = slices.Delete(s.skipped, index, index+1)
		return frame, true
	}
	timeout := time.After(socketTimeout)
	for {
		select {
		case frame, isOpen := <-s.received:
			if !isOpen || isMatch(frame) {
				return frame, isOpen
			}
			s.skipped = append(s.skipped, frame)
		case <-timeout:
			t.Fatalf("no %s within %s; received %s", description, socketTimeout, s.skipped)
		}
	}
}
