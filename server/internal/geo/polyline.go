package geo

import "github.com/twpayne/go-polyline"

// EncodePolyline returns points in Google's encoded polyline format, with five decimal places.
func EncodePolyline(points []Point) string {
	coordinates := make([][]float64, len(points))
	for index, point := range points {
		coordinates[index] = []float64{point.Lat, point.Lng}
	}
	return string(polyline.EncodeCoords(coordinates))
}
