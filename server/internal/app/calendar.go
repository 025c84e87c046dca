package app

import (
	"context"
	"time"

	"porchlight.app/server/internal/calendar"
	"porchlight.app/server/internal/httpapi"
	"porchlight.app/server/internal/leaveby"
	"porchlight.app/server/internal/task"
)

// CalendarServices covers events and tasks.
type CalendarServices struct {
	LeaveBy  leaveby.Estimator
	Calendar *calendar.Service
	Tasks    *task.Service
}

func (a *App) wireCalendar(context.Context) error {
	a.LeaveBy = leaveby.Estimator{Router: a.Routes, Clock: a.Clock}
	a.Calendar = calendar.NewService(calendar.Dependencies{
		DB:            a.DB,
		Hub:           a.Hub,
		Circles:       a.Circles,
		Locations:     a.Locations,
		Notifications: a.Notifications,
		LeaveBy:       a.LeaveBy,
		Clock:         a.Clock,
	})
	a.Tasks = task.NewService(a.DB, a.Circles, a.Notifications, a.Hub, a.Clock)
	a.Circles.AddLeaveListener(a.Calendar.DeletePersonalEvents)

	a.Jobs.Schedule(calendar.PromptJob, calendar.PromptInterval, a.Calendar.SendPrompts)
	a.Jobs.Schedule(calendar.ExpiryJob, 24*time.Hour, a.Calendar.DeleteExpired)
	a.Jobs.Schedule(task.ExpiryJob, 24*time.Hour, a.Tasks.DeleteExpired)

	a.handlers.CalendarHandler = httpapi.CalendarHandler{Calendar: a.Calendar}
	a.handlers.TaskHandler = httpapi.TaskHandler{Tasks: a.Tasks}
	return nil
}
