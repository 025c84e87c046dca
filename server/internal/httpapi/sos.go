package httpapi

// SOSHandler serves the sos operations.
type SOSHandler struct{}
