package httpapi

import (
	"context"

	"github.com/samber/lo"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/alertsetting"
)

// AlertSettingHandler serves /alert-settings.
type AlertSettingHandler struct {
	AlertSettings *alertsetting.Service
}

func (h *AlertSettingHandler) GetAlertSettings(ctx context.Context, _ api.GetAlertSettingsRequestObject) (api.GetAlertSettingsResponseObject, error) {
	settings, err := h.getCurrentAlertSettings(ctx)
	return api.GetAlertSettings200JSONResponse{CurrentAlertSettingsJSONResponse: settings}, err
}

func (h *AlertSettingHandler) SetAlertEnabled(ctx context.Context, request api.SetAlertEnabledRequestObject) (api.SetAlertEnabledResponseObject, error) {
	topic := alertsetting.Topic{Kind: alertsetting.Kind(request.Body.Topic.Kind), TargetID: lo.FromPtr(request.Body.Topic.TargetID)}
	if err := h.AlertSettings.SetEnabled(ctx, getUserID(ctx), topic, request.Body.Enabled); err != nil {
		return nil, err
	}
	settings, err := h.getCurrentAlertSettings(ctx)
	return api.SetAlertEnabled200JSONResponse{CurrentAlertSettingsJSONResponse: settings}, err
}

func (h *AlertSettingHandler) getCurrentAlertSettings(ctx context.Context) (api.CurrentAlertSettingsJSONResponse, error) {
	mutes, err := h.AlertSettings.ListMutes(ctx, getUserID(ctx))
	return api.CurrentAlertSettingsJSONResponse{MutedTopics: convertSlice(mutes, func(mute alertsetting.Mute) api.AlertTopic {
		return api.AlertTopic{Kind: api.AlertTopicKind(mute.Kind), TargetID: lo.EmptyableToPtr(mute.TargetID)}
	})}, err
}
