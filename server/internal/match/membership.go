package match

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/model"
	"highbeam/server/internal/notification"
	"highbeam/server/internal/text"
)

// GetMatch returns the match matchID.
func (s *Service) GetMatch(ctx context.Context, viewerID, matchID uuid.UUID) (MatchDetail, error) {
	db := s.db.WithContext(ctx)
	r, err := s.loadRoster(db, matchID)
	if err != nil {
		return MatchDetail{}, err
	}
	return r.buildDetail(), r.checkVisible(db, viewerID)
}

// joinMatch adds driverID to a waiting match. For a player of the match it succeeds in every phase.
func (s *Service) joinMatch(ctx context.Context, driverID, matchID, presenceID uuid.UUID) (MatchDetail, error) {
	r, err := s.updateRoster(ctx, matchID, func(tx *gorm.DB, r *roster) error {
		if _, isPlayer := r.findPlayer(driverID); isPlayer {
			return r.selectPlayer(tx, driverID).Update("presence_id", presenceID).Error
		}
		if err := r.checkVisible(tx, driverID); err != nil {
			return err
		}
		if err := r.checkStatus(model.MatchWaiting); err != nil {
			return err
		}
		if len(r.players) >= r.match.MaxPlayers {
			return errMatchFull
		}
		player := model.MatchPlayer{MatchID: matchID, UserID: driverID, PresenceID: presenceID, JoinedAt: r.now}
		if err := tx.Create(&player).Error; err != nil {
			return fmt.Errorf("add driver %s to match %s: %w", driverID, matchID, err)
		}
		return s.commitRoster(tx, r)
	})
	if err != nil {
		return MatchDetail{}, err
	}
	return r.buildDetail(), nil
}

// leaveMatch frees the slot of driverID in a waiting match, and forfeits a running one.
func (s *Service) leaveMatch(ctx context.Context, driverID, matchID uuid.UUID) error {
	_, err := s.updateRoster(ctx, matchID, func(tx *gorm.DB, r *roster) error {
		player, isPlayer := r.findPlayer(driverID)
		if !isPlayer || !isStillPlaying(player) || r.getStatus() == model.MatchFinished {
			return nil
		}
		if r.getStatus() == model.MatchWaiting {
			return s.removePlayer(tx, r, driverID)
		}
		return s.updatePlayer(tx, r, driverID, map[string]any{"has_left": true})
	})
	return err
}

// releasePresence frees the slot of driverID in a waiting match, unless a later join has replaced presenceID.
func (s *Service) releasePresence(ctx context.Context, driverID, matchID, presenceID uuid.UUID) error {
	_, err := s.updateRoster(ctx, matchID, func(tx *gorm.DB, r *roster) error {
		if player, _ := r.findPlayer(driverID); player.PresenceID != presenceID || r.getStatus() != model.MatchWaiting {
			return nil
		}
		return s.removePlayer(tx, r, driverID)
	})
	return err
}

func (s *Service) removePlayer(tx *gorm.DB, r *roster, driverID uuid.UUID) error {
	if err := r.selectPlayer(tx, driverID).Delete(&model.MatchPlayer{}).Error; err != nil {
		return fmt.Errorf("remove driver %s from match %s: %w", driverID, r.match.ID, err)
	}
	return s.commitRoster(tx, r)
}

func (s *Service) updatePlayer(tx *gorm.DB, r *roster, driverID uuid.UUID, columns map[string]any) error {
	if err := r.selectPlayer(tx, driverID).Updates(columns).Error; err != nil {
		return fmt.Errorf("update driver %s in match %s: %w", driverID, r.match.ID, err)
	}
	return s.commitRoster(tx, r)
}

// InviteDriver notifies inviteeID, a driver connected with the player inviterID, once for each match.
func (s *Service) InviteDriver(ctx context.Context, inviterID, matchID, inviteeID uuid.UUID) error {
	_, err := s.updateRoster(ctx, matchID, func(tx *gorm.DB, r *roster) error {
		inviter, isPlayer := r.findPlayer(inviterID)
		if !isPlayer {
			return apperror.ErrNotFound
		}
		if err := r.checkStatus(model.MatchWaiting); err != nil {
			return err
		}
		connectedDrivers := tx.Where("users.role = ?", model.RoleDriver).Where(access.IsConnectedUser(inviterID, "users.id"))
		if _, err := access.GetVisibleUser(connectedDrivers, inviterID, inviteeID); err != nil {
			return err
		}
		return s.notifications.Create(tx, notification.Input{
			UserID:    inviteeID,
			ActorID:   inviterID,
			Category:  model.NotificationGameInvitation,
			Title:     text.FormatSentence("%s invited you to play %s", inviter.User.DisplayName, r.game.Title),
			Body:      "Join the match if you're parked.",
			LinkPath:  "/matches/" + matchID.String(),
			DedupeKey: buildMatchTopic(matchID),
		})
	})
	return err
}
