package sfu

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/pion/sdp/v3"
	"github.com/pion/webrtc/v4"

	"highbeam/server/internal/apperror"
)

var codecNamesByKind = map[string]string{"audio": "opus", "video": "vp8"}

func newSDPError(cause error) error {
	return apperror.NewField("sdp", "invalid_sdp", cause.Error())
}

func (r *room) negotiate(ctx context.Context, admission Admission, offer MediaOffer) (MediaAnswer, error) {
	if err := validateOffer(offer.SDP, r.options.Slots); err != nil {
		return MediaAnswer{}, newSDPError(err)
	}
	if err := r.refreshMembers(ctx); err != nil {
		return MediaAnswer{}, err
	}
	if offer.ConnectionID != uuid.Nil {
		return r.restartICE(ctx, admission, offer)
	}

	created, err := newPeer(r.api, admission, offer.Preferences, r.notifyChange)
	if err != nil {
		return MediaAnswer{}, err
	}
	answer := MediaAnswer{ConnectionID: created.id}
	if answer.SDP, err = created.answerOffer(ctx, offer.SDP, r.options.Slots); err == nil {
		answer.Layout, err = r.addPeer(created)
	}
	if err != nil {
		created.close()
		return MediaAnswer{}, err
	}
	return answer, nil
}

// addPeer replaces the user's previous peer, and returns the new one's first layout.
func (r *room) addPeer(added *peer) (MediaLayout, error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.ctx.Err() != nil {
		return MediaLayout{}, ErrRoomNotFound
	}
	if !r.isAdmitted(added.admission) {
		return MediaLayout{}, ErrInvalidJoinToken
	}
	r.removePeers(func(p *peer) bool { return p.admission.UserID == added.admission.UserID })
	r.peers = append(r.peers, added)
	r.idleSince = time.Now()
	r.updateRouting(r.idleSince)
	return added.layout, nil
}

func (r *room) restartICE(ctx context.Context, admission Admission, offer MediaOffer) (MediaAnswer, error) {
	r.mutex.Lock()
	index := slices.IndexFunc(r.peers, func(p *peer) bool { return p.id == offer.ConnectionID && p.admission == admission })
	if index < 0 {
		r.mutex.Unlock()
		return MediaAnswer{}, ErrConnectionNotFound
	}
	existing := r.peers[index]
	answer := MediaAnswer{ConnectionID: existing.id, Layout: existing.layout}
	r.mutex.Unlock()

	var err error
	answer.SDP, err = existing.answerOffer(ctx, offer.SDP, SlotCounts{})
	return answer, err
}

// validateOffer requires one sending section of each kind, a receiving section for each slot and one data section.
// The exact shape bounds what a connection can allocate.
func validateOffer(offerSDP string, slots SlotCounts) error {
	var description sdp.SessionDescription
	if err := description.UnmarshalString(offerSDP); err != nil {
		return fmt.Errorf("parse sdp: %w", err)
	}
	counts := map[string]int{}
	for _, media := range description.MediaDescriptions {
		name := media.MediaName.Media
		if codec, isMedia := codecNamesByKind[name]; isMedia && !hasCodec(media, codec) {
			return fmt.Errorf("a %s section of sdp does not offer %s", name, codec)
		}
		for _, direction := range []string{sdp.AttrKeySendOnly, sdp.AttrKeyRecvOnly} {
			if _, isPresent := media.Attribute(direction); isPresent {
				name += " " + direction
			}
		}
		counts[name]++
	}
	expectedCounts := map[string]int{
		"audio sendonly": 1, "video sendonly": 1, "audio recvonly": slots.Audio, "video recvonly": slots.Video, "application": 1,
	}
	expectedTotal := 0
	for name, expectedCount := range expectedCounts {
		expectedTotal += expectedCount
		if counts[name] != expectedCount {
			return fmt.Errorf("sdp has %d %s sections; expected %d", counts[name], name, expectedCount)
		}
	}
	if len(description.MediaDescriptions) != expectedTotal {
		return fmt.Errorf("sdp has %d media sections; expected %d", len(description.MediaDescriptions), expectedTotal)
	}
	return nil
}

func hasCodec(media *sdp.MediaDescription, codecName string) bool {
	return slices.ContainsFunc(media.Attributes, func(attribute sdp.Attribute) bool {
		return attribute.Key == "rtpmap" && strings.Contains(strings.ToLower(attribute.Value), " "+codecName+"/")
	})
}

// answerOffer adds addedSlots, and returns an answer with every candidate.
func (p *peer) answerOffer(ctx context.Context, offerSDP string, addedSlots SlotCounts) (string, error) {
	p.negotiationMutex.Lock()
	defer p.negotiationMutex.Unlock()
	if err := p.connection.SetRemoteDescription(webrtc.SessionDescription{Type: webrtc.SDPTypeOffer, SDP: offerSDP}); err != nil {
		return "", newSDPError(err)
	}
	if err := p.addSlots(addedSlots); err != nil {
		return "", newSDPError(err)
	}
	answer, err := p.connection.CreateAnswer(nil)
	if err != nil {
		return "", newSDPError(err)
	}
	gathered := webrtc.GatheringCompletePromise(p.connection)
	if err := p.connection.SetLocalDescription(answer); err != nil {
		return "", newSDPError(err)
	}
	select {
	case <-gathered:
		return p.connection.LocalDescription().SDP, nil
	case <-ctx.Done():
		return "", fmt.Errorf("gather candidates: %w", ctx.Err())
	}
}
