#!/usr/bin/env bash
# Runs "go test" with the race detector. The arguments are those of "go test", by default ./...
set -euo pipefail
cd "$(dirname "$0")"

# These libraries only compute on their arguments, and instrumentation makes them about ten times slower.
readonly UNINSTRUMENTED_PACKAGES=(
  compress/... hash/... image/... regexp/... unicode/...
  github.com/clipperhouse/uax29/...
  github.com/disintegration/imaging
  github.com/santhosh-tekuri/jsonschema/...
  go.yaml.in/yaml/...
  golang.org/x/image/...
  golang.org/x/text/...
)

# -race turns on checks of unsafe pointer conversions, which this module does not use.
compiler_flags=(-gcflags=all=-d=checkptr=0)
for package in "${UNINSTRUMENTED_PACKAGES[@]}"; do
  compiler_flags+=("-gcflags=$package=-race=false")
done

export RAPID_SEED=1
# By default each test binary sleeps for one second before it exits.
export GORACE=atexit_sleep_ms=0
# Fewer garbage collections make the compiler and the linker faster.
# -p and -parallel keep the tests within PostgreSQL's default of 100 connections.
exec go test -race "${compiler_flags[@]}" -toolexec 'env GOGC=400' -vet=off -timeout 30m -p 3 -parallel 4 "${@:-./...}"
