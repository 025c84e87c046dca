// Package billing applies purchases to plans.
package billing

import (
	"context"

	"github.com/google/uuid"

	"porchlight.app/server/internal/apperror"
)

// ErrPaymentDeclined is the refusal of Provider.SetSubscription.
var ErrPaymentDeclined = apperror.New(apperror.Unprocessable, "payment_declined", "Your payment was declined, so your plan hasn't changed.")

// Provider is the external billing system, in which a user has one subscription at most.
type Provider interface {
	// ListMonthlyPrices returns the price of each paid plan as display text, by plan ID.
	ListMonthlyPrices(ctx context.Context, userID uuid.UUID) (map[string]string, error)
	// SetSubscription replaces userID's subscription; the plan "free" cancels it. Repeating a call
	// must not charge again, because the app retries after a lost response.
	SetSubscription(ctx context.Context, userID uuid.UUID, planID string) error
}
