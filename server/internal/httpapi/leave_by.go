package httpapi

import (
	"github.com/samber/lo"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/leaveby"
)

// The zero Estimate has no fields.
func toLeaveByFields(estimate leaveby.Estimate) api.LeaveByFields {
	fields := api.LeaveByFields{LeaveByStatus: lo.EmptyableToPtr(api.LeaveByStatus(estimate.Status))}
	if estimate.Status == leaveby.Known {
		fields.LeaveBy, fields.EtaS = new(estimate.LeaveAt.UTC()), new(int(estimate.TravelTime.Seconds()))
	}
	return fields
}
