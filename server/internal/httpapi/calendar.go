package httpapi

// CalendarHandler serves the calendar operations.
type CalendarHandler struct{}
