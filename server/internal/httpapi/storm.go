package httpapi

// StormHandler serves the storm operations.
type StormHandler struct{}
