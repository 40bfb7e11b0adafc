package google_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/domain"
	"rankline/server/internal/google/googletest"
)

func TestPropertiesOfEveryKindAndLevelAreListedInOrder(t *testing.T) {
	t.Parallel()
	server := googletest.StartServer(t)
	server.Handle(googletest.SitesRoute, googletest.ReplyJSON(http.StatusOK, `{"siteEntry":[
		{"siteUrl":"sc-domain:example.com","permissionLevel":"siteOwner"},
		{"siteUrl":"https://example.com/","permissionLevel":"siteUnverifiedUser"},
		{"siteUrl":"sc-creator-profile:instagram.com/ana","permissionLevel":"siteFullUser"},
		{"siteUrl":"https://bücher.example/","permissionLevel":"siteRestrictedUser"}]}`))

	actual, err := server.NewClient(t).ListProperties(t.Context(), "token")

	require.NoError(t, err)
	assert.Equal(t, []domain.Property{
		{SiteURL: "https://bücher.example/", PermissionLevel: domain.PermissionRestricted},
		{SiteURL: "https://example.com/", PermissionLevel: domain.PermissionUnverified},
		{SiteURL: "sc-creator-profile:instagram.com/ana", PermissionLevel: domain.PermissionFull},
		{SiteURL: "sc-domain:example.com", PermissionLevel: domain.PermissionOwner},
	}, actual)
}
