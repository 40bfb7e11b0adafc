package httpapi

import (
	"context"

	"rankline/server/internal/alert"
	"rankline/server/internal/httpapi/api"
)

// AlertDelivery reads and ends what is delivered to devices and mailboxes.
type AlertDelivery interface {
	ListEvents(ctx context.Context, deviceID int64) ([]alert.Event, error)
	ListUnacknowledgedEvents(ctx context.Context, deviceID int64) ([]alert.Event, error)
	AcknowledgeEvents(ctx context.Context, deviceID int64, eventIDs []string) error
	UnsubscribeAccount(ctx context.Context, key string) (isFound bool, err error)
}

func (h *Handlers) SaveAlertSettings(ctx context.Context, request api.SaveAlertSettingsRequestObject) (api.SaveAlertSettingsResponseObject, error) {
	settings, err := decodeAlertSettings(*request.Body)
	if err != nil {
		return nil, err
	}
	status, err := h.runAlertAction(ctx, func(caller alert.Caller) error {
		return h.Alerts.SaveSettings(ctx, caller, settings)
	})
	return api.SaveAlertSettings200JSONResponse(status), err
}

func (h *Handlers) GetAlertStatus(ctx context.Context, _ api.GetAlertStatusRequestObject) (api.GetAlertStatusResponseObject, error) {
	status, err := h.runAlertAction(ctx, func(alert.Caller) error { return nil })
	return api.GetAlertStatus200JSONResponse(status), err
}

func (h *Handlers) CheckAlerts(ctx context.Context, _ api.CheckAlertsRequestObject) (api.CheckAlertsResponseObject, error) {
	var events []alert.Event
	status, err := h.runAlertAction(ctx, func(caller alert.Caller) (err error) {
		if err := h.Alerts.CheckProperties(ctx, caller); err != nil {
			return err
		}
		events, err = h.AlertDelivery.ListUnacknowledgedEvents(ctx, caller.Link.DeviceID)
		return err
	})
	return api.CheckAlerts200JSONResponse{Status: status, Events: mapSlice(events, encodeAlertEvent)}, err
}

func (h *Handlers) VerifyServiceAccount(ctx context.Context, request api.VerifyServiceAccountRequestObject) (api.VerifyServiceAccountResponseObject, error) {
	status, err := h.runAlertAction(ctx, func(caller alert.Caller) error {
		return h.Alerts.VerifyServiceAccount(ctx, caller, request.Params.SiteURL)
	})
	return api.VerifyServiceAccount200JSONResponse(status), err
}

func (h *Handlers) ListAlertEvents(ctx context.Context, _ api.ListAlertEventsRequestObject) (api.ListAlertEventsResponseObject, error) {
	deviceID, err := h.Links.GetDeviceID(ctx, getDeviceSecret(ctx))
	if err != nil {
		return nil, err
	}
	events, err := h.AlertDelivery.ListEvents(ctx, deviceID)
	return api.ListAlertEvents200JSONResponse{Events: mapSlice(events, encodeAlertEvent)}, err
}

func (h *Handlers) AcknowledgeAlertEvents(ctx context.Context, request api.AcknowledgeAlertEventsRequestObject) (api.AcknowledgeAlertEventsResponseObject, error) {
	deviceID, err := h.Links.GetDeviceID(ctx, getDeviceSecret(ctx))
	if err != nil {
		return nil, err
	}
	return api.AcknowledgeAlertEvents204Response{}, h.AlertDelivery.AcknowledgeEvents(ctx, deviceID, request.Body.EventIds)
}

// runAlertAction runs action for the request's link and returns the status after it.
func (h *Handlers) runAlertAction(ctx context.Context, action func(caller alert.Caller) error) (api.AlertStatus, error) {
	link, err := h.Links.GetLink(ctx, getDeviceSecret(ctx), getCaller(ctx).AccountID)
	if err != nil {
		return api.AlertStatus{}, err
	}
	caller := alert.Caller{Caller: getCaller(ctx), Link: link}
	if err := action(caller); err != nil {
		return api.AlertStatus{}, err
	}
	status, err := h.Alerts.GetStatus(ctx, caller)
	return encodeAlertStatus(status), err
}
