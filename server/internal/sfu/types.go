package sfu

import "github.com/google/uuid"

// SlotCounts is the number of tracks that a peer receives. Both are 0 in a broadcast.
type SlotCounts struct {
	Audio int `json:"audio"`
	Video int `json:"video"`
}

// MediaGrant tells the app where and how to connect.
type MediaGrant struct {
	Token   string     `json:"token"`
	NodeURL string     `json:"nodeUrl,omitempty" doc:"Origin of the room's node. Absent for the API's own origin"`
	Slots   SlotCounts `json:"slots"`
}

// MediaOffer is the request of Negotiate.
type MediaOffer struct {
	Token        string           `json:"token" maxLength:"1024"`
	SDP          string           `json:"sdp" normalize:"false"`
	ConnectionID uuid.UUID        `json:"connectionId,omitzero" doc:"Restarts ICE on this connection"`
	Preferences  MediaPreferences `json:"preferences"`
}

// MediaAnswer is the response of Negotiate. Its SDP lists every candidate of the node.
type MediaAnswer struct {
	SDP          string      `json:"sdp"`
	ConnectionID uuid.UUID   `json:"connectionId"`
	Layout       MediaLayout `json:"layout"`
}

// MediaPreferences is what a peer sends and wants. Each change is also a message on the data channel.
type MediaPreferences struct {
	IsMuted      bool      `json:"isMuted"`
	IsCameraOn   bool      `json:"isCameraOn"`
	TileCount    int       `json:"tileCount" minimum:"0" doc:"How many other participants the screen shows"`
	PinnedUserID uuid.UUID `json:"pinnedUserId,omitzero"`
}

// MediaLayout is what one peer receives. Each change is also a message on the data channel.
type MediaLayout struct {
	Tiles           []MediaTile `json:"tiles"`
	SpeakingUserIDs []uuid.UUID `json:"speakingUserIds"`
	UnmutedUserIDs  []uuid.UUID `json:"unmutedUserIds"`
}

// MediaTile is a participant who holds one of a peer's video slots.
type MediaTile struct {
	UserID   uuid.UUID `json:"userId"`
	StreamID string    `json:"streamId" doc:"Id of the slot's MediaStream"`
	HasVideo bool      `json:"hasVideo" doc:"The slot carries this participant's picture"`
}
