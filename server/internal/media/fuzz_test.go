package media

import (
	"bytes"
	"image"
	"image/jpeg"
	"image/png"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func FuzzValidateHeader(f *testing.F) {
	var pngFile, jpegFile bytes.Buffer
	pixels := image.NewGray(image.Rect(0, 0, 3, 2))
	require.NoError(f, png.Encode(&pngFile, pixels))
	require.NoError(f, jpeg.Encode(&jpegFile, pixels, nil))
	f.Add(pngFile.Bytes())
	f.Add(jpegFile.Bytes())
	f.Add([]byte("RIFF\x1a\x00\x00\x00WEBPVP8L\x0d\x00\x00\x00\x2f\x00\x00\x00\x10\x07\x10\x11\x11\x88\x88\xfe\x07\x00"))
	f.Fuzz(func(t *testing.T, content []byte) {
		if pixelCount, err := validateHeader(content); err == nil {
			assert.Positive(t, pixelCount)
			assert.LessOrEqual(t, pixelCount, pixelBudget)
		}
	})
}
