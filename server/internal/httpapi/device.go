package httpapi

import (
	"context"

	"rankline/server/internal/httpapi/api"
)

func (h *Handlers) RenewDeviceLink(ctx context.Context, _ api.RenewDeviceLinkRequestObject) (api.RenewDeviceLinkResponseObject, error) {
	return api.RenewDeviceLink204Response{}, h.Links.RenewLink(ctx, getDeviceSecret(ctx), getCaller(ctx).AccountID)
}

func (h *Handlers) DeleteDeviceLink(ctx context.Context, request api.DeleteDeviceLinkRequestObject) (api.DeleteDeviceLinkResponseObject, error) {
	if err := h.Links.DeleteLink(ctx, getDeviceSecret(ctx), request.AccountID); err != nil {
		return nil, err
	}
	// The account's rows cascade from its last link, but its files do not.
	return api.DeleteDeviceLink204Response{}, h.ReportLinks.DeleteOrphanedImages(ctx, request.AccountID)
}
