version: '2'
run:
  build-tags: [system, realdata]
  allow-parallel-runners: true
formatters:
  enable: [gofumpt, goimports]
  settings:
    goimports:
      local-prefixes: [porchlight.app/server]
linters:
  enable:
    - bodyclose
    - depguard
    - errorlint
    - forbidigo
    - gocognit
    - modernize
    - revive
    - unconvert
    - usestdlibvars
  settings:
    forbidigo:
      forbid:
        - pattern: ^lo\.UniqMap$
          msg: it returns a random order; use lo.Uniq(lo.Map(...))
    gocognit:
      min-complexity: 25
    depguard:
      rules:
        domain:
          files:
            - '**/internal/**'
            - '!**/internal/httpapi/**'
            - '!**/internal/testserver/**'
            - '!$test'
          deny:
            - pkg: github.com/labstack/echo
              desc: only internal/httpapi handles HTTP requests
            - pkg: porchlight.app/server/api
              desc: only internal/httpapi uses generated types
        production:
          files:
            - '**/server/cmd/**'
            - '**/server/internal/**'
            - '!**/internal/testserver/**'
            - '!**/databasetest/**'
            - '!$test'
          deny:
            - pkg: porchlight.app/server/dev
              desc: entry points pass fakes in
        jobs:
          files: ['!**/internal/jobs/**']
          deny:
            - pkg: github.com/hibiken/asynq
              desc: use internal/jobs
  exclusions:
    presets: [std-error-handling]
    rules:
      # The contract documents each operation.
      - path: internal/(httpapi|testserver)/
        text: exported method .* should have comment
issues:
  max-issues-per-linter: 0
  max-same-issues: 0
