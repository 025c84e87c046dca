// Package car links a user's car.
package car

// Provider is the external car system.
type Provider interface{}
