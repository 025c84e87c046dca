package hazard

import (
	"archive/zip"
	"bytes"
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"math"
	"path"
	"regexp"
	"slices"
	"strings"
	"time"

	"github.com/paulmach/orb"
	"github.com/samber/lo"

	"porchlight.app/server/internal/area"
	"porchlight.app/server/internal/geo"
)

// maxKMZBytes limits both an archive and its document. Real ones are under 100 KB.
const maxKMZBytes = 4 << 20

// Forecast times exist only in HTML, as in "Valid at: 8:00 AM HST September 01, 2024".
var validTimePattern = regexp.MustCompile(`Valid at:\s*(\d{1,2}:\d{2} [AP]M)\s+([A-Z]{3,4})\s+([A-Za-z]+ \d{1,2}, \d{4})`)

// time.Parse gives an abbreviation that the local zone lacks the offset 0.
var utcOffsetHoursByAbbreviation = map[string]int{
	"UTC": 0, "GMT": 0, "CVT": -1, "ADT": -3, "AST": -4, "EDT": -4, "EST": -5, "CDT": -5, "CST": -6,
	"MDT": -6, "MST": -7, "PDT": -7, "PST": -8, "HST": -10, "SST": -11,
}

type placemark struct {
	Description string   `xml:"description"`
	Point       string   `xml:"Point>coordinates"`
	Rings       []string `xml:"Polygon>outerBoundaryIs>LinearRing>coordinates"`
	PartRings   []string `xml:"MultiGeometry>Polygon>outerBoundaryIs>LinearRing>coordinates"`
}

func parseCone(archive []byte) (orb.MultiPolygon, error) {
	placemarks, err := parsePlacemarks(archive)
	if err != nil {
		return nil, err
	}
	var polygons orb.MultiPolygon
	for _, mark := range placemarks {
		for _, coordinates := range slices.Concat(mark.Rings, mark.PartRings) {
			ring, err := parseKMLCoordinates(coordinates)
			if err != nil {
				return nil, err
			}
			polygons = append(polygons, orb.Polygon{ring})
		}
	}
	return area.Normalize(polygons)
}

func parseForecast(archive []byte) ([]TrackPoint, error) {
	placemarks, err := parsePlacemarks(archive)
	if err != nil {
		return nil, err
	}
	var forecast []TrackPoint
	for _, mark := range placemarks {
		points, err := parseKMLCoordinates(mark.Point)
		if err != nil {
			return nil, err
		}
		if len(points) == 0 {
			continue // A line that joins the points.
		}
		validTime, err := parseValidTime(mark.Description)
		if err != nil {
			return nil, err
		}
		center := geo.Point{Lat: points[0].Lat(), Lng: math.Remainder(points[0].Lon(), 360)}
		forecast = append(forecast, TrackPoint{Point: center, At: validTime})
	}
	slices.SortStableFunc(forecast, func(first, second TrackPoint) int { return first.At.Compare(second.At) })
	return forecast, nil
}

func parseValidTime(description string) (time.Time, error) {
	match := validTimePattern.FindStringSubmatch(description)
	if match == nil {
		return time.Time{}, errors.New(`a forecast point has no "Valid at" time`)
	}
	offsetHours, ok := utcOffsetHoursByAbbreviation[match[2]]
	if !ok {
		return time.Time{}, fmt.Errorf("a forecast point has the unknown time zone %q", match[2])
	}
	validTime, err := time.ParseInLocation("3:04 PM January 2, 2006", match[1]+" "+match[3], time.FixedZone(match[2], offsetHours*3600))
	return validTime.UTC(), err
}

func parseKMLCoordinates(coordinates string) ([]orb.Point, error) {
	var points []orb.Point
	for tuple := range strings.FieldsSeq(coordinates) {
		lng, lat, err := parseNumberPair(tuple)
		if err != nil || !area.IsInDegrees(orb.Point{lng, lat}) {
			return nil, fmt.Errorf("the KML tuple %.40q is not longitude,latitude", tuple)
		}
		points = append(points, orb.Point{lng, lat})
	}
	return points, nil
}

// parsePlacemarks returns the placemarks of the archive's document, at any depth.
func parsePlacemarks(archive []byte) ([]placemark, error) {
	document, err := openKMLDocument(archive)
	if err != nil {
		return nil, fmt.Errorf("open the KMZ archive: %w", err)
	}
	defer document.Close()
	decoder := xml.NewDecoder(io.LimitReader(document, maxKMZBytes))
	var placemarks []placemark
	for {
		token, err := decoder.Token()
		if errors.Is(err, io.EOF) {
			return placemarks, nil
		}
		if start, ok := token.(xml.StartElement); ok && start.Name.Local == "Placemark" {
			var mark placemark
			err = decoder.DecodeElement(&mark, &start)
			placemarks = append(placemarks, mark)
		}
		if err != nil {
			return nil, fmt.Errorf("parse the KML document: %w", err)
		}
	}
}

func openKMLDocument(archive []byte) (io.ReadCloser, error) {
	reader, err := zip.NewReader(bytes.NewReader(archive), int64(len(archive)))
	if err != nil {
		return nil, err
	}
	file, ok := lo.Find(reader.File, func(file *zip.File) bool { return strings.EqualFold(path.Ext(file.Name), ".kml") })
	if !ok {
		return nil, errors.New("it has no .kml file")
	}
	return file.Open()
}
