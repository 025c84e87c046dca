// Package apperror defines the errors that a client may see. Every other error becomes a 500.
package apperror

import "fmt"

// Kind classifies an Error. The HTTP layer maps each kind to one status.
type Kind int

// The kinds of Error.
const (
	Invalid Kind = iota + 1
	Unauthenticated
	Forbidden
	NotFound
	Conflict
	TooLarge
	Unprocessable
	RateLimited
	Unavailable
)

// Error is a refusal. Two errors match under errors.Is when their codes are equal.
type Error struct {
	Kind    Kind
	Code    string // Stable and machine-readable.
	Message string // Shown to the user.
	Detail  string // Technical; names the parameter and its value.
	Field   string // The request property at fault, if any.
}

// New returns an Error, usually kept in a package-level variable.
func New(kind Kind, code, message string) *Error {
	return &Error{Kind: kind, Code: code, Message: message}
}

// WithDetail returns a copy with a formatted Detail.
func (e *Error) WithDetail(format string, arguments ...any) *Error {
	detailed := *e
	detailed.Detail = fmt.Sprintf(format, arguments...)
	return &detailed
}

// WithField returns a copy that the app shows beside the named form field.
func (e *Error) WithField(field string) *Error {
	attributed := *e
	attributed.Field = field
	return &attributed
}

func (e *Error) Error() string {
	if e.Detail == "" {
		return e.Code
	}
	return e.Code + ": " + e.Detail
}

// Is reports whether target is an Error with the same code.
func (e *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && other.Code == e.Code
}
