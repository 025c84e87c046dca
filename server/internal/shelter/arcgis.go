package shelter

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"net/url"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/samber/lo"

	"porchlight.app/server/internal/feed"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/textutil"
)

const (
	pageSize      = 1000
	maxPageCount  = 50
	maxPageBytes  = 16 << 20
	maxTextLength = 120
)

var (
	layerPathPattern = regexp.MustCompile(`/(Feature|Map)Server/\d+/?$`)
	petsAllowedCodes = []string{"YES", "COHABIT", "ONSITE"}
)

type transferLimit struct{ ExceededTransferLimit bool }

// ArcGIS reports the transfer limit at the top level or under properties.
type page struct {
	transferLimit
	Properties transferLimit
	Features   []json.RawMessage
	Error      struct{ Message string }
}

// encoding/json ignores case, so the tags also match the upper-case names of older responses.
type shelterFeature struct {
	Geometry   struct{ Coordinates []float64 }
	Properties struct {
		ID                   json.Number `json:"shelter_id"`
		Name                 string      `json:"shelter_name"`
		Status               string      `json:"shelter_status"`
		Address              string      `json:"address"`
		City                 string      `json:"city"`
		PetCode              string      `json:"pet_accommodations_code"`
		WheelchairAccessible string      `json:"wheelchair_accessible"`
	}
}

func readShelters(ctx context.Context, client *feed.Client, layerURL string) ([]Shelter, error) {
	var features []json.RawMessage
	offset := 0
	for range maxPageCount {
		current, err := fetchPage(ctx, client, layerURL, offset)
		if err != nil {
			return nil, fmt.Errorf("read shelters at resultOffset %d: %w", offset, err)
		}
		features = append(features, current.Features...)
		if !current.ExceededTransferLimit && !current.Properties.ExceededTransferLimit {
			return parseShelters(features)
		}
		// A layer can cap pages below pageSize, and an empty page is not necessarily the last.
		offset += cmp.Or(len(current.Features), pageSize)
	}
	return nil, fmt.Errorf("read shelters: exceededTransferLimit is still set after %d pages", maxPageCount)
}

func fetchPage(ctx context.Context, client *feed.Client, layerURL string, offset int) (page, error) {
	pageURL, err := buildPageURL(layerURL, offset)
	if err != nil {
		return page{}, err
	}
	body, err := client.Fetch(ctx, pageURL, maxPageBytes)
	if err != nil {
		return page{}, err
	}
	return parsePage(body)
}

// buildPageURL accepts the address of a layer or of its query endpoint, and keeps a where clause.
func buildPageURL(layerURL string, offset int) (string, error) {
	address, err := url.Parse(layerURL)
	if err != nil {
		return "", fmt.Errorf("parse SHELTERS_URL: %w", errors.Unwrap(err))
	}
	if layerPathPattern.MatchString(address.Path) {
		address = address.JoinPath("query")
	}
	query := address.Query()
	query.Set("where", cmp.Or(query.Get("where"), "1=1"))
	query.Set("outFields", "*")
	query.Set("outSR", "4326")
	query.Set("f", "geojson")
	query.Set("resultOffset", strconv.Itoa(offset))
	query.Set("resultRecordCount", strconv.Itoa(pageSize))
	address.RawQuery = query.Encode()
	return address.String(), nil
}

// ArcGIS sends errors with HTTP status 200.
func parsePage(body []byte) (page, error) {
	var parsed page
	if err := json.Unmarshal(body, &parsed); err != nil {
		return page{}, err
	}
	if parsed.Features == nil {
		return page{}, fmt.Errorf(`the response has no "features" array; error.message is %.200q`, parsed.Error.Message)
	}
	return parsed, nil
}

func parseShelters(features []json.RawMessage) ([]Shelter, error) {
	var shelters []Shelter
	var lastFailure error
	for index, encoded := range features {
		parsed, isOpen, err := parseShelter(encoded)
		if err != nil {
			lastFailure = fmt.Errorf("parse the shelter at index %d: %w", index, err)
		} else if isOpen {
			shelters = append(shelters, parsed)
		}
	}
	if lastFailure != nil && len(shelters) > 0 {
		lastFailure = fmt.Errorf("%w: %w", feed.ErrIncomplete, lastFailure)
	}
	return lo.UniqBy(shelters, func(item Shelter) string { return item.ID }), lastFailure
}

func parseShelter(encoded json.RawMessage) (parsed Shelter, isOpen bool, err error) {
	var feature shelterFeature
	if err := json.Unmarshal(encoded, &feature); err != nil {
		return Shelter{}, false, err
	}
	coordinates, properties := feature.Geometry.Coordinates, feature.Properties
	if len(coordinates) < 2 || math.Abs(coordinates[0]) > 180 || math.Abs(coordinates[1]) > 90 {
		return Shelter{}, false, errors.New("the geometry is not a point in degrees")
	}
	status := normalizeCode(properties.Status)
	return Shelter{
		ID:                     cmp.Or(properties.ID.String(), fmt.Sprint(coordinates[0], ",", coordinates[1])),
		Name:                   cmp.Or(cleanText(properties.Name), "Emergency shelter"),
		Address:                strings.Join(lo.Compact([]string{cleanText(properties.Address), cleanText(properties.City)}), ", "),
		Point:                  geo.Point{Lat: coordinates[1], Lng: coordinates[0]},
		AllowsPets:             slices.Contains(petsAllowedCodes, normalizeCode(properties.PetCode)),
		IsWheelchairAccessible: normalizeCode(properties.WheelchairAccessible) == "YES",
	}, status == "OPEN" || status == "", nil
}

func normalizeCode(code string) string {
	return strings.ToUpper(strings.TrimSpace(code))
}

func cleanText(text string) string {
	return lo.Ellipsis(textutil.CollapseSpaces(text), maxTextLength)
}
