package httpapi

// ChatHandler serves the chat operations.
type ChatHandler struct{}
