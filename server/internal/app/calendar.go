package app

import "context"

// CalendarServices covers events and tasks.
type CalendarServices struct{}

func (a *App) wireCalendar(context.Context) error {
	return nil
}
