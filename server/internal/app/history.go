package app

import "context"

// HistoryServices covers drive history, hikes and Insights.
type HistoryServices struct{}

func (a *App) wireHistory(context.Context) error {
	return nil
}
