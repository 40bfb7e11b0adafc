package: api
output: internal/httpapi/api/api.gen.go
generate:
  chi-server: true
  strict-server: true
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # The WebSocket has its own handler, which uses the generated message types.
  exclude-operation-ids: [openLiveConnection]
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  type-mapping:
    string:
      formats:
        date: { type: domain.Date, import: rankline/server/internal/domain }
