package httpapi

import (
	"cmp"
	"context"
	"net/http"
	"time"

	"github.com/danielgtaylor/huma/v2"

	"highbeam/server/internal/access"
)

// MaxBodyBytes is the size limit of a write that sets none.
const MaxBodyBytes = 128 << 10

// RateLimit admits Count requests for each user and operation in each Window.
// Anonymous callers of a public operation are counted by address.
type RateLimit struct {
	Count  int
	Window time.Duration
}

// DefaultWriteRateLimit is the limit of a write that sets none.
var DefaultWriteRateLimit = RateLimit{Count: 120, Window: time.Minute}

// Operation describes one route.
type Operation struct {
	ID      string
	Method  string
	Path    string
	Summary string
	// Tags are the app's cache tags: a GET provides them and a write invalidates them.
	Tags     []string
	Audience access.Audience
	// Status is the success status. The default is 200, or 204 without a response body.
	Status int
	// ContentType documents a 200 response whose body is bytes and not JSON.
	ContentType string
	// MaxBodyBytes defaults to 128 KiB.
	MaxBodyBytes int64
	// RateLimit defaults to 120 a minute for a write, and to no limit for a GET.
	RateLimit RateLimit
}

// Response is the output of a handler that returns a JSON body.
type Response[Body any] struct {
	Body Body
}

// NoContent is the output of a handler that returns no body.
type NoContent struct{}

// NoInput is the input of a handler that takes no parameter and no body.
type NoInput struct{}

// Request is the input of a handler that takes only a JSON body.
type Request[Body any] struct {
	Body Body
}

// Respond wraps the result of a service method as a handler's output.
func Respond[Body any](body Body, err error) (*Response[Body], error) {
	if err != nil {
		return nil, err
	}
	return &Response[Body]{Body: body}, nil
}

// Register serves operation with handler, which receives validated and normalized input.
func Register[Input, Output any](api *API, operation Operation, handler func(context.Context, *Input) (*Output, error)) {
	if operation.Audience == "" {
		panic("httpapi.Register: operation " + operation.ID + " has no Audience")
	}
	if operation.Method != http.MethodGet {
		operation.RateLimit = cmp.Or(operation.RateLimit, DefaultWriteRateLimit)
		operation.MaxBodyBytes = cmp.Or(operation.MaxBodyBytes, MaxBodyBytes)
	}
	huma.Register(api.huma, api.buildHumaOperation(operation), func(ctx context.Context, input *Input) (*Output, error) {
		if err := NormalizeInput(input); err != nil {
			return nil, BuildProblem(ctx, api.logger, err)
		}
		output, err := handler(ctx, input)
		if err != nil {
			return nil, BuildProblem(ctx, api.logger, err)
		}
		return output, nil
	})
}

func (a *API) buildHumaOperation(operation Operation) huma.Operation {
	described := huma.Operation{
		OperationID:   operation.ID,
		Method:        operation.Method,
		Path:          operation.Path,
		Summary:       operation.Summary,
		Tags:          operation.Tags,
		DefaultStatus: operation.Status,
		MaxBodyBytes:  operation.MaxBodyBytes,
		Middlewares:   huma.Middlewares{a.buildGuard(operation)},
		Extensions:    map[string]any{"x-audience": operation.Audience},
	}
	if operation.Audience != access.Public {
		described.Security = []map[string][]string{{bearerScheme: {}}}
	}
	if limit := operation.RateLimit; limit.Count > 0 {
		described.Extensions["x-rate-limit"] = map[string]int{"count": limit.Count, "seconds": int(limit.Window.Seconds())}
	}
	if operation.MaxBodyBytes > 0 {
		described.Extensions["x-max-body-bytes"] = operation.MaxBodyBytes
	}
	if operation.ContentType != "" {
		binary := &huma.MediaType{Schema: &huma.Schema{Type: huma.TypeString, Format: "binary"}}
		described.Responses = map[string]*huma.Response{"200": {Content: map[string]*huma.MediaType{operation.ContentType: binary}}}
	}
	return described
}
