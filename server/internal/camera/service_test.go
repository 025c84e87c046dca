package camera_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/dev/fake"
	"porchlight.app/server/internal/app"
	"porchlight.app/server/internal/camera"
	"porchlight.app/server/internal/config"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/plan"
	"porchlight.app/server/internal/testserver"
)

const listPath = "/cameras?south=38&west=-78&north=39&east=-77"

func startWithCameras(t *testing.T, tier plan.Tier) *testserver.User {
	server, feed := testserver.StartWithRoadFeed(t)
	feed.PublishCameras(fake.Camera{Name: "Inside", Point: geo.Point{Lat: 38.9, Lng: -77.1}}, fake.Camera{Name: "Outside", Point: geo.Point{Lat: 40, Lng: -77.1}})
	user := server.CreateUser("Dana")
	server.SetTier(user, tier)
	return user
}

func getImage(user *testserver.User, viewIndex int) testserver.Response {
	cameraID := testserver.Decode[api.RoadCameraList](user.Get(listPath)).Cameras[0].ID
	return user.Get(fmt.Sprintf("/cameras/%s/views/%d", cameraID, viewIndex))
}

func TestFreeUserListsTheCamerasInView(t *testing.T) {
	t.Parallel()

	cameras := testserver.Decode[api.RoadCameraList](startWithCameras(t, plan.Free).Get(listPath)).Cameras

	require.Len(t, cameras, 1)
	assert.Equal(t, "Inside", cameras[0].Name)
	assert.Equal(t, []string{"Inbound", "Outbound"}, cameras[0].ViewNames)
}

func TestListOmitsTheFeedsKey(t *testing.T) {
	t.Parallel()

	response := startWithCameras(t, plan.Core).Get(listPath)

	response.RequireSuccess()
	assert.NotContains(t, string(response.Body), fake.CameraKey)
}

func TestLiveViewNeedsCore(t *testing.T) {
	t.Parallel()

	getImage(startWithCameras(t, plan.Free), 0).RequireError(http.StatusForbidden, "plan_required")
}

func TestCoreUserReceivesTheImageUncached(t *testing.T) {
	t.Parallel()

	response := getImage(startWithCameras(t, plan.Core), 1)

	assert.Equal(t, "image/png", response.Header.Get("Content-Type"))
	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestUnknownViewIsNotFound(t *testing.T) {
	t.Parallel()

	getImage(startWithCameras(t, plan.Core), 2).RequireError(http.StatusNotFound, "camera_not_found")
}

func TestResponseThatIsNoUsableImageIsNotRelayed(t *testing.T) {
	t.Parallel()
	for _, body := range []string{"<html>The key secret has expired", "GIF89a" + strings.Repeat("x", 2<<20)} {
		agency := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
			if request.URL.Path == "/image" {
				fmt.Fprint(writer, body)
				return
			}
			fmt.Fprintf(writer, `[{"Latitude": 38.9, "Longitude": -77.1, "Views": [{"Url": "http://%s/image?key=secret"}]}]`, request.Host)
		}))
		t.Cleanup(agency.Close)
		server := testserver.Start(t, func(settings *config.Config, _ *app.Dependencies) { settings.CamerasURL = agency.URL })
		server.RunJob(camera.RefreshJob)
		user := server.CreateUser("Dana")
		server.SetTier(user, plan.Core)

		response := getImage(user, 0)

		response.RequireError(http.StatusServiceUnavailable, "camera_image_unavailable")
		assert.NotContains(t, string(response.Body), "secret")
	}
}
