package httpapi

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"strings"

	"github.com/danielgtaylor/huma/v2"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
)

const problemContentType = "application/problem+json"

// Problem is the RFC 9457 document of every error response.
type Problem struct {
	Status int                   `json:"status"`
	Title  string                `json:"title"`
	Code   string                `json:"code" doc:"Stable identifier of the error"`
	Detail string                `json:"detail"`
	Errors []apperror.FieldError `json:"errors,omitempty"`
	Params map[string]string     `json:"params,omitempty"`
}

func (p *Problem) Error() string { return p.Detail }

// GetStatus implements huma.StatusError.
func (p *Problem) GetStatus() int { return p.Status }

// ContentType implements huma.ContentTypeFilter.
func (p *Problem) ContentType(string) string { return problemContentType }

var statusByKind = map[apperror.Kind]int{
	apperror.Internal:        http.StatusInternalServerError,
	apperror.Invalid:         http.StatusUnprocessableEntity,
	apperror.Unauthenticated: http.StatusUnauthorized,
	apperror.Forbidden:       http.StatusForbidden,
	apperror.NotFound:        http.StatusNotFound,
	apperror.Conflict:        http.StatusConflict,
	apperror.TooLarge:        http.StatusRequestEntityTooLarge,
	apperror.RateLimited:     http.StatusTooManyRequests,
	apperror.Unavailable:     http.StatusServiceUnavailable,
}

// BuildProblem converts err for a client. The text of an unexpected error goes to logger only.
func BuildProblem(ctx context.Context, logger *slog.Logger, err error) *Problem {
	appError, isAppError := errors.AsType[*apperror.Error](err)
	switch {
	case isAppError:
	case database.IsTransient(err):
		appError = apperror.ErrUnavailable
	default:
		appError = apperror.ErrInternal
	}
	status := statusByKind[appError.Kind]
	if status >= http.StatusInternalServerError {
		logger.ErrorContext(ctx, "request failed", "requestId", getRequestID(ctx), "error", err)
	}
	return &Problem{
		Status: status,
		Title:  http.StatusText(status),
		Code:   appError.Code,
		Detail: appError.Message,
		Errors: appError.Fields,
		Params: appError.Params,
	}
}

var codeByStatus = map[int]string{
	http.StatusNotFound:              "not_found",
	http.StatusMethodNotAllowed:      "not_found",
	http.StatusRequestTimeout:        "unavailable",
	http.StatusRequestEntityTooLarge: "body_too_large",
}

// buildFrameworkProblem converts an error that Huma or Fiber raises before a handler runs.
// It omits the rejected values, which Huma would echo.
func buildFrameworkProblem(status int, message string, causes ...error) huma.StatusError {
	problem := &Problem{Status: status, Title: http.StatusText(status), Code: "validation_failed", Detail: message}
	if status >= http.StatusInternalServerError {
		problem.Code, problem.Detail = apperror.ErrInternal.Code, apperror.ErrInternal.Message
		return problem
	}
	if code, isKnown := codeByStatus[status]; isKnown {
		problem.Code = code
	}
	problem.Errors = BuildFieldErrors(causes)
	return problem
}

// BuildFieldErrors converts the errors of Huma's schema validation.
func BuildFieldErrors(causes []error) []apperror.FieldError {
	var fieldErrors []apperror.FieldError
	for _, cause := range causes {
		detail, isDetail := errors.AsType[*huma.ErrorDetail](cause)
		if !isDetail {
			continue
		}
		// Location starts with the request part: body, query, path or header.
		_, field, _ := strings.Cut(detail.Location, ".")
		code := "invalid"
		if suffix, isMissing := strings.CutPrefix(detail.Message, "expected required property "); isMissing {
			code = "required"
			field = joinFieldPath(field, strings.TrimSuffix(suffix, " to be present"))
		}
		fieldErrors = append(fieldErrors, apperror.FieldError{
			Field:   strings.ToValidUTF8(field, ""),
			Code:    code,
			Message: strings.ToValidUTF8(detail.Message, ""),
		})
	}
	return fieldErrors
}
