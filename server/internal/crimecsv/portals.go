package crimecsv

import "regexp"

// Columns names the columns of an export. Case, spaces and punctuation in a name are ignored.
type Columns struct {
	ID   string // Optional. Rows that share a value count once.
	Date string // When the incident occurred, with its time of day unless Time is set.
	Time string // Optional.
	Type string // Optional.
	Lat  string
	Lng  string
}

// The last two are listed so that their refusal names the real cause, not an unknown header.
var portals = []struct {
	name    string
	columns Columns
}{
	{"Boston", Columns{"INCIDENT_NUMBER", "OCCURRED_ON_DATE", "", "OFFENSE_DESCRIPTION", "Lat", "Long"}},
	{"Chicago", Columns{"Case Number", "Date", "", "Primary Type", "Latitude", "Longitude"}},
	{"Denver", Columns{"INCIDENT_ID", "FIRST_OCCURRENCE_DATE", "", "OFFENSE_CATEGORY_ID", "GEO_LAT", "GEO_LON"}},
	{"Los Angeles", Columns{"DR_NO", "DATE OCC", "TIME OCC", "Crm Cd Desc", "LAT", "LON"}},
	{"New York", Columns{"CMPLNT_NUM", "CMPLNT_FR_DT", "CMPLNT_FR_TM", "OFNS_DESC", "Latitude", "Longitude"}},
	{"Philadelphia", Columns{"dc_key", "dispatch_date", "dispatch_time", "text_general_code", "point_y", "point_x"}},
	{"San Francisco", Columns{"Incident Number", "Incident Datetime", "", "Incident Category", "Latitude", "Longitude"}},
	{"Seattle", Columns{"Report Number", "Offense Start DateTime", "", "Offense", "Latitude", "Longitude"}},
	{"Washington, DC", Columns{"CCN", "START_DATE", "", "OFFENSE", "LATITUDE", "LONGITUDE"}},
	{"St. Louis", Columns{"Complaint", "DateOccur", "", "Description", "YCoord", "XCoord"}},
	{"police.uk", Columns{"Crime ID", "Month", "", "Crime type", "Latitude", "Longitude"}},
}

// conventionalNames serve a file from no known portal, where a flag does not name the column.
var conventionalNames = [fieldCount][]string{
	idField:   {"case number", "case id", "incident number", "incident id", "id"},
	dateField: {"occurred at", "datetime", "date"},
	timeField: {"time"},
	typeField: {"offense", "offence", "category", "type"},
	latField:  {"latitude", "lat"},
	lngField:  {"longitude", "lng", "lon", "long"},
}

// Some departments publish every call that produced a report. Both patterns take lower case.
var (
	nonCrimePattern = regexp.MustCompile(`non\W*crim|not a crime|investigat|suspicious occ|warrant|case closure|courtesy report|service to|` +
		`\bsick\b|medical|^injury|sudden death|suicide|missing person|verbal dispute|landlord|` +
		`\blost\b|\bfound\b|misplaced|recovered|\btowed\b|accident|collision|` +
		`fire report|hazardous condition|(animal|harbor|aircraft) incident`)
	crimePattern = regexp.MustCompile(`hit.{1,5}run|leaving|homicide|assault|robbery|theft|burglary|arson|shooting|fraud`)
)

// "Accident, hit and run" and "Homicide investigation" are crimes despite their other words.
func isNonCrime(lowerType string) bool {
	return nonCrimePattern.MatchString(lowerType) && !crimePattern.MatchString(lowerType)
}
