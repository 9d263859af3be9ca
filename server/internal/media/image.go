package media

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/draw"
	"image/jpeg"
	_ "image/png" // Registers the PNG decoder.
	"io"
	"slices"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.
	"golang.org/x/sync/semaphore"

	"highbeam/server/internal/apperror"
)

const (
	// MaxFileBytes is the size limit of an uploaded file.
	MaxFileBytes = 10 << 20

	maxSourceSide    = 10_000
	maxSourcePixels  = 25_000_000
	maxImageSide     = 1600
	maxThumbnailSide = 400
	jpegQuality      = 85

	// A decoded image holds up to about 12 bytes a pixel, so the pixels in
	// progress on a node share one budget. Every image takes at least an eighth
	// of it, which also bounds CPU use.
	pixelBudget      = maxSourcePixels
	maxFilesInMemory = 8
	minPixelWeight   = pixelBudget / maxFilesInMemory
)

// acceptedFormats excludes GIF, BMP and TIFF, whose decoders imaging also registers.
var acceptedFormats = []string{"jpeg", "png", "webp"}

var (
	errFileTooLarge = apperror.New(apperror.TooLarge, "body_too_large",
		fmt.Sprintf("file is larger than the maximum of %d bytes", MaxFileBytes))
	errTooManyPixels = apperror.NewField("file", "image_too_large",
		fmt.Sprintf("image exceeds %d pixels, or %d on one side", maxSourcePixels, maxSourceSide))
	errUnsupportedImage = apperror.NewField("file", "unsupported_image", "file is not a complete JPEG, PNG or WebP image")
)

// encodedImage holds the JPEG of each Variant, and the dimensions of Full.
type encodedImage struct {
	contentByVariant map[Variant][]byte
	width, height    int
}

// transcodeImage re-encodes source from its pixels alone, which drops all metadata.
// It holds part of pixelSemaphore while the image is decoded.
func transcodeImage(ctx context.Context, pixelSemaphore *semaphore.Weighted, source io.Reader) (encodedImage, error) {
	content, err := io.ReadAll(io.LimitReader(source, MaxFileBytes+1))
	if err != nil {
		return encodedImage{}, fmt.Errorf("read uploaded file: %w", err)
	}
	pixelCount, err := validateHeader(content)
	if err != nil {
		return encodedImage{}, err
	}

	weight := int64(max(pixelCount, minPixelWeight))
	if err := pixelSemaphore.Acquire(ctx, weight); err != nil {
		return encodedImage{}, wrapUnavailable("wait for image decoder", err)
	}
	defer pixelSemaphore.Release(weight)

	decoded, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
	if err != nil {
		return encodedImage{}, errUnsupportedImage
	}
	return encodeVariants(decoded)
}

// validateHeader checks the limits without decoding any pixel, and returns the pixel count.
func validateHeader(content []byte) (int, error) {
	if len(content) > MaxFileBytes {
		return 0, errFileTooLarge
	}
	header, format, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil || !slices.Contains(acceptedFormats, format) || min(header.Width, header.Height) < 1 {
		return 0, errUnsupportedImage
	}
	if max(header.Width, header.Height) > maxSourceSide || header.Width*header.Height > maxSourcePixels {
		return 0, errTooManyPixels
	}
	return header.Width * header.Height, nil
}

func encodeVariants(decoded image.Image) (encodedImage, error) {
	full := imaging.Fit(decoded, maxImageSide, maxImageSide, imaging.CatmullRom)
	thumbnail := imaging.Fit(full, maxThumbnailSide, maxThumbnailSide, imaging.CatmullRom)

	encoded := encodedImage{contentByVariant: map[Variant][]byte{}, width: full.Rect.Dx(), height: full.Rect.Dy()}
	for variant, pixels := range map[Variant]image.Image{Full: full, Thumbnail: thumbnail} {
		var content bytes.Buffer
		if err := jpeg.Encode(&content, flattenOnWhite(pixels), &jpeg.Options{Quality: jpegQuality}); err != nil {
			return encodedImage{}, fmt.Errorf("encode variant %s: %w", variant, err)
		}
		encoded.contentByVariant[variant] = content.Bytes()
	}
	return encoded, nil
}

// flattenOnWhite removes transparency, which the JPEG encoder would render as black.
func flattenOnWhite(source image.Image) *image.RGBA {
	flattened := image.NewRGBA(source.Bounds())
	draw.Draw(flattened, flattened.Rect, image.White, image.Point{}, draw.Src)
	draw.Draw(flattened, flattened.Rect, source, source.Bounds().Min, draw.Over)
	return flattened
}
