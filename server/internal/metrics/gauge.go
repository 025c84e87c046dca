package metrics

import (
	"context"
	"time"

	"github.com/prometheus/client_golang/prometheus"
)

// Below Prometheus' default scrape timeout of 10 s, so that an outage is reported and not just missed.
const readTimeout = 3 * time.Second

// Gauge is read at each scrape, so it costs nothing between scrapes.
type Gauge struct {
	Name  string
	Help  string
	Label string
	// Read returns one value per value of Label.
	Read func(ctx context.Context) (map[string]float64, error)
}

// AddGauge registers gauge.
func (r *Registry) AddGauge(gauge Gauge) {
	description := prometheus.NewDesc(gauge.Name, gauge.Help, []string{gauge.Label}, nil)
	r.registry.MustRegister(gaugeCollector{description: description, read: gauge.Read})
}

// AddScalarGauge registers a gauge without labels.
func (r *Registry) AddScalarGauge(name, help string, read func(ctx context.Context) float64) {
	r.registry.MustRegister(prometheus.NewGaugeFunc(prometheus.GaugeOpts{Name: name, Help: help}, func() float64 {
		ctx, cancel := context.WithTimeout(context.Background(), readTimeout)
		defer cancel()
		return read(ctx)
	}))
}

type gaugeCollector struct {
	description *prometheus.Desc
	read        func(ctx context.Context) (map[string]float64, error)
}

func (c gaugeCollector) Describe(descriptions chan<- *prometheus.Desc) {
	descriptions <- c.description
}

func (c gaugeCollector) Collect(samples chan<- prometheus.Metric) {
	ctx, cancel := context.WithTimeout(context.Background(), readTimeout)
	defer cancel()
	values, err := c.read(ctx)
	if err != nil {
		samples <- prometheus.NewInvalidMetric(c.description, err)
		return
	}
	for labelValue, value := range values {
		samples <- prometheus.MustNewConstMetric(c.description, prometheus.GaugeValue, value, labelValue)
	}
}
