package httpapi

import (
	"context"

	"rankline/server/internal/httpapi/api"
)

func (h *Handlers) RenewDeviceLink(ctx context.Context, _ api.RenewDeviceLinkRequestObject) (api.RenewDeviceLinkResponseObject, error) {
	return api.RenewDeviceLink204Response{}, h.Links.RenewLink(ctx, getDeviceSecret(ctx), getCaller(ctx).AccountID)
}

func (h *Handlers) DeleteDeviceLink(ctx context.Context, request api.DeleteDeviceLinkRequestObject) (api.DeleteDeviceLinkResponseObject, error) {
	return api.DeleteDeviceLink204Response{}, h.Links.DeleteLink(ctx, getDeviceSecret(ctx), request.AccountID)
}
