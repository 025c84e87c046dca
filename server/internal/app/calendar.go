package app

import (
	"context"

	"porchlight.app/server/internal/leaveby"
)

// CalendarServices covers events and tasks.
type CalendarServices struct {
	LeaveBy leaveby.Estimator
}

func (a *App) wireCalendar(context.Context) error {
	a.LeaveBy = leaveby.Estimator{Router: a.Routes, Clock: a.Clock}
	return nil
}
