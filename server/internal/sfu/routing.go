package sfu

import (
	"cmp"
	"slices"
	"time"
)

// speakerAdvantageDecibels is how much louder a peer must be to displace a current speaker.
const speakerAdvantageDecibels = 6

// updateRouting assigns every slot, and sends the layouts and key-frame requests that follow. It needs r.mutex.
func (r *room) updateRouting(now time.Time) {
	if r.ctx.Err() != nil {
		return
	}
	r.removePeers((*peer).isClosed)
	connected := filterPeers(r.peers, (*peer).isConnected)
	if len(connected) > 0 {
		r.idleSince = now
	} else if now.Sub(r.idleSince) > r.options.IdleTimeout {
		r.stop()
	}

	if r.options.Sink != nil {
		r.routeBroadcast()
	} else {
		r.routeConference(connected, now)
	}
	for _, p := range connected {
		p.video.flushKeyFrameRequest(now)
	}
}

func (r *room) routeBroadcast() {
	var audio, video *source
	if len(r.peers) > 0 {
		audio, video = r.peers[0].audio, r.peers[0].video
	}
	r.sinkAudio.setSource(audio)
	r.sinkVideo.setVideoSource(video)
}

func (r *room) routeConference(connected []*peer, now time.Time) {
	for _, p := range r.peers {
		p.applyPreferences(now)
	}
	r.selectSpeakers(connected, now)
	ranked := slices.Clone(connected)
	slices.SortStableFunc(ranked, func(a, b *peer) int { return b.activeAt.Compare(a.activeAt) })

	for _, receiver := range r.peers {
		hiddenUserIDs := r.members[receiver.admission.UserID].HiddenUserIDs
		isVisible := func(p *peer) bool { return !slices.Contains(hiddenUserIDs, p.admission.UserID) }
		// A receiver that is not connected gets no media, so each slot restarts at a key frame when it returns.
		others := filterPeers(ranked, func(p *peer) bool { return p != receiver && isVisible(p) && slices.Contains(connected, receiver) })
		routeAudio(receiver, others)
		receiver.layout = MediaLayout{Tiles: routeVideo(receiver, others)}
		for _, p := range filterPeers(connected, isVisible) {
			if !p.preferences.IsMuted {
				receiver.layout.UnmutedUserIDs = append(receiver.layout.UnmutedUserIDs, p.admission.UserID)
			}
			if slices.Contains(r.speakers, p) {
				receiver.layout.SpeakingUserIDs = append(receiver.layout.SpeakingUserIDs, p.admission.UserID)
			}
		}
		receiver.sendLayout()
	}
}

// selectSpeakers marks the loudest speaking peers as active, as many as there are audio slots.
func (r *room) selectSpeakers(connected []*peer, now time.Time) {
	scores := map[*peer]float64{}
	for _, p := range connected {
		if loudness := p.audio.voice.getLoudness(now); loudness > 0 && !p.preferences.IsMuted {
			scores[p] = loudness
			if slices.Contains(r.speakers, p) {
				scores[p] += speakerAdvantageDecibels
			}
		}
	}
	speaking := filterPeers(connected, func(p *peer) bool { return scores[p] > 0 })
	slices.SortStableFunc(speaking, func(a, b *peer) int { return cmp.Compare(scores[b], scores[a]) })
	r.speakers = speaking[:min(len(speaking), r.options.Slots.Audio)]
	for _, p := range r.speakers {
		p.activeAt = now
	}
}

// routeAudio also fills spare slots with silent peers, so that the next sentence of a recent speaker is not clipped.
func routeAudio(receiver *peer, ranked []*peer) {
	assignSlots(receiver.audioSlots, filterPeers(ranked, func(p *peer) bool { return !p.preferences.IsMuted }))
	for _, slot := range receiver.audioSlots {
		var audio *source
		if slot.holder != nil {
			audio = slot.holder.audio
		}
		slot.setSource(audio)
	}
}

func routeVideo(receiver *peer, ranked []*peer) []MediaTile {
	isPinned := func(p *peer) bool { return p.admission.UserID == receiver.preferences.PinnedUserID }
	ordered := append(filterPeers(ranked, isPinned), filterPeers(ranked, func(p *peer) bool { return !isPinned(p) })...)
	assignSlots(receiver.videoSlots, ordered[:min(len(ordered), max(receiver.preferences.TileCount, 0))])

	var tiles []MediaTile
	for _, slot := range receiver.videoSlots {
		var video *source
		if slot.holder != nil && slot.holder.preferences.IsCameraOn {
			video = slot.holder.video
		}
		hasVideo := slot.setVideoSource(video)
		if slot.holder != nil {
			tiles = append(tiles, MediaTile{UserID: slot.holder.admission.UserID, StreamID: slot.streamID, HasVideo: hasVideo})
		}
	}
	return tiles
}

// assignSlots gives the slots to the first of ranked. A peer that already holds a slot keeps that one.
func assignSlots(slots []*slot, ranked []*peer) {
	unassigned := slices.Clone(ranked[:min(len(ranked), len(slots))])
	for _, slot := range slots {
		if index := slices.Index(unassigned, slot.holder); index >= 0 {
			unassigned = slices.Delete(unassigned, index, index+1)
		} else {
			slot.holder = nil
		}
	}
	for _, slot := range slots {
		if slot.holder == nil && len(unassigned) > 0 {
			slot.holder, unassigned = unassigned[0], unassigned[1:]
		}
	}
}

func filterPeers(peers []*peer, isMatch func(*peer) bool) []*peer {
	return slices.DeleteFunc(slices.Clone(peers), func(p *peer) bool { return !isMatch(p) })
}
