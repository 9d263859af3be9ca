// Package httpapi registers operations on Fiber through Huma, and gives them one set of rules for
// authentication, validation, rate limits and errors.
package httpapi

import (
	"context"
	"io"
	"log/slog"
	"reflect"

	"github.com/danielgtaylor/huma/v2"
	"github.com/danielgtaylor/huma/v2/adapters/humafiber"
	"github.com/go-json-experiment/json"
	"github.com/gofiber/fiber/v3"

	"highbeam/server/internal/access"
	"highbeam/server/internal/ratelimit"
)

const bearerScheme = "bearer"

func init() {
	huma.NewError = buildFrameworkProblem
	huma.ValidateStrictCasing = true
	huma.DefaultArrayNullable = false
}

// Authenticator returns the viewer of a session token.
type Authenticator func(ctx context.Context, token string) (access.Viewer, error)

// API is the set of registered operations.
type API struct {
	huma         huma.API
	authenticate Authenticator
	limiter      *ratelimit.Limiter
	logger       *slog.Logger
}

// strictJSON rejects repeated members and matches names case-sensitively, so that the value
// that is validated is the value that is bound.
var strictJSON = huma.Format{
	Marshal:   func(writer io.Writer, value any) error { return json.MarshalWrite(writer, value) },
	Unmarshal: func(data []byte, value any) error { return json.Unmarshal(data, value) },
}

// NewAPI returns an API whose operations are served by router. If schemas is nil, it starts a new registry.
func NewAPI(router *fiber.App, schemas huma.Registry, authenticate Authenticator, limiter *ratelimit.Limiter, logger *slog.Logger) *API {
	config := huma.DefaultConfig("Highbeam API", "1.0.0")
	config.DocsPath, config.OpenAPIPath, config.SchemasPath = "", "", ""
	config.CreateHooks = nil
	if schemas != nil {
		config.Components.Schemas = schemas
	}
	config.Formats = map[string]huma.Format{"application/json": strictJSON, "json": strictJSON}
	config.Components.SecuritySchemes = map[string]*huma.SecurityScheme{
		bearerScheme: {Type: "http", Scheme: "bearer", BearerFormat: "JWT"},
	}
	return &API{huma: humafiber.New(router, config), authenticate: authenticate, limiter: limiter, logger: logger}
}

// GetOpenAPI returns the description of the operations registered so far.
func (a *API) GetOpenAPI() *huma.OpenAPI {
	return a.huma.OpenAPI()
}

// MarshalOpenAPI returns the OpenAPI file, with the grapheme limits that the app's forms read.
func (a *API) MarshalOpenAPI() ([]byte, error) {
	registry := a.GetOpenAPI().Components.Schemas
	for name, schema := range registry.Map() {
		if schemaType := registry.TypeFromRef("#/components/schemas/" + name); schemaType != nil {
			addGraphemeLimits(schema, schemaType)
		}
	}
	return a.GetOpenAPI().YAML()
}

func addGraphemeLimits(schema *huma.Schema, schemaType reflect.Type) {
	if schemaType.Kind() != reflect.Struct {
		return
	}
	for _, field := range reflect.VisibleFields(schemaType) {
		minGraphemes, maxGraphemes := parseGraphemeLimits(field.Tag)
		if property := schema.Properties[getFieldName(field)]; property != nil && maxGraphemes > 0 {
			property.Extensions = map[string]any{"x-min-graphemes": minGraphemes, "x-max-graphemes": maxGraphemes}
		}
	}
}
