package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
)

const (
	sessionLifetime = 30 * 24 * time.Hour
	// sessionRenewalInterval keeps most requests from writing to the sessions table.
	sessionRenewalInterval = time.Hour
)

// CreateSession starts a session for user. The token has no expiry, because the session row holds it.
func (s *Service) CreateSession(tx *gorm.DB, user model.User, deviceName string) (SignInResponse, error) {
	now := s.clock.Now()
	session := model.Session{ID: model.NewID(), UserID: user.ID, DeviceName: deviceName, LastUsedAt: now}
	if err := tx.Create(&session).Error; err != nil {
		return SignInResponse{}, fmt.Errorf("create session for user %s: %w", user.ID, err)
	}
	claims := jwt.RegisteredClaims{ID: session.ID.String(), Subject: user.AuthID.String(), IssuedAt: jwt.NewNumericDate(now)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.tokenKey)
	if err != nil {
		return SignInResponse{}, fmt.Errorf("sign session token: %w", err)
	}
	return SignInResponse{Token: token, User: BuildCurrentUser(user, now)}, nil
}

// Authenticate returns the viewer of token and renews its session.
// It returns ErrUnauthenticated if the session is revoked or expired, or its user is inactive.
func (s *Service) Authenticate(ctx context.Context, token string) (access.Viewer, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.tokenKey, nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{"HS256"})); err != nil {
		return access.Viewer{}, apperror.ErrUnauthenticated
	}
	var row struct {
		access.Viewer
		LastUsedAt time.Time
	}
	db, now := s.db.WithContext(ctx), s.clock.Now()
	result := db.Raw(`
		SELECT sessions.id AS session_id, sessions.user_id, sessions.last_used_at, users.role,
			coalesce(users.city_id, 0) AS city_id, users.onboarded_at IS NOT NULL AS is_onboarded
		FROM sessions JOIN users ON users.id = sessions.user_id
		WHERE sessions.id = ? AND users.auth_id = ? AND sessions.last_used_at > ?
			AND users.suspended_at IS NULL AND users.deleted_at IS NULL`,
		claims.ID, claims.Subject, now.Add(-sessionLifetime)).Scan(&row)
	if result.Error != nil {
		return access.Viewer{}, fmt.Errorf("find session %s: %w", claims.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return access.Viewer{}, apperror.ErrUnauthenticated
	}
	if now.Sub(row.LastUsedAt) >= sessionRenewalInterval {
		if err := db.Model(&model.Session{ID: row.SessionID}).Update("last_used_at", now).Error; err != nil {
			return access.Viewer{}, fmt.Errorf("renew session %s: %w", row.SessionID, err)
		}
	}
	return row.Viewer, nil
}

// OnRevoke registers a handler that runs after sessions are revoked. Call it before the server starts.
func (s *Service) OnRevoke(handler func(ctx context.Context, sessionIDs []uuid.UUID)) {
	s.revokeHandlers = append(s.revokeHandlers, handler)
}

// RevokeSession ends one session of userID. An unknown sessionID is not an error.
func (s *Service) RevokeSession(ctx context.Context, userID, sessionID uuid.UUID) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		return s.deleteSessions(tx, gorm.Expr("user_id = ? AND id = ?", userID, sessionID))
	})
}

// RevokeUserSessions ends every session of userID when tx commits.
func (s *Service) RevokeUserSessions(tx *gorm.DB, userID uuid.UUID) error {
	return s.deleteSessions(tx, gorm.Expr("user_id = ?", userID))
}

func (s *Service) deleteSessions(tx *gorm.DB, condition clause.Expr) error {
	var sessionIDs []uuid.UUID
	if err := tx.Raw("DELETE FROM sessions WHERE ? RETURNING id", condition).Scan(&sessionIDs).Error; err != nil {
		return fmt.Errorf("delete sessions: %w", err)
	}
	database.AfterCommit(tx, func(ctx context.Context) {
		for _, handler := range s.revokeHandlers {
			handler(ctx, sessionIDs)
		}
	})
	return nil
}
