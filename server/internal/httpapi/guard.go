package httpapi

import (
	"context"
	"errors"
	"fmt"
	"math"
	"strconv"
	"strings"

	"github.com/danielgtaylor/huma/v2"
	"github.com/danielgtaylor/huma/v2/adapters/humafiber"
	"github.com/gofiber/fiber/v3"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/ratelimit"
)

// buildGuard returns the middleware that enforces the operation's audience and limits
// before the request is parsed.
func (a *API) buildGuard(operation Operation) func(huma.Context, func(huma.Context)) {
	return func(request huma.Context, next func(huma.Context)) {
		ctx, err := a.admitRequest(request, operation)
		if err != nil {
			// The problem type always marshals, and the response is buffered in memory.
			_ = writeProblem(humafiber.Unwrap(request), BuildProblem(ctx, a.logger, err))
			return
		}
		next(huma.WithContext(request, ctx))
	}
}

func (a *API) admitRequest(request huma.Context, operation Operation) (context.Context, error) {
	ctx := request.Context()
	viewer, err := a.authenticate(ctx, ParseBearerToken(request.Header(fiber.HeaderAuthorization)))
	if operation.Audience == access.Public && errors.Is(err, apperror.ErrUnauthenticated) {
		return ctx, a.checkLimits(request, operation, ratelimit.GetAddressKey(GetClientIP(ctx)))
	}
	if err != nil {
		return ctx, err
	}
	if err := operation.Audience.Authorize(viewer); err != nil {
		return ctx, err
	}
	return access.WithViewer(ctx, viewer), a.checkLimits(request, operation, viewer.UserID.String())
}

func (a *API) checkLimits(request huma.Context, operation Operation, callerKey string) error {
	if limit := operation.RateLimit; limit.Count > 0 {
		isAllowed, retryAfter := a.limiter.Allow(request.Context(), operation.ID+":"+callerKey, limit.Count, limit.Window)
		if !isAllowed {
			request.SetHeader(fiber.HeaderRetryAfter, strconv.Itoa(int(math.Ceil(retryAfter.Seconds()))))
			return apperror.ErrRateLimited
		}
	}
	// Huma checks the size only of a body that the operation reads.
	if limit := operation.MaxBodyBytes; limit > 0 && int64(humafiber.Unwrap(request).Request().Header.ContentLength()) > limit {
		return apperror.New(apperror.TooLarge, "body_too_large", fmt.Sprintf("body is larger than the maximum of %d bytes", limit))
	}
	return nil
}

// ParseBearerToken returns the token of an Authorization header, or "" if it has none.
func ParseBearerToken(header string) string {
	scheme, token, _ := strings.Cut(header, " ")
	if !strings.EqualFold(scheme, bearerScheme) {
		return ""
	}
	return strings.TrimSpace(token)
}
