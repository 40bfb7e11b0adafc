package httpapi

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"go.yaml.in/yaml/v3"

	"rankline/server"
)

const (
	defaultTimeoutSeconds = 15
	defaultMaxBodyBytes   = 1 << 20
)

var operationMethods = []string{"get", "head", "post", "put", "patch", "delete"}

// operationPolicy holds what openapi.yaml requires of the requests to one route.
type operationPolicy struct {
	NeedsAccount      bool
	NeedsDeviceSecret bool
	// Timeout is 0 for a route without one.
	Timeout      time.Duration
	MaxBodyBytes int64
}

// securityRequirement maps the names of security schemes to their scopes.
type securityRequirement map[string][]string

// loadOperations reads openapi.yaml. A key has the form "GET /speed/{id}".
func loadOperations() (map[string]operationPolicy, error) {
	var document struct {
		Security []securityRequirement
		Paths    map[string]map[string]yaml.Node
	}
	if err := yaml.Unmarshal(server.OpenAPI, &document); err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	operations := map[string]operationPolicy{}
	for path, pathItem := range document.Paths {
		for method, node := range pathItem {
			if !slices.Contains(operationMethods, method) {
				continue
			}
			route := strings.ToUpper(method) + " " + path
			operation, err := parseOperation(node, document.Security)
			if err != nil {
				return nil, fmt.Errorf("parse %s in openapi.yaml: %w", route, err)
			}
			operations[route] = operation
		}
	}
	return operations, nil
}

func parseOperation(node yaml.Node, defaultSecurity []securityRequirement) (operationPolicy, error) {
	fields := struct {
		Security       []securityRequirement
		TimeoutSeconds int   `yaml:"x-timeout-seconds"`
		MaxBodyBytes   int64 `yaml:"x-max-body-bytes"`
	}{defaultSecurity, defaultTimeoutSeconds, defaultMaxBodyBytes}
	if err := node.Decode(&fields); err != nil {
		return operationPolicy{}, err
	}
	if len(fields.Security) > 1 {
		return operationPolicy{}, fmt.Errorf("security must have at most 1 requirement, got %d", len(fields.Security))
	}
	operation := operationPolicy{Timeout: time.Duration(fields.TimeoutSeconds) * time.Second, MaxBodyBytes: fields.MaxBodyBytes}
	for _, requirement := range fields.Security {
		for scheme := range requirement {
			switch scheme {
			case "accessToken", "accountId":
				operation.NeedsAccount = true
			case "deviceSecret":
				operation.NeedsDeviceSecret = true
			default:
				return operationPolicy{}, fmt.Errorf("security scheme %s is not supported", scheme)
			}
		}
	}
	return operation, nil
}
