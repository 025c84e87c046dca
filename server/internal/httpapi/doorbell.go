package httpapi

// DoorbellHandler serves the doorbell operations.
type DoorbellHandler struct{}
