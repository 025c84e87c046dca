package httpapi

// TaskHandler serves the task operations.
type TaskHandler struct{}
