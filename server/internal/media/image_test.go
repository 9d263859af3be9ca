package media

import (
	"bytes"
	"context"
	"encoding/base64"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/jpeg"
	"slices"
	"testing"
	"testing/synctest"
	"time"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/semaphore"
	"pgregory.net/rapid"

	"highbeam/server/internal/apperror"
)

func encodeFixture(t *testing.T, pixels image.Image, format imaging.Format) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, imaging.Encode(&content, pixels, format))
	return content.Bytes()
}

func buildPNG(t *testing.T, width, height int) []byte {
	t.Helper()
	return encodeFixture(t, image.NewGray(image.Rect(0, 0, width, height)), imaging.PNG)
}

// buildPNGHeader returns a PNG that declares its dimensions and has no pixel data.
func buildPNGHeader(width, height uint32) []byte {
	chunk := binary.BigEndian.AppendUint32(binary.BigEndian.AppendUint32([]byte("IHDR"), width), height)
	chunk = append(chunk, 8, 0, 0, 0, 0)
	return binary.BigEndian.AppendUint32(append([]byte("\x89PNG\r\n\x1a\n\x00\x00\x00\x0d"), chunk...), crc32.ChecksumIEEE(chunk))
}

// buildRotatedJPEG returns a 40x20 JPEG, black on the left and white on the right, whose
// EXIF segment asks for a quarter turn clockwise and holds a position.
func buildRotatedJPEG(t *testing.T) []byte {
	t.Helper()
	pixels := imaging.Paste(imaging.New(40, 20, color.White), imaging.New(20, 20, color.Black), image.Point{})
	content := encodeFixture(t, pixels, imaging.JPEG)
	exif := "Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01" +
		"\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" + "\x00\x00\x00\x00GPS 53.80N"
	return slices.Concat(content[:2], []byte{0xff, 0xe1, 0, byte(len(exif) + 2)}, []byte(exif), content[2:])
}

func transcodeContent(content []byte) (encodedImage, error) {
	return transcodeImage(context.Background(), semaphore.NewWeighted(pixelBudget), bytes.NewReader(content))
}

func transcodeAndDecode(t *testing.T, content []byte, variant Variant) image.Image {
	t.Helper()
	encoded, err := transcodeContent(content)
	require.NoError(t, err)
	decoded, err := jpeg.Decode(bytes.NewReader(encoded.contentByVariant[variant]))
	require.NoError(t, err)
	return decoded
}

func getBrightness(pixels image.Image, x, y int) uint32 {
	red, _, _, _ := pixels.At(x, y).RGBA()
	return red >> 8
}

func TestTranscodeImage_FitsEachVariant(t *testing.T) {
	for name, testCase := range map[string]struct {
		variant          Variant
		source, expected image.Point
	}{
		"large":           {Full, image.Pt(2000, 100), image.Pt(1600, 80)},
		"small":           {Full, image.Pt(30, 20), image.Pt(30, 20)},
		"one pixel high":  {Full, image.Pt(maxSourceSide, 1), image.Pt(1600, 1)},
		"large thumbnail": {Thumbnail, image.Pt(100, 800), image.Pt(50, 400)},
	} {
		t.Run(name, func(t *testing.T) {
			decoded := transcodeAndDecode(t, buildPNG(t, testCase.source.X, testCase.source.Y), testCase.variant)

			assert.Equal(t, testCase.expected, decoded.Bounds().Size())
		})
	}
}

func TestTranscodeImage_AppliesOrientation(t *testing.T) {
	decoded := transcodeAndDecode(t, buildRotatedJPEG(t), Full)

	assert.Equal(t, image.Pt(20, 40), decoded.Bounds().Size())
	assert.Less(t, getBrightness(decoded, 10, 5), getBrightness(decoded, 10, 35))
}

func TestTranscodeImage_StripsMetadata(t *testing.T) {
	encoded, err := transcodeContent(buildRotatedJPEG(t))

	require.NoError(t, err)
	assert.NotContains(t, string(encoded.contentByVariant[Full]), "GPS 53.80N")
	assert.NotContains(t, string(encoded.contentByVariant[Thumbnail]), "GPS 53.80N")
}

func TestTranscodeImage_RendersTransparencyAsWhite(t *testing.T) {
	decoded := transcodeAndDecode(t, encodeFixture(t, imaging.New(8, 8, color.Transparent), imaging.PNG), Full)

	assert.EqualValues(t, 255, getBrightness(decoded, 4, 4))
}

func TestTranscodeImage_AcceptsWebP(t *testing.T) {
	content, err := base64.StdEncoding.DecodeString("UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA==")
	require.NoError(t, err)

	assert.Equal(t, image.Pt(1, 1), transcodeAndDecode(t, content, Full).Bounds().Size())
}

func TestTranscodeImage_RejectsBadFiles(t *testing.T) {
	pixels := imaging.New(8, 8, color.White)
	for name, testCase := range map[string]struct {
		content  []byte
		expected error
	}{
		"empty":           {nil, errUnsupportedImage},
		"SVG":             {[]byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`), errUnsupportedImage},
		"GIF":             {encodeFixture(t, pixels, imaging.GIF), errUnsupportedImage},
		"TIFF":            {encodeFixture(t, pixels, imaging.TIFF), errUnsupportedImage},
		"truncated":       {buildPNGHeader(8, 8), errUnsupportedImage},
		"too many pixels": {buildPNGHeader(5001, 5000), errTooManyPixels},
		"side too long":   {buildPNGHeader(maxSourceSide+1, 1), errTooManyPixels},
		"too many bytes":  {append(buildPNG(t, 8, 8), make([]byte, MaxFileBytes)...), errFileTooLarge},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := transcodeContent(testCase.content)

			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}

func TestTranscodeImage_GivesNoInternalErrorForCorruptFile(t *testing.T) {
	original := encodeFixture(t, imaging.New(8, 8, color.White), imaging.JPEG)
	rapid.Check(t, func(t *rapid.T) {
		content := slices.Clone(original)
		content[rapid.IntRange(0, len(content)-1).Draw(t, "index")] = rapid.Byte().Draw(t, "value")

		_, err := transcodeContent(content)

		assert.Contains(t, []error{nil, errUnsupportedImage, errTooManyPixels}, err)
	})
}

func TestTranscodeImage_IsUnavailableWhilePixelBudgetIsHeld(t *testing.T) {
	content := buildPNG(t, 8, 8)
	synctest.Test(t, func(t *testing.T) {
		pixelSemaphore := semaphore.NewWeighted(pixelBudget)
		require.True(t, pixelSemaphore.TryAcquire(pixelBudget))
		ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
		defer cancel()

		_, err := transcodeImage(ctx, pixelSemaphore, bytes.NewReader(content))

		assert.ErrorIs(t, err, apperror.ErrUnavailable)
	})
}
