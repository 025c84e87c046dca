package httpapi

// ThreatReportHandler serves the threat report operations.
type ThreatReportHandler struct{}
