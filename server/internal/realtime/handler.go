package realtime

import (
	"context"
	"fmt"
	"reflect"
	"runtime/debug"

	"github.com/danielgtaylor/huma/v2"
	"github.com/go-json-experiment/json"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/httpapi"
)

var (
	errUnknownType = apperror.New(apperror.NotFound, "unknown_type", "no handler is registered for the frame's type")
	errInvalidJSON = apperror.NewField("", "invalid", "payload has invalid UTF-8, a repeated member or a mistyped value")
)

// handlerFunc returns the payload of the ack.
type handlerFunc func(ctx context.Context, conn *Conn, payload []byte) (any, error)

// Handle serves requests of requestType from audience, and adds them to the OpenAPI document. Call it before Hub.Start.
//
// Payload and Ack are named structs. handler receives a payload that passed the rules of an HTTP body, and a ctx for
// access.GetViewer. A socket's handlers run one at a time, so handler must not wait for a later frame of conn.
// Handle panics if audience is empty or requestType is already registered.
func Handle[Payload, Ack any](
	hub *Hub, requestType string, audience access.Audience,
	handler func(ctx context.Context, conn *Conn, payload Payload) (Ack, error),
) {
	if audience == "" {
		panic(fmt.Sprintf("realtime.Handle: request %q has no audience", requestType))
	}
	schema := hub.protocol.addRequest(requestType, reflect.TypeFor[Payload](), reflect.TypeFor[Ack]())
	hub.handlers[requestType] = func(ctx context.Context, conn *Conn, data []byte) (any, error) {
		if err := audience.Authorize(conn.identity.Viewer); err != nil {
			return nil, err
		}
		var payload Payload
		if err := decodePayload(hub.protocol.schemas, schema, data, &payload); err != nil {
			return nil, err
		}
		return handler(ctx, conn, payload)
	}
}

// decodePayload takes the steps of an HTTP body: strict JSON, schema validation, binding and normalization.
func decodePayload(schemas huma.Registry, schema *huma.Schema, data []byte, payload any) error {
	var value any
	if json.Unmarshal(data, &value) != nil {
		return errInvalidJSON
	}
	var result huma.ValidateResult
	huma.Validate(schemas, schema, huma.NewPathBuffer([]byte("body"), len("body")), huma.ModeWriteToServer, value, &result)
	if len(result.Errors) > 0 {
		return apperror.NewValidation(httpapi.BuildFieldErrors(result.Errors)...)
	}
	if json.Unmarshal(data, payload) != nil {
		return errInvalidJSON
	}
	return httpapi.NormalizeInput(payload)
}

// dispatch runs the handler of request. It answers with an error frame, or with an ack if request has an id.
func (c *Conn) dispatch(request frame) {
	handler, isKnown := c.hub.handlers[request.Type]
	if !isKnown {
		c.sendError(request, errUnknownType)
		return
	}
	ctx, cancel := c.newContext()
	defer cancel()
	err := callRecovering(func() error {
		ack, err := handler(ctx, c, request.Payload)
		if err != nil || request.ID == "" {
			return err
		}
		return c.sendFrame(typeAck, request.ID, ack)
	})
	if err != nil {
		c.sendError(request, fmt.Errorf("handle %s: %w", request.Type, err))
	}
}

func (c *Conn) sendError(request frame, cause error) {
	problem := httpapi.BuildProblem(context.Background(), c.hub.logger, cause)
	if err := c.sendFrame(typeError, request.ID, problem); err != nil {
		c.hub.logger.Error("send error frame", "error", err)
	}
}

func (c *Conn) sendFrame(frameType, id string, payload any) error {
	data, err := encodeFrame(frameType, id, payload)
	if err != nil {
		return err
	}
	c.writer.enqueue(data)
	return nil
}

// callRecovering returns a panic of function as an error with the stack.
func callRecovering(function func() error) (err error) {
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
		}
	}()
	return function()
}
