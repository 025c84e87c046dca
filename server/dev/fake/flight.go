package fake

import (
	"context"
	"errors"
	"sync"
	"sync/atomic"

	"porchlight.app/server/internal/flight"
)

// FlightProvider answers with the reports given to SetReport. Its zero value knows no flight.
type FlightProvider struct {
	// CreateReport, if set, supplies the first report of each other flight.
	CreateReport func(key flight.Key) (flight.Report, error)
	IsOffline    atomic.Bool
	RequestCount atomic.Int64

	reportsByKey sync.Map
}

// GetReport implements flight.Provider.
func (p *FlightProvider) GetReport(_ context.Context, key flight.Key) (flight.Report, error) {
	p.RequestCount.Add(1)
	if p.IsOffline.Load() {
		return flight.Report{}, errors.New("the fake flight provider is offline")
	}
	if report, ok := p.reportsByKey.Load(key); ok {
		return report.(flight.Report), nil
	}
	if p.CreateReport == nil {
		return flight.Report{}, flight.ErrUnknownFlight
	}
	report, err := p.CreateReport(key)
	if err == nil {
		p.SetReport(key, report)
	}
	return report, err
}

// SetReport replaces the flight's report.
func (p *FlightProvider) SetReport(key flight.Key, report flight.Report) {
	p.reportsByKey.Store(key, report)
}
