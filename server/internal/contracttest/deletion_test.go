package contracttest

import (
	"errors"
	"fmt"
	"os"
	"slices"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/testserver"
)

// A new table fails this test until an example fills it, so the deletion test covers it.
func TestExamplesFillEveryTableThatDependsOnUsers(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.populate()

	require.Empty(t, lo.Filter(f.listUserTables(), func(table string, _ int) bool { return len(f.dumpRows([]string{table})) == 0 }))
}

func TestAccountDeletionLeavesNoRowOrFile(t *testing.T) {
	t.Parallel()
	// A pending notification keeps its text, and a delivered one its deduplication key.
	for name, pushFailure := range map[string]error{"delivered pushes": nil, "pending pushes": errors.New("the gateway is offline")} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startFixture(t)
			f.Pushes.SetFailure(pushFailure)
			f.populate()
			// The circle keeps its name, events and tasks, so sharedText alone is no marker.
			markers := slices.Concat(privateMarkers, []string{sharedText + " message", subjectName, f.subject.Email, f.subject.ID.String()})

			f.subject.DeleteAccount()

			for _, row := range f.dumpRows(f.queryStrings("SELECT tablename FROM pg_tables WHERE schemaname = current_schema()")) {
				assert.Empty(t, findMarkers(row, markers), row)
			}
			require.Empty(t, lo.Must(os.ReadDir(f.Config.UploadDirectory)))
		})
	}
}

func TestDowngradedUserDeletesEachKindOfSavedData(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.populate()
	f.subject.Post("/plans/purchase", testserver.JSON{"planId": "free"}).RequireSuccess()

	for _, feature := range lo.Must(api.LoadContract()).Components.Schemas["SavedDataFeature"].Value.Enum {
		path := fmt.Sprint("/me/saved-data/", feature)
		f.partner.Delete(path).RequireSuccess()
		require.Positive(t, testserver.Decode[api.SavedData](f.subject.Get(path)).ItemCount, path)

		f.subject.Delete(path).RequireSuccess()

		require.Zero(t, testserver.Decode[api.SavedData](f.subject.Get(path)).ItemCount, path)
	}
}
