// Package app wires the features together. Each mount file builds one area's services and routes.
package app

import (
	"log/slog"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/gofiber/fiber/v3"
	"github.com/redis/go-redis/v9"
	"gocloud.dev/blob"
	"gorm.io/gorm"

	"highbeam/server/internal/auth"
	"highbeam/server/internal/clock"
	"highbeam/server/internal/httpapi"
	"highbeam/server/internal/mail"
	"highbeam/server/internal/metrics"
	"highbeam/server/internal/push"
	"highbeam/server/internal/ratelimit"
	"highbeam/server/internal/sfu"
	"highbeam/server/internal/sms"
	"highbeam/server/internal/taskqueue"
)

// Dependencies are the outside systems. An entry point hands in real ones or stand-ins.
type Dependencies struct {
	Config     Config
	Logger     *slog.Logger
	Clock      clock.Clock
	DB         *gorm.DB
	Redis      redis.UniversalClient
	Bucket     *blob.Bucket
	MailSender mail.Sender
	// SmsSender is nil without an SMS gateway.
	SmsSender sms.Sender
	// PushSender is nil without a push gateway.
	PushSender push.Sender
	// MediaRoom is nil for the built-in SFU.
	MediaRoom sfu.MediaRoom
	// InsecureGameOrigin is the one origin whose games may be listed without HTTPS. Production leaves it empty.
	InsecureGameOrigin string
	// Middleware runs before every route.
	Middleware []fiber.Handler
	// TaskPollInterval is zero for the task queue's default.
	TaskPollInterval time.Duration
	// RateLimitTimeout is zero for the limiter's default.
	RateLimitTimeout time.Duration
	// Schemas is nil, or the registry of a node that is already built, which this node then only reads.
	Schemas huma.Registry
}

// App is one API node.
type App struct {
	Dependencies
	Router  *fiber.App
	API     *httpapi.API
	Tasks   *taskqueue.Queue
	Limiter *ratelimit.Limiter
	Auth    *auth.Service

	catalogServices
	realtimeServices
	notificationServices
	messagingServices
	profileServices
	directoryServices
	jobServices
	groupServices
	callServices
	streamServices
	gameServices
	supportServices
	accountServices
	adminServices

	metrics    *metrics.Exporter
	components []component
}

// New builds a node. It performs no I/O, so the OpenAPI file can be written without a database.
func New(dependencies Dependencies) *App {
	a := &App{Dependencies: dependencies, metrics: metrics.NewExporter()}
	a.Router = httpapi.NewRouter(a.Config.Router, a.Logger, a.metrics.ObserveRequest)
	for _, handler := range a.Middleware {
		a.Router.Use(handler)
	}
	a.Limiter = ratelimit.New(a.Redis, a.RateLimitTimeout, a.Logger)
	a.Tasks = taskqueue.New(taskqueue.Options{Redis: a.Redis, DB: a.DB, Logger: a.Logger, PollInterval: a.TaskPollInterval})
	a.Auth = auth.NewService(a.DB, a.Clock, a.Config.Auth, a.MailSender, a.SmsSender)
	a.API = httpapi.NewAPI(a.Router, a.Schemas, a.Auth.Authenticate, a.Limiter, a.Logger)

	a.mountHealth()
	a.mountSignUp()
	a.mountCatalog()
	a.mountRealtime()
	a.mountWeb()
	a.mountNotifications()
	a.mountMessaging()
	a.mountProfiles()
	a.mountDirectory()
	a.mountJobs()
	a.mountGroups()
	a.mountSupport()
	a.mountAdmin()
	a.mountMediaRoom()
	a.mountCalls()
	a.mountStreams()
	a.mountGames()
	a.mountAccount()
	a.mountMetrics()
	return a
}
