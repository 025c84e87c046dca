package httpapi

import (
	"context"
	"net/netip"
	"time"

	"porchlight.app/server/internal/ratelimit"
)

// attemptLimits bounds one kind of attempt per account and per client address. The address limit
// is the higher one, since a household, a school or a mobile carrier shares an address.
type attemptLimits struct {
	name            string
	maxAccountCount int
	maxAddressCount int
	window          time.Duration
}

// Passwords and codes are counted apart, so guessing a user's password cannot block their recovery.
var (
	passwordFailureLimits = attemptLimits{name: "password", maxAccountCount: 10, maxAddressCount: 100, window: 15 * time.Minute}
	signUpFailureLimits   = attemptLimits{name: "signup", maxAccountCount: 10, maxAddressCount: 100, window: 15 * time.Minute}
	codeFailureLimits     = attemptLimits{name: "code", maxAccountCount: 15, maxAddressCount: 100, window: time.Hour}
	codeRequestLimits     = attemptLimits{name: "code-request", maxAccountCount: 5, maxAddressCount: 100, window: time.Hour}
	joinFailureLimits     = attemptLimits{name: "join", maxAccountCount: 10, maxAddressCount: 100, window: time.Hour}
)

func (l attemptLimits) getCounters(ctx context.Context, accountKey string) []ratelimit.Counter {
	accountLimit := ratelimit.Limit{Name: l.name + ":account", MaxCount: l.maxAccountCount, Window: l.window}
	addressLimit := ratelimit.Limit{Name: l.name + ":address", MaxCount: l.maxAddressCount, Window: l.window}
	return []ratelimit.Counter{accountLimit.ForSubject(accountKey), addressLimit.ForSubject(getClientNetwork(ctx))}
}

// An IPv6 client can choose any address in its /64 prefix.
func getClientNetwork(ctx context.Context) string {
	clientIP := getEchoContext(ctx).RealIP()
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Is6() {
		return netip.PrefixFrom(address, 64).Masked().String()
	}
	return clientIP
}
