package seed

import (
	"bytes"
	"image/png"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestDrawLogo_DependsOnlyOnName(t *testing.T) {
	first, err := DrawLogo("Pennine Freight")
	require.NoError(t, err)
	repeated, err := DrawLogo("Pennine Freight")
	require.NoError(t, err)
	other, err := DrawLogo("Aire Valley Coaches")
	require.NoError(t, err)

	assert.True(t, bytes.Equal(first, repeated))
	assert.False(t, bytes.Equal(first, other))
}

func TestDrawLicenceCard_ReturnsPNG(t *testing.T) {
	encoded, err := DrawLicenceCard("Amara Okafor", "OKAFO855120A99XY", "C+E", time.Date(2031, 3, 14, 0, 0, 0, 0, time.UTC))
	require.NoError(t, err)

	_, err = png.Decode(bytes.NewReader(encoded))
	assert.NoError(t, err)
}

func TestDrawRoadScene_ReturnsPNG(t *testing.T) {
	encoded, err := DrawRoadScene(len(scenePalettes) + 1)
	require.NoError(t, err)

	_, err = png.Decode(bytes.NewReader(encoded))
	assert.NoError(t, err)
}
