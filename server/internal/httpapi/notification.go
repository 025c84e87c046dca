package httpapi

// NotificationHandler serves the notification operations.
type NotificationHandler struct{}
