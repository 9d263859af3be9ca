package apitest

import (
	"bytes"
	"image"
	"image/png"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/model"
)

// StoreImage saves a 40 x 30 px image that the client owns, and returns its id.
func (c *Client) StoreImage(t testing.TB, purpose model.MediaPurpose) uuid.UUID {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 40, 30))))
	stored, err := c.Server.Media.Store(t.Context(), c.ID, purpose, &content)
	require.NoError(t, err)
	return stored.ID
}
