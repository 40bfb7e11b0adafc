package: api
output: internal/httpapi/api/api.gen.go
generate:
  chi-server: true
  strict-server: true
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  type-mapping:
    string:
      formats:
        date: { type: domain.Date, import: rankline/server/internal/domain }
