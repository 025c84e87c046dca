package httpapi

// SafetyCheckHandler serves the safety check operations.
type SafetyCheckHandler struct{}
