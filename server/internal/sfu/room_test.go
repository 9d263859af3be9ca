package sfu_test

import (
	"fmt"
	"net"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/sfu"
)

func TestNegotiate_RejectsAMalformedOffer(t *testing.T) {
	t.Parallel()
	room := createConference(t)
	removeLines := func(prefix string) func(string) string {
		return func(sdp string) string { return regexp.MustCompile("(?m)^"+prefix+".*\n").ReplaceAllString(sdp, "") }
	}
	editsByName := map[string]func(string) string{
		"empty":          func(string) string { return "" },
		"not SDP":        func(string) string { return "hello" },
		"truncated":      func(sdp string) string { return sdp[:len(sdp)/2] },
		"extra section":  func(sdp string) string { return sdp + "m=video 9 UDP/TLS/RTP/SAVPF 96\r\na=sendrecv\r\n" },
		"two cameras":    func(sdp string) string { return strings.ReplaceAll(sdp, "a=recvonly", "a=sendonly") },
		"unknown codec":  func(sdp string) string { return strings.ReplaceAll(sdp, "VP8/", "XYZ/") },
		"no fingerprint": removeLines("a=fingerprint"),
		"no credentials": removeLines("a=ice-"),
		"no mid":         removeLines("a=mid"),
	}
	for name, edit := range editsByName {
		t.Run(name, func(t *testing.T) {
			_, err := connectClient(t, room.buildOptions(t, room.admit(), func(offer *sfu.MediaOffer) { offer.SDP = edit(offer.SDP) }))

			var problem *apperror.Error
			require.ErrorAs(t, err, &problem)
			assert.Equal(t, "invalid_sdp", problem.Fields[0].Code)
		})
	}
}

func TestNegotiate_RejectsATokenThatDoesNotAdmitTheCaller(t *testing.T) {
	t.Parallel()
	room := createConference(t)
	caller := room.admit()
	createToken := func(roomID uuid.UUID, admission sfu.Admission) string {
		token, err := room.relay.JoinToken(roomID, admission)
		require.NoError(t, err)
		return token
	}
	cases := map[string]struct {
		token    string
		expected error
	}{
		"malformed":          {"token", sfu.ErrInvalidJoinToken},
		"of another user":    {createToken(room.id, room.admit()), sfu.ErrInvalidJoinToken},
		"of an earlier stay": {createToken(room.id, sfu.Admission{UserID: caller.UserID, ID: uuid.New()}), sfu.ErrInvalidJoinToken},
		"of another room":    {createToken(uuid.New(), caller), sfu.ErrRoomNotFound},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := connectClient(t, room.buildOptions(t, caller, func(offer *sfu.MediaOffer) { offer.Token = testCase.token }))

			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}

func TestNegotiate_RejectsARestartOfAnUnknownConnection(t *testing.T) {
	t.Parallel()
	room := createConference(t)

	_, err := connectClient(t, room.buildOptions(t, room.admit(), func(offer *sfu.MediaOffer) { offer.ConnectionID = uuid.New() }))

	assert.ErrorIs(t, err, sfu.ErrConnectionNotFound)
}

// readAnswer returns the relay's answer without connecting to its candidates.
func readAnswer(t *testing.T, room *testRoom) (answerSDP string) {
	options := room.buildOptions(t, room.admit(), func(*sfu.MediaOffer) {})
	negotiate := options.Negotiate
	options.Negotiate = func(offer sfu.MediaOffer) (sfu.MediaAnswer, error) {
		answer, err := negotiate(offer)
		require.NoError(t, err)
		answerSDP = answer.SDP
		return answer, net.ErrClosed
	}
	_, err := connectClient(t, options)
	require.ErrorIs(t, err, net.ErrClosed)
	return answerSDP
}

func TestNegotiate_AnnouncesThePublicIP(t *testing.T) {
	t.Parallel()
	config := loopbackConfig
	config.PublicIP = "127.0.0.9"
	room := createRoom(t, startRelay(t, config), sfu.RoomOptions{IdleTimeout: time.Hour})

	answerSDP := readAnswer(t, room)

	assert.Regexp(t, `udp \d+ 127\.0\.0\.9 `, answerSDP)
	assert.Regexp(t, `tcp \d+ 127\.0\.0\.9 `, answerSDP)
	assert.NotContains(t, answerSDP, "127.0.0.1")
}

func TestRoom_DisconnectsAPeerThatIsNoLongerAMember(t *testing.T) {
	t.Parallel()
	room := createConference(t)
	removed, remaining := room.join(t), room.join(t)

	room.removeMembers(func(member sfu.Member) bool { return member.UserID == removed.UserID })

	waitUntil(t, "the disconnect", func() bool { return !removed.IsConnected() })
	assert.True(t, remaining.IsConnected())
}

func TestRoom_EndsWithoutMembers(t *testing.T) {
	t.Parallel()
	room := createConference(t)

	room.removeMembers(func(sfu.Member) bool { return true })
	room.relay.RefreshMembers(t.Context(), room.id)

	waitUntil(t, "OnEnd", room.hasEnded)
}

func TestRoom_EndsWhenNobodyConnects(t *testing.T) {
	t.Parallel()

	room := createRoom(t, startRelay(t, loopbackConfig), sfu.RoomOptions{IdleTimeout: time.Millisecond})

	waitUntil(t, "OnEnd", room.hasEnded)
}

func TestEnd_LeavesNoGoroutine(t *testing.T) {
	relay := startRelay(t, loopbackConfig)
	idleGoroutines := goleak.IgnoreCurrent()
	room := createRoom(t, relay, sfu.RoomOptions{Slots: conferenceSlots, IdleTimeout: time.Hour})
	first, second := room.join(t), room.join(t)
	first.waitForVideo(t, second)
	readAnswer(t, room) // A peer that never connects.

	relay.End(room.id)

	assert.True(t, room.hasEnded())
	first.Close()
	second.Close()
	goleak.VerifyNone(t, idleGoroutines)
}

func TestClose_ReleasesBothPorts(t *testing.T) {
	room := createConference(t)
	answerSDP := readAnswer(t, room)
	findAddress := func(protocol string) string {
		return "127.0.0.1:" + regexp.MustCompile(fmt.Sprintf(`%s \d+ \S+ (\d+) `, protocol)).FindStringSubmatch(answerSDP)[1]
	}

	require.NoError(t, room.relay.Close())

	udpSocket, err := net.ListenPacket("udp4", findAddress("udp"))
	require.NoError(t, err)
	defer udpSocket.Close()
	tcpListener, err := net.Listen("tcp4", findAddress("tcp"))
	require.NoError(t, err)
	defer tcpListener.Close()
}
