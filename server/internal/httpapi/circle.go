package httpapi

import (
	"context"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/circle"
	"porchlight.app/server/internal/ratelimit"
)

// CircleHandler serves /circle.
type CircleHandler struct {
	Circles *circle.Service
	Limiter *ratelimit.Limiter
}

func (h *CircleHandler) GetCircle(ctx context.Context, _ api.GetCircleRequestObject) (api.GetCircleResponseObject, error) {
	found, err := h.Circles.GetCircle(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetCircle200JSONResponse{CurrentCircleJSONResponse: toCircleResponse(found)}, nil
}

func (h *CircleHandler) CreateCircle(ctx context.Context, request api.CreateCircleRequestObject) (api.CreateCircleResponseObject, error) {
	created, err := h.Circles.CreateCircle(ctx, getUserID(ctx), request.Body.Name)
	if err != nil {
		return nil, err
	}
	return api.CreateCircle200JSONResponse{CurrentCircleJSONResponse: toCircleResponse(created)}, nil
}

func (h *CircleHandler) RenameCircle(ctx context.Context, request api.RenameCircleRequestObject) (api.RenameCircleResponseObject, error) {
	renamed, err := h.Circles.RenameCircle(ctx, getUserID(ctx), request.Body.Name)
	return api.RenameCircle200JSONResponse{CurrentCircleJSONResponse: toCircleResponse(renamed)}, err
}

func (h *CircleHandler) ReplaceInviteCode(ctx context.Context, _ api.ReplaceInviteCodeRequestObject) (api.ReplaceInviteCodeResponseObject, error) {
	updated, err := h.Circles.ReplaceInviteCode(ctx, getUserID(ctx))
	return api.ReplaceInviteCode200JSONResponse{CurrentCircleJSONResponse: toCircleResponse(updated)}, err
}

func (h *CircleHandler) JoinCircle(ctx context.Context, request api.JoinCircleRequestObject) (api.JoinCircleResponseObject, error) {
	var joined circle.Circle
	counters := joinFailureLimits.getCounters(ctx, getUserID(ctx).String())
	err := h.Limiter.LimitFailures(ctx, counters, circle.ErrUnknownInviteCode, func() (err error) {
		joined, err = h.Circles.JoinCircle(ctx, getUserID(ctx), request.Body.InviteCode)
		return err
	})
	if err != nil {
		return nil, err
	}
	return api.JoinCircle200JSONResponse{CurrentCircleJSONResponse: toCircleResponse(joined)}, nil
}

func (h *CircleHandler) RemoveCircleMember(ctx context.Context, request api.RemoveCircleMemberRequestObject) (api.RemoveCircleMemberResponseObject, error) {
	return api.RemoveCircleMember204Response{}, h.Circles.RemoveMember(ctx, getUserID(ctx), request.UserID)
}

func toCircleResponse(source circle.Circle) api.CurrentCircleJSONResponse {
	toMember := func(member circle.Member) api.CircleMember {
		role := api.CircleMemberRoleMember
		if member.UserID == source.OwnerID {
			role = api.CircleMemberRoleOwner
		}
		return api.CircleMember{
			UserID:      member.UserID,
			DisplayName: member.DisplayName,
			Phone:       member.Phone,
			AvatarURL:   toAvatarURL(member.AvatarID),
			Role:        role,
			JoinedAt:    member.JoinedAt,
		}
	}
	return api.CurrentCircleJSONResponse{
		ID:         source.ID,
		Name:       source.Name,
		OwnerID:    source.OwnerID,
		PlanType:   api.CirclePlan(source.PlanType),
		PlanEndsAt: source.PlanEndsAt,
		InviteCode: source.InviteCode,
		MaxMembers: circle.MaxMembers,
		Members:    convertSlice(source.Members, toMember),
	}
}
