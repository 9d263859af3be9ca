// Package database opens and migrates PostgreSQL, and runs transactions.
package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	gormlogger "gorm.io/gorm/logger"

	"highbeam/server/internal/clock"
	"highbeam/server/migrations"
)

// Config holds the database settings.
type Config struct {
	URL      string `env:"DATABASE_URL,notEmpty"`
	PoolSize int    `env:"DATABASE_POOL_SIZE" envDefault:"20"`
}

// Open connects to PostgreSQL. GORM fills CreatedAt and UpdatedAt from timeSource.
func Open(config Config, timeSource clock.Clock, logger *slog.Logger) (*gorm.DB, error) {
	connector, err := NewConnector(config.URL)
	if err != nil {
		return nil, err
	}
	return OpenConnector(connector, config.PoolSize, timeSource, logger)
}

// NewConnector returns a connector to the database at url.
func NewConnector(url string) (driver.Connector, error) {
	config, err := pgx.ParseConfig(url)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	return stdlib.GetConnector(*config, stdlib.OptionAfterConnect(RegisterTypes)), nil
}

// OpenConnector is Open with up to poolSize connections from connector.
func OpenConnector(connector driver.Connector, poolSize int, timeSource clock.Clock, logger *slog.Logger) (*gorm.DB, error) {
	pool := sql.OpenDB(connector)
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	db, err := gorm.Open(redactingDialector{postgres.Dialector{Config: &postgres.Config{Conn: pool}}}, &gorm.Config{
		NowFunc:                timeSource.Now,
		NamingStrategy:         newCachingNamer(),
		SkipDefaultTransaction: true,
		Logger: gormlogger.NewSlogLogger(logger, gormlogger.Config{
			LogLevel:                  gormlogger.Warn,
			SlowThreshold:             time.Second,
			IgnoreRecordNotFoundError: true,
		}),
	})
	if err != nil {
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	return db, nil
}

// RegisterTypes makes conn bind a uuid.UUID directly. By default pgx formats it as text and parses it again.
func RegisterTypes(_ context.Context, conn *pgx.Conn) error {
	pgxuuid.Register(conn.TypeMap())
	return nil
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	return pool.Close()
}

// Migrate applies the pending migrations to the database at url. Concurrent callers run one at a time.
func Migrate(ctx context.Context, url string) error {
	pool, err := sql.Open("pgx", url)
	if err != nil {
		return fmt.Errorf("open DATABASE_URL: %w", err)
	}
	defer func() { _ = pool.Close() }()
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
