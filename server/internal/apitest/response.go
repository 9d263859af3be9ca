package apitest

import (
	"net/http"
	"testing"

	"github.com/go-json-experiment/json"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/httpapi"
)

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// RequireOK fails the test unless the status is 2xx.
func (r *Response) RequireOK(t testing.TB) *Response {
	t.Helper()
	require.Truef(t, r.Status >= 200 && r.Status < 300, "expected a 2xx status, got %d: %s", r.Status, r.Body)
	return r
}

// Decode returns the JSON body of a 2xx response.
func Decode[Body any](t testing.TB, response *Response) Body {
	t.Helper()
	var body Body
	require.NoError(t, json.Unmarshal(response.RequireOK(t).Body, &body))
	return body
}

// Problem returns the error document, which is empty for a success.
func (r *Response) Problem() httpapi.Problem {
	var problem httpapi.Problem
	if r.Status < http.StatusBadRequest || json.Unmarshal(r.Body, &problem) != nil {
		return httpapi.Problem{}
	}
	return problem
}

// ErrorCode returns the code of the error document, or "" for a success.
func (r *Response) ErrorCode() string {
	return r.Problem().Code
}

// FieldErrors returns the code of each field error, by field.
func (r *Response) FieldErrors() map[string]string {
	codes := map[string]string{}
	for _, fieldError := range r.Problem().Errors {
		codes[fieldError.Field] = fieldError.Code
	}
	return codes
}

// CountErrorCodes counts responses by ErrorCode. Successes count under "".
func CountErrorCodes(responses []*Response) map[string]int {
	counts := map[string]int{}
	for _, response := range responses {
		counts[response.ErrorCode()]++
	}
	return counts
}
