package config

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestLoadNamesEveryMissingVariable(t *testing.T) {
	_, err := Load([]string{"PORT=8080"})

	for _, name := range []string{"DATABASE_URL", "PUBLIC_URL", "GOOGLE_CLIENT_ID", "GOOGLE_CLIENT_SECRET"} {
		assert.ErrorContains(t, err, name)
	}
}

func TestLoadNamesTheRuleButNotTheValue(t *testing.T) {
	_, err := Load([]string{"TRUSTED_PROXIES=10.0.0.0/8,proxy-host"})

	require.ErrorContains(t, err, "TRUSTED_PROXIES[1] must satisfy the rule cidr")
	assert.NotContains(t, err.Error(), "proxy-host")
}
