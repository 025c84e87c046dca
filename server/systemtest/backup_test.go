//go:build system

package systemtest

import (
	"net/http"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/testserver"
)

// The commands are those of docs/deployment.md.
func TestBackupRestoresIntoAnEmptyDeployment(t *testing.T) {
	t.Parallel()
	backupDirectory := t.TempDir()
	runProgram := func(path string, arguments ...string) {
		command := exec.Command(path, arguments...)
		command.Dir = backupDirectory
		output, err := command.CombinedOutput()
		require.NoError(t, err, "%s: %s", path, output)
	}
	original := startCluster(t)
	townPath := lo.Must(filepath.Abs("../internal/osmfile/testdata/town.osm"))
	original.runCommand("import", "osm", "--region", "heron", "--time-zone", "America/New_York", townPath)
	sender, contact := original.startReplica().newClient().CreateSOSFamily()
	threadID := sender.GetThread("Dana").ID
	sender.SendText(threadID, "On my way")
	sender.UploadPhoto(http.MethodPut, "/me/avatar", testserver.CreateJPEG(t, 8, 8)).RequireSuccess()
	original.gateway.isStalled.Store(true)
	event := sender.RaiseSOS(nil)

	runProgram(findPostgresBinary(t, "pg_dump"), "--format=custom", "--file=porchlight.dump", original.postgres.url)
	runProgram("tar", "-cf", "uploads.tar", "-C", original.uploadDirectory, ".")
	restored := startEmptyCluster(t)
	runProgram(findPostgresBinary(t, "pg_restore"), "--no-owner", "--no-privileges", "--single-transaction", "--dbname="+restored.postgres.url, "porchlight.dump")
	runProgram("tar", "-xf", "uploads.tar", "-C", restored.uploadDirectory)
	restored.runCommand("migrate")
	sender = restored.startReplica().connectUser(sender)

	require.Equal(t, "On my way", testserver.Decode[api.ThreadPage](sender.Get("/threads/" + threadID.String())).Messages[0].Body)
	sender.Get(*testserver.Decode[api.User](sender.Get("/me")).AvatarURL).RequireSuccess()
	require.Equal(t, "heron\n", restored.runCommand("region", "list"))
	restored.gateway.waitForAlert(contact, event.ID)
}
