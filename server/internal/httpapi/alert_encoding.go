package httpapi

import (
	"rankline/server/internal/alert"
	"rankline/server/internal/httpapi/api"
)

func decodeAlertSettings(body api.AlertSettings) (alert.Settings, error) {
	schedule, err := alert.ParseSchedule(body.TimeZone, body.SummaryTime)
	return alert.Settings{
		Preferences: alert.Preferences{
			Entitlement:       alert.Entitlement{IsPro: body.IsPro, ExpiresAt: body.ProExpiresAt},
			Schedule:          schedule,
			MuteWeeklyPattern: body.MuteWeeklyPattern,
		},
		Properties:     mapSlice(body.Properties, decodeAlertRules),
		EmailEnabledAt: body.EmailEnabledAt,
	}, err
}

func decodeAlertRules(rules api.PropertyAlertRules) alert.Rules {
	types := mapSlice(rules.Types, func(alertType api.AlertType) alert.Type { return alert.Type(alertType) })
	return alert.Rules{SiteURL: rules.SiteURL, Types: types, WatchedQueries: rules.WatchedQueries}
}

func encodeAlertStatus(status alert.Status) api.AlertStatus {
	return api.AlertStatus{
		Properties:          mapSlice(status.Properties, encodePropertyAlertStatus),
		UpcomingSummaries:   mapSlice(status.UpcomingSummaries, encodeAlert),
		ServiceAccountEmail: omitZero(status.ServiceAccountEmail),
		IsEmailAvailable:    status.IsEmailAvailable,
		IsEmailOn:           status.IsEmailOn,
	}
}

func encodePropertyAlertStatus(status alert.PropertyStatus) api.PropertyAlertStatus {
	return api.PropertyAlertStatus{
		SiteURL:             status.SiteURL,
		LastCheckedAt:       status.LastCheckedAt,
		IsBelowFloor:        status.Snapshot.IsBelowFloor,
		HasLostAccess:       status.HasLostAccess,
		ServiceAccountState: api.ServiceAccountState(status.ServiceAccountState),
		ProofExpiresAt:      status.ProofExpiresAt(),
	}
}

func encodeAlertEvent(event alert.Event) api.AlertEvent {
	return api.AlertEvent{ID: event.ID, IsAcknowledged: event.IsAcknowledged, Alert: encodeAlert(event.Alert)}
}

func encodeAlert(source alert.Alert) api.Alert {
	converted := api.Alert{
		NotificationID: source.NotificationID(),
		AccountID:      source.AccountID,
		SiteURL:        source.SiteURL,
		Type:           api.AlertType(source.Type),
		FiredAt:        source.FiredAt,
		Date:           source.Date,
		IsMuted:        source.IsMuted,
	}
	if traffic := source.Traffic; traffic != nil {
		converted.Traffic = &api.AlertTraffic{Clicks: traffic.Clicks, AverageClicks: traffic.AverageClicks, IsUsual: traffic.IsUsual}
	}
	if ranking := source.Ranking; ranking != nil {
		converted.Ranking = &api.AlertRanking{Query: ranking.Query, Position: ranking.Position, PreviousPosition: ranking.PreviousPosition}
	}
	if summary := source.Summary; summary != nil {
		converted.Summary = &api.AlertSummary{
			Period:  api.ReportPeriod{StartDate: summary.Period.Start, EndDate: summary.Period.End},
			Current: encodeMetrics(summary.Current),
		}
		if summary.WeekBefore != nil {
			converted.Summary.WeekBefore = new(encodeMetrics(*summary.WeekBefore))
		}
	}
	return converted
}
