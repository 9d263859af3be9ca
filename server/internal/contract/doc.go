// Package contract has no production code. Its tests read openapi.yaml and check every operation in it:
// who may call it, what it answers to bad input, and its rate and size limits.
//
// A new operation fails these tests until it has a row in the cases_*_test.go file of its area.
// A row names the expected status for each kind of caller, and builds a valid request from a fixture.
// A new socket request needs a row in socket_test.go.
package contract
