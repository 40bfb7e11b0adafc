// Package server holds the API contract and the commands that generate code.
package server

import _ "embed"

//go:generate go tool -modfile=tools/oapi-codegen/go.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml
//go:generate go tool -modfile=tools/sqlc/go.mod sqlc generate

// OpenAPI is the content of openapi.yaml.
//
//go:embed openapi.yaml
var OpenAPI []byte
