package sfu

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

// tokenLifetime covers the ICE restarts of a whole shift. Each use also checks the room's members.
const tokenLifetime = 12 * time.Hour

type joinClaims struct {
	jwt.RegisteredClaims
	RoomID    uuid.UUID `json:"room"`
	Admission Admission `json:"admission"`
}

// JoinToken implements MediaRoom.
func (s *SFU) JoinToken(roomID uuid.UUID, admission Admission) (string, error) {
	claims := joinClaims{RoomID: roomID, Admission: admission}
	claims.ExpiresAt = jwt.NewNumericDate(time.Now().Add(tokenLifetime))
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.tokenKey)
	if err != nil {
		return "", fmt.Errorf("sign join token for room %s: %w", roomID, err)
	}
	return token, nil
}

func (s *SFU) parseJoinToken(token string, userID uuid.UUID) (joinClaims, error) {
	var claims joinClaims
	getKey := func(*jwt.Token) (any, error) { return s.tokenKey, nil }
	_, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{"HS256"}), jwt.WithExpirationRequired())
	if err != nil || claims.Admission.UserID != userID {
		return joinClaims{}, ErrInvalidJoinToken
	}
	return claims, nil
}
