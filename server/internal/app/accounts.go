package app

import (
	"context"

	"porchlight.app/server/internal/account"
	"porchlight.app/server/internal/auth"
	"porchlight.app/server/internal/circle"
	"porchlight.app/server/internal/filestore"
	"porchlight.app/server/internal/httpapi"
	"porchlight.app/server/internal/plan"
	"porchlight.app/server/internal/ratelimit"
)

// AccountServices covers users, sessions, circles and plans.
type AccountServices struct {
	Files       *filestore.Store
	RateLimiter *ratelimit.Limiter
	Plans       *plan.Service
	Circles     *circle.Service
	Accounts    *account.Service
	Auth        *auth.Service
}

func (a *App) wireAccounts(context.Context) error {
	a.Files = filestore.New(a.config.UploadDirectory)
	a.RateLimiter = ratelimit.NewLimiter(a.Redis, a.Logger)
	a.Plans = plan.NewService(a.DB, a.Hub)
	a.Circles = circle.NewService(a.DB, a.Hub, a.Clock)
	a.Accounts = account.NewService(a.DB, a.Circles, a.Clock)
	a.Auth = auth.NewService(a.DB, a.Accounts, a.Hasher, a.config.JWTSecret, a.Clock)

	a.handlers.AuthHandler = httpapi.AuthHandler{Auth: a.Auth, Plans: a.Plans}
	a.handlers.AccountHandler = httpapi.AccountHandler{Accounts: a.Accounts, Plans: a.Plans}
	a.handlers.CircleHandler = httpapi.CircleHandler{Circles: a.Circles}
	return nil
}
