package insight

import "time"

// A day runs from 04:00 to 04:00, so that arrivals at 23:50 and 00:10 are 20 minutes apart.
const dayStartHour = 4

// MinutesPerDay converts a Routine's minute to a time of day, as a modulus.
const MinutesPerDay = 24 * 60

// day is a comparable date in a user's time zone.
type day struct {
	date time.Time // Midnight UTC of that date.
	zone *time.Location
}

// splitTime returns the day of at and the wall-clock minutes since that day's midnight.
func splitTime(at time.Time, zone *time.Location) (day, int) {
	local := at.In(zone)
	calendarDay := day{date: time.Date(local.Year(), local.Month(), local.Day(), 0, 0, 0, 0, time.UTC), zone: zone}
	minute := local.Hour()*60 + local.Minute()
	if local.Hour() < dayStartHour {
		return calendarDay.addDays(-1), minute + MinutesPerDay
	}
	return calendarDay, minute
}

func (d day) addDays(dayCount int) day {
	return day{date: d.date.AddDate(0, 0, dayCount), zone: d.zone}
}

// getTime is the inverse of splitTime.
func (d day) getTime(minute int) time.Time {
	return time.Date(d.date.Year(), d.date.Month(), d.date.Day(), 0, minute, 0, 0, d.zone)
}
