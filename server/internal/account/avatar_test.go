package account_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"net/http"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/testserver"
)

func uploadAvatar(t *testing.T, user *testserver.User) (avatarURL string) {
	user.UploadPhoto(http.MethodPut, "/me/avatar", testserver.CreateJPEG(t, 600, 400)).RequireSuccess()
	return *getProfile(user).AvatarURL
}

func listStoredFiles(t *testing.T, server *testserver.Server) []string {
	paths, err := filepath.Glob(filepath.Join(server.Config.UploadDirectory, "*", "*"))
	require.NoError(t, err)
	return paths
}

func TestCircleMemberDownloadsASquareAvatar(t *testing.T) {
	t.Parallel()
	parent, teen := testserver.Start(t).CreateFamily()

	header, err := jpeg.DecodeConfig(bytes.NewReader(teen.Get(uploadAvatar(t, parent)).Body))

	require.NoError(t, err)
	require.Equal(t, image.Pt(384, 384), image.Pt(header.Width, header.Height))
}

func TestAvatarIsUnavailableOutsideTheCircle(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	avatarURL := uploadAvatar(t, server.CreateUser("Dana"))

	server.CreateUser("Sam").Get(avatarURL).RequireError(http.StatusNotFound, "file_not_found")
	server.NewClient().Get(avatarURL).RequireError(http.StatusUnauthorized, "invalid_session")
}

func TestReplacingAnAvatarDeletesThePreviousFile(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Dana")
	uploadAvatar(t, user)

	uploadAvatar(t, user)

	require.Len(t, listStoredFiles(t, server), 1)
}

func TestDeletingAnAvatarRemovesItsURLAndFile(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Dana")
	uploadAvatar(t, user)

	user.Delete("/me/avatar").RequireSuccess()

	require.Nil(t, getProfile(user).AvatarURL)
	require.Empty(t, listStoredFiles(t, server))
}

func TestUnreadableUploadKeepsThePreviousAvatar(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser("Dana")
	avatarURL := uploadAvatar(t, user)

	user.UploadPhoto(http.MethodPut, "/me/avatar", []byte("not an image")).RequireError(http.StatusUnprocessableEntity, "photo_unreadable")

	user.Get(avatarURL).RequireSuccess()
}
