package httpapi

import (
	"context"

	"rankline/server/internal/domain"
	"rankline/server/internal/httpapi/api"
)

// PropertyLister reads an account's properties from Google.
type PropertyLister interface {
	ListProperties(ctx context.Context, accessToken string) ([]domain.Property, error)
}

func (h *Handlers) ListProperties(ctx context.Context, _ api.ListPropertiesRequestObject) (api.ListPropertiesResponseObject, error) {
	properties, err := h.Properties.ListProperties(ctx, getCaller(ctx).AccessToken)
	if err != nil {
		return nil, err
	}
	return api.ListProperties200JSONResponse{Properties: mapSlice(properties, encodeProperty)}, nil
}

func encodeProperty(property domain.Property) api.PropertyEntry {
	return api.PropertyEntry{SiteURL: property.SiteURL, PermissionLevel: api.PermissionLevel(property.PermissionLevel)}
}
