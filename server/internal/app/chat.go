package app

import "context"

// ChatServices covers threads, messages and photos.
type ChatServices struct{}

func (a *App) wireChat(context.Context) error {
	return nil
}
