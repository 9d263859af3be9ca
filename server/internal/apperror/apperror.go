// Package apperror defines the errors that a client is allowed to see.
// Any other error is logged and reported to the client as internal.
package apperror

import "errors"

// Kind classifies an Error. httpapi maps each Kind to one HTTP status.
type Kind int

// The error kinds.
const (
	Internal Kind = iota
	Invalid
	Unauthenticated
	Forbidden
	NotFound
	Conflict
	TooLarge
	RateLimited
	Unavailable
)

// Error carries a stable Code, which the app maps to the user's words.
type Error struct {
	Kind    Kind
	Code    string
	Message string
	Fields  []FieldError
	// Params holds values that the app inserts into its text, such as a suspension reason.
	Params map[string]string
}

// FieldError describes one invalid request field.
type FieldError struct {
	Field   string `json:"field" doc:"Dotted path of the field, such as licence.number"`
	Code    string `json:"code"`
	Message string `json:"message"`
}

// Errors that any feature can return.
var (
	ErrUnauthenticated = New(Unauthenticated, "unauthenticated", "the session token is missing, invalid or expired")
	ErrForbidden       = New(Forbidden, "forbidden", "the account's role cannot use this operation")
	ErrNotFound        = New(NotFound, "not_found", "the resource does not exist")
	ErrRateLimited     = New(RateLimited, "rate_limited", "the request rate limit is exceeded")
	ErrUnavailable     = New(Unavailable, "unavailable", "a dependency is unavailable; retry the request")
	ErrInternal        = New(Internal, "internal", "internal server error")
)

// New returns an Error without field errors.
func New(kind Kind, code, message string) *Error {
	return &Error{Kind: kind, Code: code, Message: message}
}

// NewField returns a validation_failed Error for one field.
func NewField(field, code, message string) *Error {
	return NewValidation(FieldError{Field: field, Code: code, Message: message})
}

// NewValidation returns a validation_failed Error for several fields.
func NewValidation(fields ...FieldError) *Error {
	return &Error{Kind: Invalid, Code: "validation_failed", Message: "request validation failed", Fields: fields}
}

// WithParams returns a copy of the error that carries params.
func (e *Error) WithParams(params map[string]string) *Error {
	copied := *e
	copied.Params = params
	return &copied
}

// Is lets errors.Is match a copy from WithParams with its original. A validation error matches only itself.
func (e *Error) Is(target error) bool {
	original, isAppError := target.(*Error)
	return isAppError && len(original.Fields) == 0 && original.Code == e.Code
}

// GetCode returns the code of the first invalid field of err, otherwise of err itself, or "" if err is not an Error.
func GetCode(err error) string {
	appError, isAppError := errors.AsType[*Error](err)
	switch {
	case !isAppError:
		return ""
	case len(appError.Fields) > 0:
		return appError.Fields[0].Code
	}
	return appError.Code
}

func (e *Error) Error() string {
	message := e.Code + ": " + e.Message
	for _, field := range e.Fields {
		message += "; " + field.Field + ": " + field.Message
	}
	return message
}
