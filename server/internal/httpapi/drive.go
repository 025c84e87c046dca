package httpapi

// DriveHandler serves the drive operations.
type DriveHandler struct{}
