package fake

import (
	"context"
	"math"
	"time"

	"github.com/samber/lo"

	"porchlight.app/server/internal/weather"
)

// A band of rain passes every hour, so that the weather changes during most drives.
var summariesByTenMinutes = []string{"Clear", "Clear", "Cloudy", "Light rain", "Light rain", "Cloudy"}

// WeatherProvider derives its forecasts from the time and the longitude alone.
type WeatherProvider struct{}

// GetForecasts implements weather.Provider.
func (WeatherProvider) GetForecasts(_ context.Context, queries []weather.Query) ([]weather.Forecast, error) {
	return lo.Map(queries, func(query weather.Query, _ int) weather.Forecast {
		solarHour := query.At.Sub(query.At.Truncate(24*time.Hour)).Hours() + query.Point.Lng/15
		return weather.Forecast{
			Summary:      summariesByTenMinutes[query.At.UTC().Minute()/10],
			TemperatureC: math.Round(18 + 6*math.Cos((solarHour-15)*math.Pi/12)),
		}
	}), nil
}
