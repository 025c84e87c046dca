package geo

// Waypoint is an end of a drive, with the name that the user knows it by.
type Waypoint struct {
	Name string
	Point
}
