package match

import (
	"context"
	"fmt"
	"net/url"
	"strings"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/model"
	"highbeam/server/internal/realtime"
)

// GameSocketPath is the WebSocket endpoint of game pages.
const GameSocketPath = "/games/ws"

// LaunchGame issues the viewer's match token, which replaces their previous one and expires with the match.
func (s *Service) LaunchGame(ctx context.Context, viewer access.Viewer, matchID uuid.UUID, request LaunchGameRequest) (GameLaunch, error) {
	tokenID := uuid.New()
	r, err := s.updateRoster(ctx, matchID, func(tx *gorm.DB, r *roster) error {
		if err := r.checkStillPlaying(viewer.UserID); err != nil {
			return err
		}
		return s.updatePlayer(tx, r, viewer.UserID, map[string]any{
			"token_id": tokenID, "session_id": viewer.SessionID, "is_name_shared": request.IsNameShared, "has_loaded": false,
		})
	})
	if err != nil {
		return GameLaunch{}, err
	}
	// A game can decode the claims, so they hold no account or session id.
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        tokenID.String(),
		Subject:   s.computePlayerID(r.game.ID, viewer.UserID),
		ExpiresAt: jwt.NewNumericDate(r.match.ExpiresAt),
	}).SignedString(s.tokenKey)
	if err != nil {
		return GameLaunch{}, fmt.Errorf("sign token of match %s: %w", matchID, err)
	}
	gameURL, err := url.Parse(r.game.URL)
	if err != nil {
		return GameLaunch{}, fmt.Errorf("parse URL of game %s: %w", r.game.ID, err)
	}
	fragment := url.Values{
		"socketUrl": {strings.Replace(s.publicURL, "http", "ws", 1) + GameSocketPath},
		"matchId":   {matchID.String()},
		"token":     {token},
	}
	return GameLaunch{LaunchURL: r.game.URL + "#" + fragment.Encode(), Origin: gameURL.Scheme + "://" + gameURL.Host}, nil
}

// AuthenticateToken returns the player of a match token. Revoking the session that asked for it revokes it too.
func (s *Service) AuthenticateToken(ctx context.Context, token string) (realtime.Identity, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.tokenKey, nil }
	_, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{"HS256"}), jwt.WithTimeFunc(s.clock.Now))
	if err != nil {
		return realtime.Identity{}, apperror.ErrUnauthenticated
	}
	var player model.MatchPlayer
	result := s.db.WithContext(ctx).Where("token_id = ? AND session_id IS NOT NULL", claims.ID).Find(&player)
	if result.Error != nil {
		return realtime.Identity{}, fmt.Errorf("find player of match token: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return realtime.Identity{}, apperror.ErrUnauthenticated
	}
	viewer := access.Viewer{UserID: player.UserID, SessionID: *player.SessionID, Role: model.RoleDriver, IsOnboarded: true}
	return realtime.Identity{Viewer: viewer, ScopeID: player.MatchID, Alias: claims.Subject}, nil
}
