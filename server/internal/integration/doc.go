// Package integration has no production code. Its tests drive the features of a running server, through HTTP and sockets.
// A file's name starts with the package that it tests.
//
// They are one package because each test binary that holds the whole server takes seconds to link.
package integration
