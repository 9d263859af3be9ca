package contract

import (
	"bytes"
	"maps"
	"mime"
	"net/http"
	"os"
	"path"
	"slices"
	"strconv"
	"strings"
	"sync"
	"testing"

	"github.com/santhosh-tekuri/jsonschema/v6"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.yaml.in/yaml/v3"

	"highbeam/server/internal/apitest"
)

const (
	documentPath = "../../openapi.yaml"
	documentURL  = "urn:highbeam:openapi"
)

// schema holds the keywords that requests are generated from.
type schema struct {
	Ref              string `yaml:"$ref"`
	Type, Format     string
	Enum, Required   []string
	Properties       map[string]*schema
	Items            *schema
	Minimum, Maximum *float64
	MaxLength        int `yaml:"maxLength"`
	MaxItems         int `yaml:"maxItems"`
	MinGraphemes     int `yaml:"x-min-graphemes"`
	MaxGraphemes     int `yaml:"x-max-graphemes"`
}

type parameter struct {
	Name, In string
	Required bool
	Schema   *schema
}

type content struct {
	Content map[string]struct{ Schema *schema }
}

type operation struct {
	ID           string `yaml:"operationId"`
	Method, Path string
	Parameters   []parameter
	RequestBody  content `yaml:"requestBody"`
	Responses    map[string]content
	RateLimit    struct{ Count, Seconds int } `yaml:"x-rate-limit"`
	MaxBodyBytes int                          `yaml:"x-max-body-bytes"`
}

var (
	document struct {
		Paths      map[string]map[string]operation
		Components struct{ Schemas map[string]*schema }
	}
	compiler      = jsonschema.NewCompiler()
	compilerMutex sync.Mutex
)

func init() {
	if err := loadDocument(); err != nil {
		panic("load " + documentPath + ": " + err.Error())
	}
}

func loadDocument() error {
	source, err := os.ReadFile(documentPath)
	if err != nil {
		return err
	}
	var tree any
	for _, target := range []any{&document, &tree} {
		if err := yaml.Unmarshal(source, target); err != nil {
			return err
		}
	}
	compiler.AssertFormat()
	return compiler.AddResource(documentURL, tree)
}

// listOperations returns every operation but the WebSocket handshakes, sorted by id.
func listOperations() (operations []operation) {
	for route, operationsByMethod := range document.Paths {
		for method, described := range operationsByMethod {
			if _, isSocket := described.Responses["101"]; !isSocket {
				described.Method, described.Path = strings.ToUpper(method), route
				operations = append(operations, described)
			}
		}
	}
	slices.SortFunc(operations, func(left, right operation) int { return strings.Compare(left.ID, right.ID) })
	return operations
}

func listReads() []operation  { return slices.DeleteFunc(listOperations(), operation.isWrite) }
func listWrites() []operation { return slices.DeleteFunc(listOperations(), operation.isRead) }

func (o operation) isRead() bool  { return o.Method == http.MethodGet }
func (o operation) isWrite() bool { return !o.isRead() }

// getBodySchema returns nil unless the operation takes a JSON body.
func (o operation) getBodySchema() *schema {
	return o.RequestBody.Content["application/json"].Schema.resolve()
}

func (s *schema) resolve() *schema {
	if s == nil || s.Ref == "" {
		return s
	}
	return document.Components.Schemas[path.Base(s.Ref)]
}

func (s *schema) listPropertyNames() []string {
	return slices.Sorted(maps.Keys(s.Properties))
}

// assertDocumented checks the status, the content type and the body of response against the operation.
func (o operation) assertDocumented(t *testing.T, response *apitest.Response, label string) {
	t.Helper()
	key := strconv.Itoa(response.Status)
	if response.Status >= http.StatusBadRequest {
		key = "default"
	}
	described, isDescribed := o.Responses[key]
	if !assert.True(t, isDescribed, "%s: status %d is not documented", label, response.Status) {
		return
	}
	if len(described.Content) == 0 {
		assert.Empty(t, response.Body, label)
		return
	}
	contentType, _, _ := mime.ParseMediaType(response.Header.Get("Content-Type"))
	body, isDescribed := described.Content[contentType]
	if assert.True(t, isDescribed, "%s: content type %q is not documented", label, contentType) && strings.HasSuffix(contentType, "json") {
		assertMatchesSchema(t, body.Schema.Ref, response.Body, label)
	}
}

func assertMatchesSchema(t *testing.T, ref string, body []byte, label string) {
	t.Helper()
	compilerMutex.Lock()
	validator, err := compiler.Compile(documentURL + ref)
	compilerMutex.Unlock()
	require.NoError(t, err)
	value, err := jsonschema.UnmarshalJSON(bytes.NewReader(body))
	require.NoError(t, err, label)
	assert.NoError(t, validator.Validate(value), label)
}
