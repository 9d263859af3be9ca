package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/compress"
	"github.com/gofiber/fiber/v3/middleware/recover"
	"github.com/google/uuid"
)

const (
	handlerTimeout = 20 * time.Second
	// transferTimeout lets an image cross a weak mobile connection.
	transferTimeout = 2 * time.Minute
)

// RouterConfig holds the HTTP settings.
type RouterConfig struct {
	// TrustedProxies lists the addresses or CIDR ranges whose X-Forwarded-For header is believed.
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
}

// RequestObserver receives each finished request. route is the pattern that matched.
type RequestObserver func(method, route string, status int, duration time.Duration)

type requestInfoKey struct{}

type requestInfo struct {
	id       string
	clientIP string
}

// NewRouter returns a Fiber app with request logging, panic recovery, compression and a deadline.
func NewRouter(config RouterConfig, logger *slog.Logger, observers ...RequestObserver) *fiber.App {
	router := fiber.New(fiber.Config{
		Immutable: true,
		BodyLimit: maxMultipartBytes,
		// receiveBody reads the body and enforces the limits.
		StreamRequestBody:            true,
		DisablePreParseMultipartForm: true,
		ReadBufferSize:               8 << 10,
		ReadTimeout:                  transferTimeout,
		WriteTimeout:                 transferTimeout,
		IdleTimeout:                  transferTimeout,
		TrustProxy:                   true,
		TrustProxyConfig:             fiber.TrustProxyConfig{Proxies: config.TrustedProxies},
		ProxyHeader:                  fiber.HeaderXForwardedFor,
		EnableIPValidation:           true,
		ErrorHandler: func(c fiber.Ctx, err error) error {
			if fiberError, isFiberError := errors.AsType[*fiber.Error](err); isFiberError {
				return writeProblem(c, buildFrameworkProblem(fiberError.Code, fiberError.Message))
			}
			return writeProblem(c, BuildProblem(c.Context(), logger, err))
		},
	})
	router.Use(buildRequestLogger(logger, observers), recover.New(recover.Config{PanicHandler: convertPanic}))
	router.Use(receiveBody, setDeadline, compress.New(compress.Config{Level: compress.LevelBestSpeed}))
	return router
}

// buildRequestLogger logs the route pattern and not the URL, which can hold a token or a search.
func buildRequestLogger(logger *slog.Logger, observers []RequestObserver) fiber.Handler {
	return func(c fiber.Ctx) error {
		startTime := time.Now()
		info := requestInfo{id: uuid.NewString(), clientIP: c.IP()}
		ctx := context.WithValue(c.Context(), requestInfoKey{}, info)
		c.SetContext(ctx)
		c.Set(fiber.HeaderXRequestID, info.id)
		c.Set(fiber.HeaderXContentTypeOptions, "nosniff")

		err := c.Next()
		if err != nil {
			err = c.App().ErrorHandler(c, err)
		}
		method, route, status, duration := c.Method(), c.Route().Path, c.Response().StatusCode(), time.Since(startTime)
		for _, observe := range observers {
			observe(method, route, status, duration)
		}
		logger.LogAttrs(ctx, slog.LevelInfo, "request",
			slog.String("requestId", info.id), slog.String("method", method), slog.String("route", route),
			slog.Int("status", status), slog.Duration("duration", duration))
		return err
	}
}

// convertPanic puts the stack into the error, which the request's failure log then carries.
func convertPanic(_ fiber.Ctx, recovered any) error {
	return fmt.Errorf("recovered panic: %v\n%s", recovered, debug.Stack())
}

func setDeadline(c fiber.Ctx) error {
	ctx, cancel := context.WithTimeout(c.Context(), handlerTimeout)
	defer cancel()
	c.SetContext(ctx)
	return c.Next()
}

func writeProblem(c fiber.Ctx, problem interface{ GetStatus() int }) error {
	return c.Status(problem.GetStatus()).JSON(problem, problemContentType)
}

// GetClientIP returns the client address of the request that ctx belongs to.
func GetClientIP(ctx context.Context) string {
	info, _ := ctx.Value(requestInfoKey{}).(requestInfo)
	return info.clientIP
}

func getRequestID(ctx context.Context) string {
	info, _ := ctx.Value(requestInfoKey{}).(requestInfo)
	return info.id
}
