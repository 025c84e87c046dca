package httpapi

// HikeHandler serves the hike operations.
type HikeHandler struct{}
