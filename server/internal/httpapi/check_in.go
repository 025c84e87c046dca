package httpapi

// CheckInHandler serves the check in operations.
type CheckInHandler struct{}
