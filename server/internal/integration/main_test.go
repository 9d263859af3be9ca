package integration

import (
	"fmt"
	"os"
	"testing"

	"go.uber.org/goleak"
)

func TestMain(m *testing.M) {
	if redisAddress := os.Getenv(nodeRedisVariable); redisAddress != "" {
		fmt.Fprintln(os.Stderr, serveNode(redisAddress))
		os.Exit(1)
	}
	// fasthttp's date updater and compression workers last for the process, and its worker pool's cleaner sleeps for 10 s after a stop.
	// testdb keeps its connections open, and pgx leaves a reader on one after a slow write.
	goleak.VerifyTestMain(m,
		goleak.IgnoreAnyFunction("github.com/jackc/pgx/v5/pgconn/internal/bgreader.(*BGReader).bgRead"),
		goleak.IgnoreAnyFunction("github.com/valyala/fasthttp.updateServerDate.func1"),
		goleak.IgnoreAnyFunction("github.com/valyala/fasthttp/stackless.funcWorker"),
		goleak.IgnoreAnyFunction("github.com/valyala/fasthttp.(*workerPool).Start.func2"))
}
