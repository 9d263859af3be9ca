package httpapi

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"mime"
	"mime/multipart"
	"os"

	"github.com/gofiber/fiber/v3"

	"highbeam/server/internal/apperror"
)

// maxMultipartBytes is the limit of the largest request, an image upload.
const maxMultipartBytes = 12 << 20

// receiveMultipartForm parses the form for later calls of c.MultipartForm. That parser keeps files on disk, but up to
// 10 MiB of text fields and part headers in memory. So the body arrives in a temporary file, and is checked there first.
func receiveMultipartForm(c fiber.Ctx) error {
	request := c.Request()
	mediaType, parameters, err := mime.ParseMediaType(string(request.Header.ContentType()))
	if err != nil {
		return fiber.ErrBadRequest
	}
	// The parser must read the same bytes as the check, with the same boundary.
	request.Header.SetContentType(mime.FormatMediaType(mediaType, parameters))
	request.Header.Del(fiber.HeaderContentEncoding)

	file, err := os.CreateTemp("", "highbeam-upload-")
	if err != nil {
		return convertMultipartError(err)
	}
	defer func() { _, _ = file.Close(), os.Remove(file.Name()) }()
	byteCount, err := io.Copy(file, io.LimitReader(request.BodyStream(), maxMultipartBytes+1))
	if err != nil {
		return convertMultipartError(err)
	}
	if byteCount > maxMultipartBytes {
		return fiber.ErrRequestEntityTooLarge
	}
	if err := checkTextSize(io.NewSectionReader(file, 0, byteCount), string(request.Header.MultipartFormBoundary())); err != nil {
		return err
	}
	request.SetBodyStream(io.NewSectionReader(file, 0, byteCount), int(byteCount))
	if _, err := c.MultipartForm(); err != nil {
		return convertMultipartError(err)
	}
	return nil
}

// checkTextSize refuses a form that has over MaxBodyBytes outside the contents of its files. The parser refuses a truncated one.
func checkTextSize(form io.Reader, boundary string) error {
	limiter := &textLimiter{form: form}
	parts := multipart.NewReader(limiter, boundary)
	for {
		part, err := parts.NextPart()
		if err == nil && part.FileName() != "" {
			_, err = io.Copy(limiter, part)
		}
		switch {
		case limiter.isExceeded:
			return fiber.ErrRequestEntityTooLarge
		case errors.Is(err, io.EOF):
			return nil
		case err != nil:
			return convertMultipartError(err)
		}
	}
}

// textLimiter counts the bytes that are read from form, minus the file contents that are written back to it.
type textLimiter struct {
	form       io.Reader
	byteCount  int
	isExceeded bool
}

// Read ends the form early once byteCount exceeds MaxBodyBytes.
func (l *textLimiter) Read(buffer []byte) (int, error) {
	if l.isExceeded {
		return 0, io.EOF
	}
	readCount, err := l.form.Read(buffer)
	l.byteCount += readCount
	l.isExceeded = l.byteCount > MaxBodyBytes
	return readCount, err
}

func (l *textLimiter) Write(fileContent []byte) (int, error) {
	l.byteCount -= len(fileContent)
	return len(fileContent), nil
}

func convertMultipartError(err error) error {
	if _, isFileError := errors.AsType[*fs.PathError](err); isFileError {
		return fmt.Errorf("%w: write the upload to a temporary file: %w", apperror.ErrUnavailable, err)
	}
	return fiber.ErrBadRequest
}
