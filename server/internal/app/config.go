package app

import (
	"fmt"
	"log/slog"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"

	"highbeam/server/internal/auth"
	"highbeam/server/internal/call"
	"highbeam/server/internal/database"
	"highbeam/server/internal/httpapi"
	"highbeam/server/internal/metrics"
	"highbeam/server/internal/publicweb"
	"highbeam/server/internal/sfu"
	"highbeam/server/internal/stream"
)

const minSecretLength = 32

// Config holds the settings that every entry point needs. Each package declares its own.
type Config struct {
	// PublicURL is the origin of shared links, without a trailing slash.
	PublicURL string     `env:"PUBLIC_URL,notEmpty"`
	Host      string     `env:"HOST" envDefault:"127.0.0.1"`
	Port      string     `env:"PORT" envDefault:"8080"`
	LogLevel  slog.Level `env:"LOG_LEVEL" envDefault:"info"`

	Database database.Config
	Router   httpapi.RouterConfig
	Metrics  metrics.Config
	Auth     auth.Config
	Web      publicweb.Config
	SFU      sfu.Config
	Calls    call.Config
	Streams  stream.Config
}

// ParseConfig reads and validates the settings in environment.
func ParseConfig(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return config, fmt.Errorf("read settings: %w", err)
	}
	if len(config.Auth.Secret) < minSecretLength {
		return config, fmt.Errorf("AUTH_SECRET has %d characters; the minimum is %d", len(config.Auth.Secret), minSecretLength)
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	origin, err := url.Parse(config.PublicURL)
	if err != nil || (origin.Scheme != "https" && origin.Scheme != "http") || origin.Host == "" || origin.Path != "" {
		return config, fmt.Errorf("PUBLIC_URL %q is not an origin such as https://example.com", config.PublicURL)
	}
	return config, nil
}
