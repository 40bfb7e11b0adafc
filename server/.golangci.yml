version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - modernize
    - nilerr
    - testifylint
    - unconvert
    - usestdlibvars
  settings:
    testifylint:
      disable: [float-compare, require-error]
    depguard:
      rules:
        database:
          files: ['**/internal/**', '!**/postgres/**', '!**/jobs/**', '!$test']
          deny:
            - { pkg: github.com/jackc/pgx, desc: belongs in internal/postgres }
        google:
          files: ['!**/google/**']
          deny:
            - { pkg: google.golang.org/api, desc: belongs in internal/google }
            - { pkg: golang.org/x/oauth2, desc: belongs in internal/google }
        jobs:
          files: ['!**/jobs/**', '!**/postgres/**']
          deny:
            - { pkg: github.com/riverqueue, desc: belongs in internal/jobs }
        http:
          files:
            ['**/internal/**', '!**/httpapi/**', '!**/apptest/**', '!$test']
          deny:
            - { pkg: github.com/go-chi, desc: belongs in internal/httpapi }
            - pkg: rankline/server/internal/httpapi/api
              desc: belongs in internal/httpapi
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [rankline/server]
