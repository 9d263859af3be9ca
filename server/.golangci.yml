version: "2"

run:
  build-tags: [faults]
  allow-parallel-runners: true

linters:
  default: standard # errcheck, govet, ineffassign, staticcheck, unused
  enable:
    - bidichk
    - bodyclose
    - copyloopvar
    - depguard
    - durationcheck
    - errorlint
    - godox
    - misspell # No locale is set, so British and American spellings both pass.
    - nolintlint
    - rowserrcheck
    - unconvert
    - usestdlibvars
    - wastedassign
  settings:
    depguard:
      rules:
        production:
          files:
            - "!$test"
            - "!${config-path}/dev/**"
            - "!${config-path}/bench/**"
            - "!${config-path}/internal/apitest/**"
          deny:
            - pkg: highbeam/server/dev
              desc: production code must not import fakes, seeds or test logins
            - pkg: highbeam/server/internal/apitest
              desc: production code must not import the test server
            - pkg: github.com/alicebob/miniredis
              desc: production code must use a real Redis
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    presets:
      - std-error-handling # Allows an unchecked Close, Flush or Print.

formatters:
  enable:
    - gofmt

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
