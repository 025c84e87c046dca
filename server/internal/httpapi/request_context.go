package httpapi

import (
	"context"
	"net"
	"net/netip"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/auth"
)

const identityKey = "identity"

type echoContextKey struct{}

// Strict handlers receive only the request's context.Context.
func attachEchoContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c echo.Context, request any) (any, error) {
		c.SetRequest(c.Request().WithContext(context.WithValue(c.Request().Context(), echoContextKey{}, c)))
		return next(c, request)
	}
}

func getEchoContext(ctx context.Context) echo.Context {
	return ctx.Value(echoContextKey{}).(echo.Context)
}

// getIdentity panics in an operation that declares no security requirement.
func getIdentity(ctx context.Context) auth.Identity {
	return getEchoContext(ctx).Get(identityKey).(auth.Identity)
}

func getUserID(ctx context.Context) uuid.UUID {
	return getIdentity(ctx).UserID
}

// Echo trusts loopback and private addresses by default, which would let their clients forge
// X-Forwarded-For.
func newIPExtractor(trustedProxies []netip.Prefix) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, prefix := range trustedProxies {
		options = append(options, echo.TrustIPRange(&net.IPNet{
			IP:   prefix.Addr().AsSlice(),
			Mask: net.CIDRMask(prefix.Bits(), prefix.Addr().BitLen()),
		}))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}
