package httpapi

import (
	"maps"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.yaml.in/yaml/v3"

	"rankline/server"
	"rankline/server/internal/domain"
)

func TestAnOperationNeedsAnAccountAndTimesOutByDefault(t *testing.T) {
	operations, err := loadOperations()

	require.NoError(t, err)
	assert.Equal(t, operationPolicy{NeedsAccount: true, Timeout: 15 * time.Second, MaxBodyBytes: 1 << 20}, operations["GET /properties"])
}

func TestAnOperationCanSetItsTimeout(t *testing.T) {
	operations, err := loadOperations()

	require.NoError(t, err)
	assert.Equal(t, time.Minute, operations["POST /performance/movers"].Timeout)
}

func TestEveryErrorCodeOfTheContractHasAStatus(t *testing.T) {
	var document struct {
		Components struct {
			Schemas map[string]struct{ Enum []domain.Code }
		}
	}
	require.NoError(t, yaml.Unmarshal(server.OpenAPI, &document))

	assert.ElementsMatch(t, document.Components.Schemas["ErrorCode"].Enum, slices.Collect(maps.Keys(statusByCode)))
}
