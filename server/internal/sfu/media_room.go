// Package sfu relays WebRTC media: between the participants of a conference, or from the publisher of a broadcast
// to a Sink. It knows no feature. The owner of a room decides who is in it through RoomOptions.ListMembers.
package sfu

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/pion/rtcp"
	"github.com/pion/rtp"
	"github.com/pion/webrtc/v4"

	"highbeam/server/internal/apperror"
)

// MediaRoom is the media relay of one node. A room lives on the node that created it.
type MediaRoom interface {
	// CreateRoom opens roomID on this node. If it is open already, it keeps its first options.
	CreateRoom(roomID uuid.UUID, options RoomOptions) error
	// JoinToken returns the credential for Negotiate. It is valid on any node, while ListMembers returns admission.
	JoinToken(roomID uuid.UUID, admission Admission) (string, error)
	// End disconnects every peer and returns after OnEnd. It ignores a room that is not on this node.
	End(roomID uuid.UUID)

	// Negotiate answers the first offer of a connection, or an ICE restart.
	Negotiate(ctx context.Context, userID uuid.UUID, offer MediaOffer) (MediaAnswer, error)
	// RefreshMembers applies ListMembers now instead of at the next poll. It ignores a room that is not on this node.
	RefreshMembers(ctx context.Context, roomID uuid.UUID)
	// RequestKeyFrame asks the publisher of a broadcast for a key frame, at most twice a second.
	RequestKeyFrame(roomID uuid.UUID)

	// Start opens the media ports. Close ends every room and releases them.
	Start(ctx context.Context) error
	Close() error
}

// RoomOptions describes a conference or, with a Sink, a broadcast.
type RoomOptions struct {
	// ListMembers runs for each offer and every two seconds, so it also carries a decision of another node.
	// A peer that it omits is disconnected, and an empty result ends the room. After an error nothing changes.
	ListMembers func(ctx context.Context) ([]Member, error)
	// IdleTimeout ends a room that has had no connected peer for this long.
	IdleTimeout time.Duration
	// OnEnd runs once, after the last write to Sink, whatever ended the room. It must not call End.
	OnEnd func(ctx context.Context)

	// Slots is how many tracks each participant of a conference receives.
	Slots SlotCounts
	// Sink receives the media of a broadcast, whose only member is its publisher.
	Sink Sink
}

// Admission is one stay of a user in a room.
type Admission struct {
	UserID uuid.UUID
	// ID distinguishes the user's phones: a session id, or an id for each join.
	ID uuid.UUID
}

// Member is a user who may connect to a room.
type Member struct {
	Admission
	// HiddenUserIDs are the users whose media and state this member does not receive.
	HiddenUserIDs []uuid.UUID
}

// The RTP identifiers of the packets and sender reports that a Sink receives.
const (
	SinkAudioSSRC   = 1
	SinkVideoSSRC   = 2
	OpusPayloadType = 111
	VP8PayloadType  = 96
)

// Sink receives one Opus and one VP8 stream. Sequence numbers and timestamps stay continuous when the publisher
// reconnects, and video starts at a key frame. A retransmitted packet arrives out of order, and a padding packet has
// no payload. The methods run concurrently, must not block, and must clone an argument to keep it.
type Sink interface {
	WriteRTP(kind webrtc.RTPCodecType, packet *rtp.Packet)
	WriteSenderReport(kind webrtc.RTPCodecType, report *rtcp.SenderReport)
}

// The errors of Negotiate.
var (
	ErrInvalidJoinToken   = apperror.New(apperror.Forbidden, "invalid_join_token", "token is invalid, expired or no longer admitted")
	ErrRoomNotFound       = apperror.New(apperror.NotFound, "media_room_not_found", "the room of token is not open on this node")
	ErrConnectionNotFound = apperror.New(apperror.NotFound, "media_connection_not_found", "connectionId is closed or unknown")
)
