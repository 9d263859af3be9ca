// Package metrics exposes Prometheus metrics on a listener of their own, apart from the public API.
package metrics

import (
	"context"
	"database/sql"
	"fmt"
	"net"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

const readHeaderTimeout = 5 * time.Second

// Config holds the metrics settings.
type Config struct {
	// Address is host:port. An empty value disables the listener.
	Address string `env:"METRICS_ADDRESS"`
}

// Exporter collects one node's metrics.
type Exporter struct {
	registry        *prometheus.Registry
	requestDuration *prometheus.HistogramVec
	server          *http.Server
}

// NewExporter returns an Exporter with the HTTP metrics.
func NewExporter() *Exporter {
	registry := prometheus.NewRegistry()
	requestDuration := prometheus.NewHistogramVec(prometheus.HistogramOpts{
		Name:    "highbeam_http_request_duration_seconds",
		Help:    "Duration of HTTP requests by method, route pattern and status.",
		Buckets: []float64{.001, .0025, .005, .01, .025, .05, .1, .25, 1, 5},
	}, []string{"method", "route", "status"})
	registry.MustRegister(requestDuration)

	routes := http.NewServeMux()
	routes.Handle("GET /metrics", promhttp.HandlerFor(registry, promhttp.HandlerOpts{}))
	return &Exporter{
		registry:        registry,
		requestDuration: requestDuration,
		server:          &http.Server{Handler: routes, ReadHeaderTimeout: readHeaderTimeout},
	}
}

// ObserveRequest records one finished request. route is a pattern, so the number of series is bounded.
func (e *Exporter) ObserveRequest(method, route string, status int, duration time.Duration) {
	e.requestDuration.WithLabelValues(method, route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// AddGauge exposes the current result of getValue under name.
func (e *Exporter) AddGauge(name, help string, getValue func() int) {
	e.registry.MustRegister(prometheus.NewGaugeFunc(prometheus.GaugeOpts{Name: name, Help: help},
		func() float64 { return float64(getValue()) }))
}

// Start serves GET /metrics on address, with the statistics of the Go runtime, the process and pool, until Stop is called.
func (e *Exporter) Start(ctx context.Context, address string, pool *sql.DB) error {
	e.registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "highbeam"))
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	// Serve returns when Stop closes the listener.
	go func() { _ = e.server.Serve(listener) }()
	return nil
}

// Stop closes the listener.
func (e *Exporter) Stop() error {
	return e.server.Close()
}
