package stream

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io/fs"

	"github.com/gofiber/fiber/v3"
	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/hls"
	"highbeam/server/internal/model"
)

// playbackClaims admit one viewer to one stream. They need no expiry, because they are useless once it ends.
type playbackClaims struct {
	jwt.RegisteredClaims
	StreamID uuid.UUID `json:"stream"`
	// ViewerID is a user id, or a random id for a visitor without an account.
	ViewerID  uuid.UUID  `json:"viewer"`
	SessionID uuid.UUID  `json:"session,omitzero"`
	Role      model.Role `json:"role,omitempty"`
}

// buildPlaylistURL puts the token in the path, so that the playlist's relative segment URLs carry it too.
func (s *Service) buildPlaylistURL(stream model.Stream, viewer access.Viewer) (string, error) {
	claims := playbackClaims{StreamID: stream.ID, ViewerID: cmp.Or(viewer.UserID, uuid.New()), SessionID: viewer.SessionID, Role: viewer.Role}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.TokenKey)
	if err != nil {
		return "", fmt.Errorf("sign playback token for stream %s: %w", stream.ID, err)
	}
	return stream.NodeURL + "/hls/" + token + "/" + hls.PlaylistName, nil
}

// sendMediaFile serves the playlist or a segment of a stream on this node.
func (s *Service) sendMediaFile(c fiber.Ctx) error {
	// The public page can be on another origin than this node. The token is the only credential.
	c.Set(fiber.HeaderAccessControlAllowOrigin, "*")
	c.Set(fiber.HeaderCacheControl, "no-store, no-transform")
	name := c.Params("name")
	content, err := s.readMediaFile(c.Context(), c.Params("token"), name)
	if err != nil {
		return err
	}
	contentType := "video/mp2t"
	if name == hls.PlaylistName {
		contentType = "application/vnd.apple.mpegurl"
	}
	c.Set(fiber.HeaderContentType, contentType)
	return c.Send(content)
}

func (s *Service) readMediaFile(ctx context.Context, token, name string) ([]byte, error) {
	var claims playbackClaims
	getKey := func(*jwt.Token) (any, error) { return s.TokenKey, nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{"HS256"})); err != nil {
		return nil, apperror.ErrNotFound
	}
	current := s.findBroadcast(claims.StreamID)
	if current == nil || !current.transcoder.IsReady() {
		return nil, apperror.ErrNotFound
	}
	authorize := func() error { return s.authorizePlayback(ctx, claims) }
	if err := current.viewers.recordRequest(claims.ViewerID, claims.SessionID, s.Clock.Now(), authorize); err != nil {
		return nil, err
	}
	content, err := current.transcoder.ReadFile(name)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, apperror.ErrNotFound
	}
	return content, err
}

func (s *Service) authorizePlayback(ctx context.Context, claims playbackClaims) error {
	query := s.DB.WithContext(ctx)
	if claims.SessionID != uuid.Nil {
		query = query.Where("EXISTS (SELECT FROM sessions WHERE sessions.id = ?)", claims.SessionID)
	}
	_, err := findStream(query, access.Viewer{UserID: claims.ViewerID, Role: claims.Role}, claims.StreamID)
	return err
}
