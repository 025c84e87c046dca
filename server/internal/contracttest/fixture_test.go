package contracttest

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/dev/fake"
	"porchlight.app/server/internal/app"
	"porchlight.app/server/internal/car"
	"porchlight.app/server/internal/config"
	"porchlight.app/server/internal/doorbell"
	"porchlight.app/server/internal/flight"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/plan"
	"porchlight.app/server/internal/testserver"
)

const (
	subjectName = "Subjectname"
	privateText = "privatemarker"
	sharedText  = "sharedmarker"
)

var (
	subjectPosition = geo.Point{Lat: 38.912345, Lng: -77.043215}
	// privateMarkers occur only in the subject's position and private data.
	privateMarkers = []string{"38.9123", "77.0432", privateText, "ZZ9876"}

	subjectVariables = map[string]string{
		"lat": fmt.Sprint(subjectPosition.Lat), "lng": fmt.Sprint(subjectPosition.Lng), "private": privateText, "shared": sharedText,
		"flightNumber": "ZZ9876", "carCode": "CAR0001", "timeoutS": "1200", "occurrenceIndex": "1",
	}
	// These differ from subjectVariables, so that a write by another user would change a row.
	otherVariables = map[string]string{
		"lat": "38.9", "lng": "-77.05", "private": "other", "shared": "other",
		"flightNumber": "AA1", "carCode": "UNKNOWN", "timeoutS": "1800", "occurrenceIndex": "2",
	}
	// idQueries find the IDs that the server generates, given the subject's.
	idQueries = map[string]string{
		"avatarId":      "SELECT avatar_id FROM users WHERE id = ?",
		"sessionId":     "SELECT id FROM sessions WHERE user_id = ? AND device_name = ''",
		"safetyCheckId": "SELECT id FROM safety_checks WHERE requester_id = ?",
		"flightId":      "SELECT id FROM flights WHERE user_id = ?",
	}
)

// fixture is a server with every feature connected. The subject owns a circle, and shares
// everything with its member partner.
type fixture struct {
	*testserver.Server
	subject, partner *testserver.User
	variables        map[string]string

	t testing.TB
}

func startFixture(t testing.TB) *fixture {
	server, roadFeed := testserver.StartWithRoadFeed(t, connectProviders)
	server.ImportRoadGrid(geo.Point{Lat: 38.9, Lng: -77.05})
	server.ImportIncidents(testserver.NewIncidents(geo.Point{Lat: 38.91, Lng: -77.04}, 400, 12))
	roadFeed.PublishCameras(fake.Camera{Name: "Main Street", Point: geo.Point{Lat: 38.91, Lng: -77.04}})
	f := &fixture{Server: server, subject: server.CreateUser(subjectName), partner: server.CreateUser("Partner"), t: t}
	circle := testserver.CreateCircle(f.subject, f.partner)
	server.SetCirclePlan(f.subject, plan.FamilyPlus)
	f.subject.Post("/circle/invite-code", nil).RequireSuccess()
	directThreadID := f.subject.GetThread("Partner").ID
	f.partner.SendText(directThreadID, "Hello")
	f.variables = map[string]string{
		"id":               uuid.NewString(),
		"secondId":         uuid.NewString(),
		"thirdId":          uuid.NewString(),
		"password":         testserver.Password,
		"partnerId":        f.partner.ID.String(),
		"contactIds":       fmt.Sprintf("%q", f.partner.ID),
		"formerInviteCode": circle.InviteCode,
		"circleThreadId":   f.subject.GetThread(circle.Name).ID.String(),
		"directThreadId":   directThreadID.String(),
		"cameraId":         testserver.Decode[api.RoadCameraList](f.subject.Get("/cameras?" + boundsParameters)).Cameras[0].ID.String(),
	}
	return f
}

func connectProviders(_ *config.Config, dependencies *app.Dependencies) {
	arrivalAt := testserver.StartTime.Add(time.Hour)
	airport := flight.Airport{Code: "DCA", TimeZone: "America/New_York", Point: geo.Point{Lat: 38.9, Lng: -77.04}}
	report := flight.Report{Status: flight.Departed, Destination: airport, DepartureAt: testserver.StartTime, ScheduledArrivalAt: arrivalAt, ArrivalAt: arrivalAt}
	dependencies.FlightProvider = &fake.FlightProvider{CreateReport: func(flight.Key) (flight.Report, error) { return report, nil }}
	dependencies.CarProvider = &fake.CarProvider{ReadState: func() car.State {
		return car.State{ParkedPosition: &subjectPosition, ReportedAt: testserver.StartTime}
	}}
	dependencies.DoorbellProvider = &fake.DoorbellProvider{}
	dependencies.BillingProvider = &fake.BillingProvider{}
	dependencies.WeatherProvider = fake.WeatherProvider{}
}

// populate gives the subject data of every kind.
func (f *fixture) populate() {
	f.requireValidExamples(writeExamples)
	header, body := fake.SignDoorbellRing(doorbell.RingEvent{ID: "signed", DeviceID: "BELL0001", RangAt: testserver.StartTime})
	f.NewClient().Send(http.MethodPost, "/doorbell/webhook", header, body).RequireSuccess()
	require.NotNil(f.t, f.partner.FindOnMap(f.subject))
}

// requireValidExamples sends examples as the subject.
func (f *fixture) requireValidExamples(examples []example) {
	areValid := true
	for _, item := range examples {
		response := f.sendExample(f.subject, item)
		actualRefusalStatus := lo.Ternary(response.Status < http.StatusMultipleChoices, 0, response.Status)
		areValid = assert.Equal(f.t, item.refusalStatus, actualRefusalStatus, "%s: %.300s", item.operationID, response.Body) && areValid
	}
	require.True(f.t, areValid)
}

func (f *fixture) resolveVariable(sender *testserver.User, name string) string {
	if query, isGenerated := idQueries[name]; isGenerated && f.variables[name] == "" {
		f.variables[name] = lo.FirstOrEmpty(f.queryStrings(query, f.subject.ID))
	}
	senderVariables := map[string]string{"userId": sender.ID.String(), "email": sender.Email, "newId": uuid.NewString()}
	value := lo.Assign(f.variables, senderVariables, lo.Ternary(sender == f.subject, subjectVariables, otherVariables))[name]
	require.NotEmpty(f.t, value, "$%s has no value", name)
	return value
}

// listUserTables returns the tables that depend on users through any chain of foreign keys.
func (f *fixture) listUserTables() []string {
	return f.queryStrings(`
		WITH RECURSIVE dependent (table_id) AS (
			SELECT 'users'::regclass::oid
			UNION SELECT conrelid FROM pg_constraint JOIN dependent ON confrelid = table_id)
		SELECT table_id::regclass::text FROM dependent`)
}

// dumpRows returns each row of tables as text that starts with its table's name.
func (f *fixture) dumpRows(tables []string) []string {
	return f.queryStrings(strings.Join(lo.Map(tables, func(table string, _ int) string {
		return fmt.Sprintf("SELECT '%[1]s ' || to_jsonb(%[1]s.*)::text FROM %[1]s", table)
	}), " UNION ALL "))
}

func (f *fixture) queryStrings(query string, arguments ...any) (values []string) {
	require.NoError(f.t, f.App.DB.WithContext(f.t.Context()).Raw(query, arguments...).Scan(&values).Error)
	return values
}
