package auth

import (
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
)

const tokenLifetime = 90 * 24 * time.Hour

type tokenCodec struct {
	secret []byte
	parser *jwt.Parser
	clock  clockwork.Clock
}

func newTokenCodec(secret string, clock clockwork.Clock) tokenCodec {
	parser := jwt.NewParser(
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(clock.Now),
	)
	return tokenCodec{secret: []byte(secret), parser: parser, clock: clock}
}

func (c tokenCodec) sign(identity Identity) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        identity.SessionID.String(),
		Subject:   identity.UserID.String(),
		ExpiresAt: jwt.NewNumericDate(c.clock.Now().Add(tokenLifetime)),
	}).SignedString(c.secret)
}

func (c tokenCodec) parse(token string) (Identity, error) {
	var claims jwt.RegisteredClaims
	if _, err := c.parser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return c.secret, nil }); err != nil {
		return Identity{}, err
	}
	userID, err := uuid.Parse(claims.Subject)
	if err != nil {
		return Identity{}, err
	}
	sessionID, err := uuid.Parse(claims.ID)
	return Identity{UserID: userID, SessionID: sessionID}, err
}
