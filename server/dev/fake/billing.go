package fake

import (
	"context"
	"sync"

	"github.com/google/uuid"

	"porchlight.app/server/internal/billing"
)

// BillingProvider keeps subscriptions in memory and charges nothing. Its zero value accepts payments.
type BillingProvider struct {
	IsDeclining bool

	planIDsByUser sync.Map
}

// ListMonthlyPrices returns sample prices.
func (p *BillingProvider) ListMonthlyPrices(context.Context, uuid.UUID) (map[string]string, error) {
	return map[string]string{"core": "$3.99", "plus": "$7.99", "family_core": "$9.99", "family_plus": "$14.99"}, nil
}

// SetSubscription records planID, unless IsDeclining is set.
func (p *BillingProvider) SetSubscription(_ context.Context, userID uuid.UUID, planID string) error {
	if p.IsDeclining {
		return billing.ErrPaymentDeclined.WithDetail("the provider declined the payment for plan %q", planID)
	}
	p.planIDsByUser.Store(userID, planID)
	return nil
}

// GetSubscription returns the plan ID last recorded for userID, or "".
func (p *BillingProvider) GetSubscription(userID uuid.UUID) string {
	value, _ := p.planIDsByUser.Load(userID)
	planID, _ := value.(string)
	return planID
}
