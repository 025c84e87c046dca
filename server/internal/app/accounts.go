package app

import (
	"context"
	"time"

	"porchlight.app/server/internal/account"
	"porchlight.app/server/internal/auth"
	"porchlight.app/server/internal/billing"
	"porchlight.app/server/internal/circle"
	"porchlight.app/server/internal/filestore"
	"porchlight.app/server/internal/httpapi"
	"porchlight.app/server/internal/mail"
	"porchlight.app/server/internal/plan"
	"porchlight.app/server/internal/ratelimit"
)

// AccountServices covers users, their files, sessions, circles and plans.
type AccountServices struct {
	Files       *filestore.Store
	RateLimiter *ratelimit.Limiter
	Plans       *plan.Service
	Circles     *circle.Service
	Accounts    *account.Service
	Auth        *auth.Service
}

func (a *App) wireAccounts(context.Context) error {
	mailQueue := mail.NewQueue(a.MailSender, a.Logger)
	a.Files = filestore.New(a.config.UploadDirectory)
	a.RateLimiter = ratelimit.NewLimiter(a.Redis, a.Clock, a.Logger)
	a.Plans = plan.NewService(a.DB, a.Hub, a.Notifications, a.Clock)
	a.Circles = circle.NewService(a.DB, a.Hub, a.Clock)
	billingService := billing.NewService(a.BillingProvider, a.Plans, a.Circles)
	a.Accounts = account.NewService(a.DB, a.Circles, billingService, a.Notifications, a.Files, a.Clock)
	a.Auth = auth.NewService(auth.Dependencies{
		DB:        a.DB,
		Accounts:  a.Accounts,
		Hub:       a.Hub,
		MailQueue: mailQueue,
		Hasher:    a.Hasher,
		JWTSecret: a.config.JWTSecret,
		Clock:     a.Clock,
	})

	a.Circles.AddJoinListener(a.Plans.ApplyMemberPlan)
	a.Circles.AddLeaveListener(a.Plans.StartGracePeriod)
	a.workers = append(a.workers, mailQueue.Run)
	a.Jobs.Schedule(auth.ExpiryJobName, time.Minute, a.Auth.DeleteExpiredCredentials)
	a.Jobs.Schedule(plan.NoticeJob, 5*time.Second, a.Plans.SendNotices)
	a.Jobs.Schedule(plan.GraceJob, time.Minute, a.Plans.EndGracePeriods)

	a.handlers.AuthHandler = httpapi.AuthHandler{Auth: a.Auth, Accounts: a.Accounts, Plans: a.Plans, Limiter: a.RateLimiter}
	a.handlers.AccountHandler = httpapi.AccountHandler{Accounts: a.Accounts, Plans: a.Plans}
	a.handlers.CircleHandler = httpapi.CircleHandler{Circles: a.Circles, Limiter: a.RateLimiter}
	a.handlers.PlanHandler = httpapi.PlanHandler{Billing: billingService}
	return nil
}
