// Package weather forecasts conditions along a route.
package weather

// Provider is the external weather system.
type Provider interface{}
