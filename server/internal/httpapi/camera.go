package httpapi

// CameraHandler serves the camera operations.
type CameraHandler struct{}
