package google

import (
	"cmp"
	"context"
	"slices"

	"google.golang.org/api/searchconsole/v1"

	"rankline/server/internal/domain"
)

// permissionLevels has the spelling of real replies and that of the discovery document.
var permissionLevels = map[string]domain.PermissionLevel{
	"siteOwner":            domain.PermissionOwner,
	"SITE_OWNER":           domain.PermissionOwner,
	"siteFullUser":         domain.PermissionFull,
	"SITE_FULL_USER":       domain.PermissionFull,
	"siteRestrictedUser":   domain.PermissionRestricted,
	"SITE_RESTRICTED_USER": domain.PermissionRestricted,
}

// ListProperties returns the account's properties, sorted by SiteURL.
func (c *Client) ListProperties(ctx context.Context, accessToken string) ([]domain.Property, error) {
	reply, err := callAPI(ctx, accessToken, func(ctx context.Context) (*searchconsole.SitesListResponse, error) {
		return c.searchConsole.Sites.List().Context(ctx).Do()
	})
	if err != nil {
		return nil, err
	}
	properties := make([]domain.Property, len(reply.SiteEntry))
	for index, site := range reply.SiteEntry {
		level := cmp.Or(permissionLevels[site.PermissionLevel], domain.PermissionUnverified)
		properties[index] = domain.Property{SiteURL: site.SiteUrl, PermissionLevel: level}
	}
	slices.SortFunc(properties, func(a, b domain.Property) int { return cmp.Compare(a.SiteURL, b.SiteURL) })
	return properties, nil
}
