package hazard

import "slices"

type guidance struct {
	advice             string
	requiresShelterNow bool
}

// The keys are NWS event names.
var guidanceByName = map[string]guidance{
	"Tornado Warning":             {"Shelter now on the lowest floor, away from windows.", true},
	"Extreme Wind Warning":        {"Shelter now in an inside room, away from windows.", true},
	"Severe Thunderstorm Warning": {"Go indoors now and stay away from windows.", true},
	"Shelter In Place Warning":    {"Go indoors now and close doors and windows.", true},
	"Flash Flood Warning":         {"Move to higher ground. Never drive through floodwater.", false},
	"Flood Warning":               {"Stay away from rivers and low roads. Never drive through floodwater.", false},
	"Tsunami Warning":             {"Move inland or to high ground now.", false},
	"Storm Surge Warning":         {"Life-threatening flooding is expected. Leave now if officials tell you to.", false},
	"Hurricane Warning":           {"Finish getting ready. Leave now if officials tell you to.", false},
	"Tropical Storm Warning":      {"Bring loose things indoors and plan to stay off the roads.", false},
	"Blizzard Warning":            {"Stay off the roads until it passes.", false},
	"Winter Storm Warning":        {"Put off driving if you can, and charge your phones.", false},
	"Tornado Watch":               {"Tornadoes are possible. Know where you would shelter.", false},
}

var adviceByLevel = map[Level]string{
	LevelWarning:  "Take care now and follow official instructions.",
	LevelForecast: "Get supplies ready, and leave if officials tell you to.",
	LevelWatch:    "Conditions could get dangerous. Be ready to act.",
	LevelAdvisory: "Take extra care if you're heading out.",
}

// These NWS events leave only minutes to act. Severity would also select hurricane warnings, which
// are issued 36 hours ahead.
var alarmHazardNames = []string{"Tornado Warning", "Extreme Wind Warning", "Tsunami Warning"}

// Advice returns what to do, in one line for the user.
func (h *Hazard) Advice() string {
	if entry, ok := guidanceByName[h.Name]; ok {
		return entry.advice
	}
	return adviceByLevel[h.Level]
}

// RequiresShelterNow reports whether driving away is more dangerous than staying indoors.
func (h *Hazard) RequiresShelterNow() bool {
	return guidanceByName[h.Name].requiresShelterNow
}

// IsAlarm reports whether the hazard's notification sounds through silent mode.
func (h *Hazard) IsAlarm() bool {
	return slices.Contains(alarmHazardNames, h.Name)
}
