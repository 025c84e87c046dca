package fake

import (
	"archive/zip"
	"bytes"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/geo"
)

const (
	hurricaneHeadingDeg    = 315
	hurricaneSpeedMph      = 12
	hurricaneArrivalHours  = 31
	hurricaneForecastHours = 48
	hurricaneMetersPerHour = hurricaneSpeedMph * 1609.344
)

type issuedHurricane struct {
	id       string
	target   geo.Point
	issuedAt time.Time
}

// SetHurricane issues Hurricane Odette, whose center is forecast to cross target in 31 hours.
func (f *HazardFeed) SetHurricane(target geo.Point) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.hurricane = &issuedHurricane{id: uuid.NewString(), target: target, issuedAt: f.clock.Now().UTC().Truncate(time.Minute)}
}

// EncodeKMZ returns a KMZ archive whose document consists of placemarks.
func EncodeKMZ(placemarks string) []byte {
	var buffer bytes.Buffer
	archive := zip.NewWriter(&buffer)
	lo.Must(fmt.Fprintf(lo.Must(archive.Create("doc.kml")), "<kml><Document>%s</Document></kml>", placemarks))
	lo.Must0(archive.Close())
	return buffer.Bytes()
}

func (f *HazardFeed) serveCyclones(writer http.ResponseWriter, _ *http.Request) {
	storms := []jsonObject{}
	if f.hurricane != nil {
		center := f.hurricane.computeCenter(0)
		storms = append(storms, jsonObject{
			"id":               f.hurricane.id,
			"name":             "Odette",
			"classification":   "HU",
			"intensity":        "100",
			"latitudeNumeric":  center.Lat,
			"longitudeNumeric": center.Lng,
			"movementDir":      hurricaneHeadingDeg,
			"movementSpeed":    hurricaneSpeedMph,
			"lastUpdate":       f.hurricane.issuedAt,
			"trackCone":        jsonObject{"kmzFile": ConePath},
			"forecastTrack":    jsonObject{"kmzFile": TrackPath},
		})
	}
	writeFeedJSON(writer, jsonObject{"activeStorms": storms})
}

func (f *HazardFeed) serveKMZ(formatPlacemarks func(*issuedHurricane) string) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		if f.hurricane == nil {
			http.NotFound(writer, request)
			return
		}
		_, _ = writer.Write(EncodeKMZ(formatPlacemarks(f.hurricane))) // Fails only if the client has disconnected.
	}
}

func (h *issuedHurricane) computeCenter(forecastHour int) geo.Point {
	return geo.ComputeDestination(h.target, hurricaneHeadingDeg, float64(forecastHour-hurricaneArrivalHours)*hurricaneMetersPerHour)
}

// The cone joins a small half circle behind the storm to a large one beyond the last forecast.
func (h *issuedHurricane) formatCone() string {
	var tuples []string
	addHalfCircle := func(center geo.Point, startDeg int, radiusM float64) {
		for bearingDeg := startDeg; bearingDeg <= startDeg+180; bearingDeg += 10 {
			vertex := geo.ComputeDestination(center, float64(bearingDeg), radiusM)
			tuples = append(tuples, fmt.Sprintf("%.4f,%.4f,0", vertex.Lng, vertex.Lat))
		}
	}
	addHalfCircle(h.computeCenter(0), hurricaneHeadingDeg+90, 30_000)
	addHalfCircle(h.computeCenter(hurricaneForecastHours), hurricaneHeadingDeg-90, 150_000)
	return "<Placemark><Polygon><outerBoundaryIs><LinearRing><coordinates>" + strings.Join(append(tuples, tuples[0]), " ") +
		"</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark>"
}

func (h *issuedHurricane) formatTrack() string {
	var placemarks strings.Builder
	for forecastHour := 0; forecastHour <= hurricaneForecastHours; forecastHour += 12 {
		center := h.computeCenter(forecastHour)
		validTime := h.issuedAt.Add(time.Duration(forecastHour) * time.Hour).Format("3:04 PM MST January 02, 2006")
		fmt.Fprintf(&placemarks, "<Placemark><description>Valid at: %s</description><Point><coordinates>%.4f,%.4f,0</coordinates></Point></Placemark>",
			validTime, center.Lng, center.Lat)
	}
	return placemarks.String()
}
