package httpapi

import (
	"bytes"
	"io"

	"github.com/gofiber/fiber/v3"
)

// maxBufferedBytes is the limit of a body that is not a multipart form. No Operation.MaxBodyBytes of a JSON body can exceed it.
const maxBufferedBytes = 256 << 10

// receiveBody is middleware that takes the whole body off the connection before the handler's deadline starts.
func receiveBody(c fiber.Ctx) error {
	request := c.Request()
	if request.BodyStream() == nil || request.Header.ContentLength() == 0 {
		return c.Next()
	}
	receive := bufferBody
	if c.IsMultipart() {
		receive = receiveMultipartForm
	}
	if err := receive(c); err != nil {
		return err
	}
	return c.Next()
}

func bufferBody(c fiber.Ctx) error {
	stream := c.Request().BodyStream()
	body, err := io.ReadAll(io.LimitReader(stream, maxBufferedBytes+1))
	if err != nil {
		return fiber.ErrBadRequest
	}
	if len(body) > maxBufferedBytes {
		// A client that is still sending would see a reset connection instead of the response.
		_, _ = io.CopyN(io.Discard, stream, maxMultipartBytes)
		return fiber.ErrRequestEntityTooLarge
	}
	c.Request().SetBodyStream(bytes.NewReader(body), len(body))
	return nil
}
