package auth

import (
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"
)

const (
	tokenLifetime = 90 * 24 * time.Hour
	// About 20 MB when full.
	maxCachedTokenCount = 50_000
)

type tokenCodec struct {
	secret []byte
	parser *jwt.Parser
	clock  clockwork.Clock
	// Holds only what a signature proves. Expiry and revocation are checked on every request.
	cache *lru.Cache[string, verifiedToken]
}

type verifiedToken struct {
	identity  Identity
	expiresAt time.Time
}

func newTokenCodec(secret string, clock clockwork.Clock) tokenCodec {
	parser := jwt.NewParser(
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(clock.Now),
	)
	cache := lo.Must(lru.New[string, verifiedToken](maxCachedTokenCount))
	return tokenCodec{secret: []byte(secret), parser: parser, clock: clock, cache: cache}
}

func (c tokenCodec) sign(identity Identity) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        identity.SessionID.String(),
		Subject:   identity.UserID.String(),
		ExpiresAt: jwt.NewNumericDate(c.clock.Now().Add(tokenLifetime)),
	}).SignedString(c.secret)
}

func (c tokenCodec) parse(token string) (Identity, error) {
	if cached, isFound := c.cache.Get(token); isFound && c.clock.Now().Before(cached.expiresAt) {
		return cached.identity, nil
	}
	verified, err := c.verify(token)
	if err != nil {
		return Identity{}, err
	}
	c.cache.Add(token, verified)
	return verified.identity, nil
}

func (c tokenCodec) verify(token string) (verifiedToken, error) {
	var claims jwt.RegisteredClaims
	if _, err := c.parser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return c.secret, nil }); err != nil {
		return verifiedToken{}, err
	}
	userID, err := uuid.Parse(claims.Subject)
	if err != nil {
		return verifiedToken{}, err
	}
	sessionID, err := uuid.Parse(claims.ID)
	return verifiedToken{identity: Identity{UserID: userID, SessionID: sessionID}, expiresAt: claims.ExpiresAt.Time}, err
}
