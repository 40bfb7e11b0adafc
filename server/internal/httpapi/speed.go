package httpapi

import (
	"context"

	"rankline/server/internal/httpapi/api"
	"rankline/server/internal/speed"
)

func (h *Handlers) StartSpeedRun(ctx context.Context, request api.StartSpeedRunRequestObject) (api.StartSpeedRunResponseObject, error) {
	run, err := h.Speed.StartRun(ctx, getCaller(ctx).AccountID, request.Body.URL, speed.Strategy(request.Body.Strategy))
	if err != nil {
		return nil, err
	}
	return api.StartSpeedRun202JSONResponse(encodeSpeedRun(run)), nil
}

func (h *Handlers) GetSpeedRun(ctx context.Context, request api.GetSpeedRunRequestObject) (api.GetSpeedRunResponseObject, error) {
	run, err := h.Speed.GetRun(ctx, getCaller(ctx).AccountID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetSpeedRun200JSONResponse(encodeSpeedRun(run)), nil
}

func encodeSpeedRun(run speed.Run) api.SpeedRun {
	encoded := encodeSpeedOutcome(run.Outcome)
	encoded.ID = run.ID
	encoded.URL = run.URL
	encoded.Strategy = api.SpeedStrategy(run.Strategy)
	encoded.RanAt = run.CreatedAt.UTC()
	return encoded
}

func encodeSpeedOutcome(outcome speed.Outcome) api.SpeedRun {
	if outcome.FailureReason != "" {
		return api.SpeedRun{Status: api.SpeedStatusFailed, FailureReason: new(api.SpeedFailureReason(outcome.FailureReason))}
	}
	result := outcome.Result
	if result == nil {
		return api.SpeedRun{Status: api.SpeedStatusRunning}
	}
	return api.SpeedRun{
		Status:       api.SpeedStatusDone,
		FinalURL:     omitZero(result.FinalURL),
		Score:        &result.Score,
		LcpMs:        &result.LCPMs,
		Cls:          &result.CLS,
		TbtMs:        &result.TBTMs,
		FcpMs:        &result.FCPMs,
		SpeedIndexMs: &result.SpeedIndexMs,
		FieldData:    encodeFieldData(result.FieldData),
		Fixes:        new(mapSlice(result.Fixes, encodeSpeedFix)),
	}
}

func encodeFieldData(data *speed.FieldData) *api.SpeedFieldData {
	if data == nil {
		return nil
	}
	return &api.SpeedFieldData{IsSiteWide: data.IsSiteWide, Vitals: mapSlice(data.Vitals, encodeSpeedVital)}
}

func encodeSpeedVital(vital speed.Vital) api.SpeedVital {
	return api.SpeedVital{Metric: api.VitalMetric(vital.Metric), Value: vital.Value, GoodShare: vital.GoodShare, PoorShare: vital.PoorShare}
}

func encodeSpeedFix(fix speed.Fix) api.SpeedFix {
	return api.SpeedFix{
		Title:       fix.Title,
		Description: fix.Description,
		GuideURL:    omitZero(fix.GuideURL),
		SavedMs:     fix.SavedMs,
		SavedBytes:  fix.SavedBytes,
		SavedCls:    fix.SavedCLS,
	}
}
