package httpapi

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"io/fs"

	"github.com/gofiber/fiber/v3"
	"github.com/valyala/fasthttp"

	"highbeam/server/internal/apperror"
)

const (
	// maxMultipartBytes is the limit of the largest request, an image upload.
	maxMultipartBytes = 12 << 20
	// maxBufferedBytes is the limit of any other body. No Operation.MaxBodyBytes of a JSON body can exceed it.
	maxBufferedBytes = 512 << 10
)

// receiveBody is middleware that takes the whole body off the connection before the handler's deadline starts.
// The files of a multipart form go to temporary files, so a slow upload holds no more memory than a small one.
func receiveBody(c fiber.Ctx) error {
	request := c.Request()
	stream := request.BodyStream()
	if stream == nil || request.Header.ContentLength() == 0 {
		return c.Next()
	}
	if c.IsMultipart() {
		if _, err := c.MultipartForm(); err != nil {
			return convertMultipartError(err)
		}
		return c.Next()
	}
	body, err := io.ReadAll(io.LimitReader(stream, maxBufferedBytes+1))
	if err != nil {
		return fiber.ErrBadRequest
	}
	if len(body) > maxBufferedBytes {
		// A client that is still sending would see a reset connection instead of the response.
		_, _ = io.CopyN(io.Discard, stream, maxMultipartBytes)
		return fiber.ErrRequestEntityTooLarge
	}
	request.SetBodyStream(bytes.NewReader(body), len(body))
	return c.Next()
}

func convertMultipartError(err error) error {
	if errors.Is(err, fasthttp.ErrBodyTooLarge) {
		return fiber.ErrRequestEntityTooLarge
	}
	if _, isFileError := errors.AsType[*fs.PathError](err); isFileError {
		return fmt.Errorf("%w: write the upload to a temporary file: %w", apperror.ErrUnavailable, err)
	}
	return fiber.ErrBadRequest
}
