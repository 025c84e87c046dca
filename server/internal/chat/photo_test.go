package chat_test

import (
	"bytes"
	"image/jpeg"
	"net/http"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/testserver"
)

// sendPhoto returns the path of the message.
func sendPhoto(f family, content []byte) string {
	id := uuid.NewString()
	f.dana.UploadPhoto(http.MethodPut, "/messages/"+id+"/photo", content).RequireSuccess()
	f.dana.SendMessage(f.threadID, testserver.JSON{"id": id, "kind": "photo", "body": "At the beach"})
	return "/messages/" + id
}

func listFiles(t *testing.T, f family) []string {
	paths, err := filepath.Glob(filepath.Join(f.Config.UploadDirectory, "*", "*"))
	require.NoError(t, err)
	return paths
}

func TestThumbnailIsReduced(t *testing.T) {
	f := startFamily(t)
	path := sendPhoto(f, testserver.CreateJPEG(t, 1440, 100))

	config, err := jpeg.DecodeConfig(bytes.NewReader(f.maya.Get(path + "/photo?thumbnail=true").Body))

	require.NoError(t, err)
	require.Equal(t, 720, config.Width)
}

func TestStoredPhotoHasNoExifSegment(t *testing.T) {
	f := startFamily(t)
	original := testserver.CreateJPEG(t, 40, 30)
	exifSegment := []byte("\xff\xe1\x00\x13Exif\x00\x00GPSLatitude")
	path := sendPhoto(f, slices.Concat(original[:2], exifSegment, original[2:]))

	response := f.maya.Get(path + "/photo")

	response.RequireSuccess()
	require.NotContains(t, string(response.Body), "GPSLatitude")
}

func TestStrangerCannotReadAPhoto(t *testing.T) {
	f := startFamily(t)
	path := sendPhoto(f, testserver.CreateJPEG(t, 40, 30))

	require.Equal(t, http.StatusNotFound, f.CreateUser("Sam").Get(path+"/photo").Status)
}

func TestNewMemberCannotReadAnEarlierPhoto(t *testing.T) {
	f := startFamily(t)
	path := sendPhoto(f, testserver.CreateJPEG(t, 40, 30))

	require.Equal(t, http.StatusNotFound, f.addMember(f.CreateUser("Leo")).Get(path+"/photo").Status)
}

func TestFileThatIsNoImageIsRefused(t *testing.T) {
	f := startFamily(t)

	response := f.dana.UploadPhoto(http.MethodPut, "/messages/"+uuid.NewString()+"/photo", []byte("%PDF-1.7"))

	response.RequireError(http.StatusUnprocessableEntity, "photo_unreadable")
}

func TestDeletingAMessageDeletesItsFiles(t *testing.T) {
	f := startFamily(t)
	path := sendPhoto(f, testserver.CreateJPEG(t, 40, 30))

	f.dana.Delete(path).RequireSuccess()

	require.Empty(t, listFiles(t, f))
}

func TestOnlyUnusedUploadsExpire(t *testing.T) {
	f := startFamily(t)
	path := sendPhoto(f, testserver.CreateJPEG(t, 40, 30))
	f.dana.UploadPhoto(http.MethodPut, "/messages/"+uuid.NewString()+"/photo", testserver.CreateJPEG(t, 40, 30)).RequireSuccess()

	f.AdvanceTime(25 * time.Hour)
	f.RunJob("delete-unused-photos")

	require.Len(t, listFiles(t, f), 2)
	f.maya.Get(path + "/photo").RequireSuccess()
}
