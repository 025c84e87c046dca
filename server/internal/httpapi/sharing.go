package httpapi

// SharingHandler serves the sharing operations.
type SharingHandler struct{}
