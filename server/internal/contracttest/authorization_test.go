package contracttest

import (
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/plan"
	"porchlight.app/server/internal/testserver"
)

// role is a caller's relation to the subject. Every caller knows all of the subject's IDs.
type role string

const (
	anonymous          role = "anonymous"
	stranger           role = "stranger"
	removedMember      role = "removed member" // Had a grant and was an SOS contact.
	memberWithoutGrant role = "member without a grant"
)

var allRoles = []role{anonymous, stranger, removedMember, memberWithoutGrant}

func runForRoles(t *testing.T, roles []role, test func(t *testing.T, f *fixture, callerRole role, caller *testserver.User)) {
	t.Parallel()
	for _, callerRole := range roles {
		t.Run(string(callerRole), func(t *testing.T) {
			t.Parallel()
			f := startFixture(t)
			test(t, f, callerRole, f.createCaller(callerRole))
		})
	}
}

// createCaller leaves a removedMember in the circle until applyRemoval.
func (f *fixture) createCaller(callerRole role) *testserver.User {
	if callerRole == anonymous {
		return &testserver.User{Client: *f.NewClient(), ID: uuid.New(), Email: "caller@example.com"}
	}
	caller := f.CreateUser("Caller")
	f.SetTier(caller, plan.Plus) // A plan refusal would hide a missing check.
	if callerRole != stranger {
		caller.Post("/circle/join", testserver.JSON{"inviteCode": testserver.Decode[api.Circle](f.subject.Get("/circle")).InviteCode}).RequireSuccess()
	}
	if callerRole == removedMember {
		f.subject.ShareWith(caller)
		f.subject.SetSOSContacts(caller)
		f.variables["contactIds"] = fmt.Sprintf("%q, %q", f.partner.ID, caller.ID)
	}
	return caller
}

func (f *fixture) applyRemoval(callerRole role, caller *testserver.User) {
	if callerRole == removedMember {
		f.subject.Delete("/circle/members/" + caller.ID.String()).RequireSuccess()
		f.variables["contactIds"] = fmt.Sprintf("%q", f.partner.ID)
	}
}

// listForbiddenMarkers returns the substrings that identify data which callerRole must not receive.
func (f *fixture) listForbiddenMarkers(callerRole role) []string {
	readPhoto := func(operationID, parameters string) string {
		return string(f.sendExample(f.subject, example{operationID: operationID, parameters: parameters}).Body)
	}
	markers := slices.Concat(privateMarkers, []string{readPhoto("getMessagePhoto", "id=$id")})
	if callerRole == memberWithoutGrant {
		return markers
	}
	return append(markers, sharedText, subjectName, f.subject.Email, f.subject.ID.String(), readPhoto("getAvatar", "id=$avatarId"))
}

func findMarkers(text string, markers []string) []string {
	return lo.Filter(markers, func(marker string, _ int) bool { return strings.Contains(text, marker) })
}

// The other tests would pass vacuously on examples that the server refuses anyway.
func TestEveryExampleIsValidForTheSubject(t *testing.T) {
	t.Parallel()

	startFixture(t).requireValidExamples(allExamples)
}

func TestEveryMarkerOccursInTheSubjectsOwnResponses(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.populate()
	markers := f.listForbiddenMarkers(stranger)

	require.Equal(t, markers, findMarkers(strings.Join(f.readAsSubject(), "\n"), markers))
}

func TestAnonymousCallerGets401(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.populate()
	caller := f.createCaller(anonymous)

	for _, item := range allExamples {
		if !operations[item.operationID].isPublic {
			assert.Equal(t, http.StatusUnauthorized, f.sendExample(caller, item).Status, item.operationID)
		}
	}
}

func TestNoResponseRevealsTheSubjectsData(t *testing.T) {
	runForRoles(t, allRoles, func(t *testing.T, f *fixture, callerRole role, caller *testserver.User) {
		f.populate()
		f.applyRemoval(callerRole, caller)
		markers := f.listForbiddenMarkers(callerRole)

		// The reads run twice, since the writes give an outsider a circle of their own.
		for _, item := range slices.Concat(readExamples, allExamples) {
			response := f.sendExample(caller, item)

			assert.Less(t, response.Status, http.StatusInternalServerError, item.operationID)
			assert.Empty(t, findMarkers(string(response.Body), markers), "%s: %.500q", item.operationID, response.Body)
		}
	})
}

func TestNoFrameOrPushRevealsTheSubjectsData(t *testing.T) {
	runForRoles(t, lo.Without(allRoles, anonymous), func(t *testing.T, f *fixture, callerRole role, caller *testserver.User) {
		socket := caller.OpenSocket()
		f.applyRemoval(callerRole, caller)

		f.populate()

		f.WaitForDeliveries() // Each push is also a notification:new frame.
		frames := string(lo.Must(json.Marshal(socket.DrainAllFrames())))
		require.Empty(t, findMarkers(frames, f.listForbiddenMarkers(callerRole)), frames)
	})
}

func TestNoRequestChangesAnotherUsersRows(t *testing.T) {
	runForRoles(t, allRoles, func(t *testing.T, f *fixture, callerRole role, caller *testserver.User) {
		f.populate()
		f.applyRemoval(callerRole, caller)
		f.WaitForDeliveries()
		tables := f.listUserTables()
		expectedRows := lo.Reject(f.dumpRows(tables), func(row string, _ int) bool { return strings.Contains(row, caller.ID.String()) })

		for _, item := range allExamples {
			if item.isCircleWrite && callerRole == memberWithoutGrant {
				continue
			}
			f.sendExample(caller, item)

			require.Empty(t, lo.Without(expectedRows, f.dumpRows(tables)...), item.operationID)
		}
	})
}

// An added row, such as a message in the subject's thread, changes no existing one.
func TestNoOutsiderAddsToWhatTheSubjectReads(t *testing.T) {
	runForRoles(t, lo.Without(allRoles, memberWithoutGrant), func(t *testing.T, f *fixture, callerRole role, caller *testserver.User) {
		f.populate()
		f.applyRemoval(callerRole, caller)
		f.WaitForDeliveries()
		expectedBodies := f.readAsSubject()

		for _, item := range writeExamples {
			f.sendExample(caller, item)
		}

		require.Empty(t, lo.Without(f.readAsSubject(), expectedBodies...))
	})
}

func (f *fixture) readAsSubject() []string {
	return lo.Map(readExamples, func(item example, _ int) string { return string(f.sendExample(f.subject, item).Body) })
}
