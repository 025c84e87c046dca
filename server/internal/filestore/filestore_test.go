package filestore_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/filestore"
)

func TestWriteFileReplacesAFileWithTheSameID(t *testing.T) {
	store, ownerID, fileID := filestore.New(t.TempDir()), uuid.New(), uuid.New()
	require.NoError(t, store.WriteFile(ownerID, fileID, []byte("first attempt")))

	require.NoError(t, store.WriteFile(ownerID, fileID, []byte("retry")))

	actualContent, err := store.ReadFile(ownerID, fileID)
	require.NoError(t, err)
	require.Equal(t, "retry", string(actualContent))
}

func TestDeleteOwnerFilesAffectsThatOwnerAlone(t *testing.T) {
	store, ownerID, otherOwnerID, fileID := filestore.New(t.TempDir()), uuid.New(), uuid.New(), uuid.New()
	require.NoError(t, store.WriteFile(ownerID, fileID, []byte("content")))
	require.NoError(t, store.WriteFile(otherOwnerID, fileID, []byte("content")))

	require.NoError(t, store.DeleteOwnerFiles(ownerID))

	_, err := store.ReadFile(ownerID, fileID)
	require.ErrorIs(t, err, filestore.ErrFileNotFound)
	_, err = store.ReadFile(otherOwnerID, fileID)
	require.NoError(t, err)
}
