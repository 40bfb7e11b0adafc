package httpapi

import (
	"context"

	"rankline/server/internal/httpapi/api"
)

// GetHealth does not test PostgreSQL, because reports work without it.
func (h *Handlers) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200Response{}, nil
}
