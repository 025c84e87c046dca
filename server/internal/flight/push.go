package flight

import (
	"fmt"
	"time"

	"github.com/samber/lo"

	"porchlight.app/server/internal/leaveby"
	"porchlight.app/server/internal/notification"
	"porchlight.app/server/internal/timezone"
)

// A prompt warns of data this old, which is above the refresh interval within promptHorizon.
const minWarnedAge = 20 * time.Minute

// The arrival is compared with the one last announced, so that small delays add up to a push.
func (f *Flight) buildChangePush(previous Report) (push notification.Request, hasChange bool) {
	var change, body string
	switch shift := f.ArrivalAt.Sub(f.AnnouncedArrivalAt); {
	case f.isInbound() && !previous.isInbound():
		change, body = "is on its way again", "It lands "+f.describeArrival()
	case f.isInbound() && shift.Abs() >= minDelay:
		change, body = lo.Ternary(shift > 0 && f.IsDelayed(), "is delayed", "has a new arrival time"), "It now lands "+f.describeArrival()
	case f.isInbound() || f.Status == previous.Status:
		return push, false
	case f.Status == Landed:
		change, body = "has landed", "It arrived "+f.describeArrival()
	default:
		change, body = "was "+string(f.Status), "Check with the airline before you go to the airport."
	}
	return f.buildPush("flight_change", formatNumber(f.Number)+" "+change, body), true
}

func (f *Flight) buildPrompt(estimate leaveby.Estimate, now time.Time) notification.Request {
	title, body := formatNumber(f.Number)+" lands soon", "It lands "+f.describeArrival()
	if estimate.Status == leaveby.Known {
		title = "Time to leave for " + formatNumber(f.Number)
		body += fmt.Sprintf(" The drive takes about %.0f min.", max(1, estimate.TravelTime.Minutes()))
	}
	if now.Sub(f.RefreshedAt) >= minWarnedAge {
		body += " We can't get updates right now, so check with the airline."
	}
	return f.buildPush("flight_pickup", title, body)
}

func (f *Flight) buildPush(pushType, title, body string) notification.Request {
	return notification.Request{
		UserID: f.UserID,
		Title:  title,
		Body:   body,
		Data:   map[string]string{"type": pushType, "flightId": f.ID.String(), "url": "porchlight://flights"},
	}
}

// describeArrival returns, for example, "Wed 2:00 PM EDT at DCA, Terminal 2."
func (f *Flight) describeArrival() string {
	zone := lo.Must(timezone.Load(f.Destination.TimeZone)) // Report.validate has loaded it.
	terminal := lo.Ternary(f.Terminal == "", "", ", Terminal "+f.Terminal)
	return fmt.Sprintf("%s at %s%s.", f.ArrivalAt.In(zone).Format("Mon 3:04 PM MST"), f.Destination.Code, terminal)
}
