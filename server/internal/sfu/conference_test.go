package sfu_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/sfu"
)

func TestConference_ForwardsAudioAndVideoBothWays(t *testing.T) {
	t.Parallel()
	room := createConference(t)

	first, second := room.join(t), room.join(t)

	first.waitForVideo(t, second)
	second.waitForVideo(t, first)
	first.waitForPackets(t, "audio-0", 5)
	second.waitForPackets(t, "audio-0", 5)
}

func TestConference_SwitchesASlotToANewSpeakerWithoutAGap(t *testing.T) {
	t.Parallel()
	room := createConference(t)
	listener, first, second, speaker := room.join(t), room.join(t), room.join(t), room.join(t)
	firstStreamID, secondStreamID := listener.waitForVideo(t, first), listener.waitForVideo(t, second)

	speaker.SetSpeaking(true)

	assert.Equal(t, secondStreamID, listener.waitForVideo(t, speaker))
	assert.Equal(t, firstStreamID, listener.findTile(first).StreamID)
	assert.Equal(t, []uuid.UUID{speaker.UserID}, listener.GetLayout().SpeakingUserIDs)
	listener.waitForPackets(t, "audio-0", 5)
}

func TestConference_PrefersThePinnedParticipantToASpeaker(t *testing.T) {
	t.Parallel()
	room := createConference(t)
	listener, speaker, pinned := room.join(t), room.join(t), room.join(t)
	speaker.SetSpeaking(true)

	require.NoError(t, listener.SendPreferences(sfu.MediaPreferences{TileCount: 1, PinnedUserID: pinned.UserID}))

	waitUntil(t, "one tile", func() bool { return len(listener.GetLayout().Tiles) == 1 && listener.findTile(speaker).StreamID == "" })
	listener.waitForVideo(t, pinned)
}

func TestConference_StopsTheMediaOfAMutedParticipantWithTheCameraOff(t *testing.T) {
	t.Parallel()
	room := createConference(t)
	listener, muted := room.join(t), room.join(t)
	listener.waitForVideo(t, muted)

	require.NoError(t, muted.SendPreferences(sfu.MediaPreferences{IsMuted: true}))

	waitUntil(t, "a muted tile", func() bool { return !slices.Contains(listener.GetLayout().UnmutedUserIDs, muted.UserID) })
	muted.waitForPackets(t, "audio-0", 10)
	byteCount := listener.CountReceivedBytes()
	muted.waitForPackets(t, "audio-0", 20)
	assert.Equal(t, byteCount, listener.CountReceivedBytes())
	assert.False(t, listener.findTile(muted).HasVideo)
}

func TestConference_SendsNothingOfAHiddenUser(t *testing.T) {
	t.Parallel()
	room := createConference(t)
	hidden := room.join(t)
	hidden.SetSpeaking(true)

	listener := room.connect(t, room.admit(hidden.UserID))

	hidden.waitForVideo(t, listener)
	hidden.waitForPackets(t, "audio-0", 20)
	assert.Zero(t, listener.CountReceivedBytes())
	assert.Equal(t, []uuid.UUID{listener.UserID}, listener.GetLayout().UnmutedUserIDs)
	assert.Empty(t, listener.GetLayout().SpeakingUserIDs)
}

func TestConference_ReplacesTheConnectionOfAUserWhoRejoins(t *testing.T) {
	t.Parallel()
	room := createConference(t)
	listener, dropped := room.join(t), room.join(t)
	listener.waitForVideo(t, dropped)

	rejoined := room.connect(t, dropped.Admission)

	waitUntil(t, "the old connection to close", func() bool { return !dropped.IsConnected() })
	rejoined.waitForVideo(t, listener)
	listener.waitForVideo(t, rejoined)
	assert.Len(t, listener.GetLayout().Tiles, 1)
}

func TestConference_ContinuesAfterAnICERestart(t *testing.T) {
	t.Parallel()
	room := createConference(t)
	listener, restarted := room.join(t), room.join(t)
	streamID := listener.waitForVideo(t, restarted)

	require.NoError(t, restarted.RestartICE())

	waitUntil(t, "the connection", restarted.IsConnected)
	received, sent := restarted.GetStats("audio-0").PacketCount, listener.GetStats(streamID).PacketCount
	waitUntil(t, "media in both directions", func() bool {
		return restarted.GetStats("audio-0").PacketCount > received+10 && listener.GetStats(streamID).PacketCount > sent+10
	})
}

func TestConference_RecoversEveryVideoPacketAtFivePercentLoss(t *testing.T) {
	t.Parallel()
	room := createConference(t)
	listener, publisher := room.join(t), room.join(t)
	streamID := listener.waitForVideo(t, publisher)

	listener.SetLossRate(0.05)
	publisher.SetLossRate(0.05)

	listener.waitForPackets(t, streamID, 150)
	audio := listener.GetStats("audio-0")
	assert.Greater(t, audio.PacketCount, audio.ContiguousCount, "audio continues past its losses")
}

func TestConference_ConnectsOverTCP(t *testing.T) {
	t.Parallel()
	room := createConference(t)
	publisher, admission := room.join(t), room.admit()
	options := room.buildOptions(t, admission, func(*sfu.MediaOffer) {})
	options.IsTCPOnly = true

	client, err := connectClient(t, options)

	require.NoError(t, err)
	participant{Client: client}.waitForVideo(t, publisher)
}
