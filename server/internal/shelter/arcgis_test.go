package shelter

import (
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/feed"
	"porchlight.app/server/internal/geo"
)

func formatFeature(id int, status string) string {
	return fmt.Sprintf(`{"geometry":{"coordinates":[-82,28]},"properties":{"shelter_id":%d,"shelter_status":%q}}`, id, status)
}

func readPages(t *testing.T, pageByOffset map[string]string) (shelterIDs []string, err error) {
	layer := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		fmt.Fprint(writer, pageByOffset[request.URL.Query().Get("resultOffset")])
	}))
	defer layer.Close()
	shelters, err := readShelters(t.Context(), feed.NewClient(""), layer.URL)
	return lo.Map(shelters, func(item Shelter, _ int) string { return item.ID }), err
}

func TestPagingContinuesThroughShortAndEmptyPages(t *testing.T) {
	shelterIDs, err := readPages(t, map[string]string{
		"0":    `{"exceededTransferLimit":true,"features":[` + formatFeature(1, "OPEN") + `]}`,
		"1":    `{"properties":{"exceededTransferLimit":true},"features":[]}`,
		"1001": `{"features":[` + formatFeature(1, "OPEN") + `,` + formatFeature(2, "OPEN") + `]}`,
	})

	require.NoError(t, err)
	require.Equal(t, []string{"1", "2"}, shelterIDs)
}

func TestErrorBodyOnALaterPageFailsTheWholeRead(t *testing.T) {
	_, err := readPages(t, map[string]string{
		"0": `{"exceededTransferLimit":true,"features":[` + formatFeature(1, "OPEN") + `]}`,
		"1": `{"error":{"code":400,"message":"Invalid query"}}`,
	})

	require.ErrorContains(t, err, "Invalid query")
	require.NotErrorIs(t, err, feed.ErrIncomplete)
}

func TestClosedAndFullSheltersAreOmitted(t *testing.T) {
	shelterIDs, err := readPages(t, map[string]string{
		"0": `{"features":[` + formatFeature(1, "CLOSED") + `,` + formatFeature(2, "FULL") + `,` + formatFeature(3, "Open") + `]}`,
	})

	require.NoError(t, err)
	require.Equal(t, []string{"3"}, shelterIDs)
}

func TestShelterWithoutGeometryDoesNotDiscardTheOthers(t *testing.T) {
	shelterIDs, err := readPages(t, map[string]string{"0": `{"features":[{"geometry":null},` + formatFeature(2, "OPEN") + `]}`})

	require.ErrorIs(t, err, feed.ErrIncomplete)
	require.Equal(t, []string{"2"}, shelterIDs)
}

func TestUpperCaseFieldNamesAreRead(t *testing.T) {
	actual, _, err := parseShelter([]byte(`{"geometry":{"coordinates":[-82,28]},"properties":{"SHELTER_ID":7,"SHELTER_NAME":"Oak School ",
		"ADDRESS":"1 Oak St","CITY":"Tampa","PET_ACCOMMODATIONS_CODE":" ","WHEELCHAIR_ACCESSIBLE":"YES","LATITUDE":null}}`))

	require.NoError(t, err)
	require.Equal(t, Shelter{ID: "7", Name: "Oak School", Address: "1 Oak St, Tampa", Point: geo.Point{Lat: 28, Lng: -82}, IsWheelchairAccessible: true}, actual)
}

func TestLayerURLBecomesAGeoJSONQuery(t *testing.T) {
	const query = "/FeatureServer/0/query?f=geojson&outFields=%2A&outSR=4326&resultOffset=5&resultRecordCount=1000&where="
	for layerURL, expected := range map[string]string{
		"/FeatureServer/0":  query + "1%3D1",
		"/FeatureServer/0/": query + "1%3D1",
		"/FeatureServer/0/query?where=state%3D%27FL%27&f=json": query + "state%3D%27FL%27",
	} {
		require.Equal(t, expected, lo.Must(buildPageURL(layerURL, 5)))
	}
}

func FuzzParseShelters(f *testing.F) {
	f.Add([]byte(`{"features":[` + formatFeature(1, "OPEN") + `]}`))
	f.Fuzz(func(t *testing.T, body []byte) {
		parsed, _ := parsePage(body)
		shelters, _ := parseShelters(parsed.Features)
		_, err := json.Marshal(shelters)
		require.NoError(t, err)
	})
}
