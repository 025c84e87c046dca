package hazard

// The tests of these parsers need dev/fake, which depends on this package.
var (
	ParseCone          = parseCone
	ParseForecast      = parseForecast
	ParseCycloneRecord = parseCycloneRecord
	ConvertCyclone     = convertCyclone
)
