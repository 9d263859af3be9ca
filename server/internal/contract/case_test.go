package contract

import (
	"bytes"
	"fmt"
	"maps"
	"mime/multipart"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
)

type object = apitest.Object

// actor is a kind of caller. driver and employer own the fixture; otherDriver and otherEmployer have no part in it.
type actor string

const (
	anonymous     actor = "anonymous"
	newAccount    actor = "newAccount" // Signed in as a driver, before onboarding.
	otherDriver   actor = "otherDriver"
	otherEmployer actor = "otherEmployer"
	employer      actor = "employer"
	driver        actor = "driver"
)

var strangers = []actor{anonymous, newAccount, otherDriver, otherEmployer}

// success stands for the 2xx status that the operation documents.
const success = http.StatusOK

// statuses holds the expected status of every actor.
type statuses map[actor]int

func (s statuses) override(status int, actors ...actor) statuses {
	changed := maps.Clone(s)
	for _, caller := range actors {
		changed[caller] = status
	}
	return changed
}

var (
	anyone       = statuses{}.override(success, anonymous, newAccount, otherDriver, otherEmployer, employer, driver)
	anyAccount   = anyone.override(http.StatusUnauthorized, anonymous)
	anyMember    = anyAccount.override(http.StatusForbidden, newAccount)
	anyDriver    = anyMember.override(http.StatusForbidden, employer, otherEmployer)
	anyEmployer  = anyMember.override(http.StatusForbidden, driver, otherDriver)
	onlyDriver   = anyDriver.override(http.StatusNotFound, otherDriver)
	onlyEmployer = anyEmployer.override(http.StatusNotFound, otherEmployer)
)

// operationCase is the expected behaviour of one operation.
type operationCase struct {
	expected statuses
	// buildRequest is called for each request. It is nil if the operation needs only the ids of fixture.getPathValue.
	buildRequest func(f *fixture) request
}

type caseTable map[string]operationCase

// request is a valid call.
type request struct {
	// parameters holds path and query parameters by name.
	parameters object
	body       object
	// file, if set, makes body a multipart form.
	file []byte
	// caller replaces the owner where a request succeeds once for each account.
	caller *apitest.Client
	// unchangedPath is a resource of the owner that no stranger's call may change.
	unchangedPath string
}

func sendBody(body object) func(*fixture) request {
	return func(*fixture) request { return request{body: body} }
}

func sendParameters(parameters object) func(*fixture) request {
	return func(*fixture) request { return request{parameters: parameters} }
}

var caseTables = []caseTable{
	accountCases, profileCases, jobCases, directoryCases, messagingCases, groupCases, liveCases, gameCases, supportCases,
}

func (o operation) getCase(t *testing.T) operationCase {
	t.Helper()
	index := slices.IndexFunc(caseTables, func(table caseTable) bool { return table[o.ID].expected != nil })
	require.NotEqual(t, -1, index, "%s %s has no expected result: add %q to a cases_*_test.go file", o.Method, o.Path, o.ID)
	return caseTables[index][o.ID]
}

// getOwner returns the actor that the valid request is built for.
func (c operationCase) getOwner() actor {
	if c.expected[driver] == success {
		return driver
	}
	return employer
}

// buildValidRequest returns a request that the owner can send, with every path parameter set.
func (f *fixture) buildValidRequest(o operation) request {
	var valid request
	if buildRequest := o.getCase(f.t).buildRequest; buildRequest != nil {
		valid = buildRequest(f)
	}
	parameters := object{}
	maps.Copy(parameters, valid.parameters)
	for _, described := range o.Parameters {
		if described.In == "path" && parameters[described.Name] == nil {
			parameters[described.Name] = f.getPathValue(described.Name)
		}
	}
	valid.parameters = parameters
	if valid.caller == nil {
		valid.caller = f.getClient(o.getCase(f.t).getOwner())
	}
	return valid
}

// send makes the call, and checks what every response must satisfy.
func (o operation) send(t *testing.T, caller *apitest.Client, call request, label string) *apitest.Response {
	t.Helper()
	var response *apitest.Response
	switch target := o.buildTarget(call.parameters); {
	case call.file != nil:
		header, form := encodeMultipart(t, call)
		response = caller.Send(t, o.Method, target, header, form)
	case call.body != nil:
		response = caller.SendJSON(t, o.Method, target, call.body)
	default:
		response = caller.SendJSON(t, o.Method, target, nil)
	}
	o.assertDocumented(t, response, label)
	assertNoForeignPersonalData(t, caller, response.Body, label)
	return response
}

func (o operation) buildTarget(parameters object) string {
	target, query := o.Path, url.Values{}
	for name, value := range parameters {
		if placeholder := "{" + name + "}"; strings.Contains(o.Path, placeholder) {
			target = strings.Replace(target, placeholder, url.PathEscape(formatParameter(value)), 1)
		} else {
			query.Set(name, formatParameter(value))
		}
	}
	return target + "?" + query.Encode()
}

func formatParameter(value any) string {
	items, isList := value.([]any)
	if !isList {
		return fmt.Sprint(value)
	}
	formatted := make([]string, len(items))
	for index, item := range items {
		formatted[index] = fmt.Sprint(item)
	}
	return strings.Join(formatted, ",")
}

func encodeMultipart(t *testing.T, call request) (http.Header, []byte) {
	var form bytes.Buffer
	writer := multipart.NewWriter(&form)
	for name, value := range call.body {
		require.NoError(t, writer.WriteField(name, formatParameter(value)))
	}
	part, err := writer.CreateFormFile("file", "image.png")
	require.NoError(t, err)
	_, err = part.Write(call.file)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return http.Header{"Content-Type": {writer.FormDataContentType()}}, form.Bytes()
}

// getOutcome returns success for any 2xx response, and the status of any other.
func getOutcome(response *apitest.Response) int {
	if response.Status/100 == 2 {
		return success
	}
	return response.Status
}

func keepUnchanged(path string) func(*fixture) request {
	return func(*fixture) request { return request{unchangedPath: path} }
}
