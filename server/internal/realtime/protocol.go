package realtime

import (
	"fmt"
	"net/http"
	"reflect"
	"slices"

	"github.com/danielgtaylor/huma/v2"
)

// protocol describes a hub in the OpenAPI document, as the schema <Name>Protocol:
// {requests: {<type>: {payload, ack}}, events: {<type>: payload}}.
type protocol struct {
	schemas  huma.Registry
	requests *huma.Schema
	events   *huma.Schema
}

func newProtocol(document *huma.OpenAPI, name, path string) *protocol {
	p := &protocol{schemas: document.Components.Schemas, requests: newObjectSchema(), events: newObjectSchema()}
	schema := newObjectSchema()
	addProperty(schema, "requests", p.requests)
	addProperty(schema, "events", p.events)
	schemaName := name + "Protocol"
	// A registry that already has the schema belongs to another node.
	if p.schemas.Map()[schemaName] == nil {
		p.schemas.Map()[schemaName] = schema
	}

	document.AddOperation(&huma.Operation{
		OperationID: "connect" + name,
		Method:      http.MethodGet,
		Path:        path,
		Summary:     "Open a WebSocket",
		Description: "The token goes in the Authorization header or in a first frame of type auth.",
		Responses: map[string]*huma.Response{"101": {
			Description: "The socket is open. The schema lists the payloads of its frames by type.",
			Content: map[string]*huma.MediaType{
				"application/json": {Schema: &huma.Schema{Ref: "#/components/schemas/" + schemaName}},
			},
		}},
	})
	return p
}

// addRequest returns the schema of payloadType.
func (p *protocol) addRequest(requestType string, payloadType, ackType reflect.Type) *huma.Schema {
	schema := newObjectSchema()
	addProperty(schema, "payload", p.schemas.Schema(payloadType, true, ""))
	addProperty(schema, "ack", p.schemas.Schema(ackType, true, ""))
	addProperty(p.requests, requestType, schema)
	return schema.Properties["payload"]
}

func (p *protocol) addEvent(eventType string, payloadType reflect.Type) {
	addProperty(p.events, eventType, p.schemas.Schema(payloadType, true, ""))
}

func newObjectSchema() *huma.Schema {
	return &huma.Schema{Type: huma.TypeObject, Properties: map[string]*huma.Schema{}, AdditionalProperties: false}
}

func addProperty(object *huma.Schema, name string, property *huma.Schema) {
	if _, exists := object.Properties[name]; exists {
		panic(fmt.Sprintf("realtime: frame type %q is registered twice", name))
	}
	object.Properties[name] = property
	object.Required = append(object.Required, name)
	slices.Sort(object.Required)
}
