package geocoding

import (
	"slices"
	"strings"

	"github.com/samber/lo"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/road"
)

const (
	maxDocumentTermCount = 32 // The width of a termMask.
	maxLocalityDistanceM = 3_000
	maxCityDistanceM     = 25_000
)

var (
	localityCategories = []string{"city", "town", "village", "hamlet", "suburb", "quarter", "neighbourhood"}
	// Other categories are shown and searched by their OpenStreetMap value.
	labelsByCategory = map[string]string{"fuel": "gas station", "police": "police station", "aerodrome": "airport"}
)

// Kind says what a Result is.
type Kind string

// The kinds of Result.
const (
	KindPlace        Kind = "place"
	KindArea         Kind = "area"
	KindAddress      Kind = "address"
	KindStreet       Kind = "street"
	KindIntersection Kind = "intersection"
)

// Result is a search result, with its text as users see it.
type Result struct {
	Kind   Kind
	Name   string
	Detail string // Tells results with one name apart; may be empty.
	geo.Point
}

// termMask has one bit per element of document.termIDs.
type termMask uint32

type document struct {
	Result
	termIDs         []int32  // The words of the name, then those of the context.
	nameMask        termMask // The words of the name.
	distinctiveMask termMask // The words of the name other than street types and directions.
	requiredMask    termMask // The words that a query must contain.
	categoryMask    termMask // The words of a place's category.
}

// Index holds a region's places, addresses, streets and intersections. It is immutable and safe
// for concurrent use.
type Index struct {
	documents          []document
	vocabulary         vocabulary
	localities         pointTree
	cities             pointTree
	addressIDsByStreet map[string][]int32 // Indexes into documents, by abbreviated name.
	// A business is not a label: GPS error would put someone who walks past a bar inside it.
	labels pointTree
}

// NewIndex indexes entries, and the streets and intersections of ways.
func NewIndex(ways []road.Way, entries []Entry) *Index {
	index := &Index{
		vocabulary:         vocabulary{termIDByWord: map[string]int32{}},
		localities:         indexCategories(entries, localityCategories...),
		cities:             indexCategories(entries, "city"),
		addressIDsByStreet: map[string][]int32{},
	}
	for _, entry := range entries {
		index.addEntry(entry)
	}
	index.addStreets(ways)
	index.labels = newPointTree(lo.FilterMap(index.documents, func(item document, _ int) (namedPoint, bool) {
		return namedPoint{item.Point, item.Name}, item.Kind != KindPlace && item.Kind != KindArea
	}))
	return index
}

func indexCategories(entries []Entry, categories ...string) pointTree {
	return newPointTree(lo.FilterMap(entries, func(entry Entry, _ int) (namedPoint, bool) {
		return namedPoint{entry.Point, entry.Name}, slices.Contains(categories, entry.Category)
	}))
}

func (i *Index) findLocality(point geo.Point) string {
	nearest, _ := i.localities.findNearest(point, maxLocalityDistanceM)
	return nearest.name
}

func (i *Index) addEntry(entry Entry) {
	locality, address := entry.Locality, ""
	if locality == "" {
		locality = i.findLocality(entry.Point)
	}
	if entry.HouseNumber != "" {
		street := AbbreviateStreet(entry.Street)
		address = entry.HouseNumber + " " + street
		i.addressIDsByStreet[street] = append(i.addressIDsByStreet[street], int32(len(i.documents)))
		i.addDocument(Result{Kind: KindAddress, Name: address, Detail: locality, Point: entry.Point}, "", locality, entry.HouseNumber+" "+entry.Street)
	}
	if entry.Name == "" {
		return
	}
	if slices.Contains(localityCategories, entry.Category) {
		i.addDocument(Result{Kind: KindArea, Name: entry.Name, Detail: "Area", Point: entry.Point}, "", entry.Locality, entry.Name)
		return
	}
	category := lo.Capitalize(lo.CoalesceOrEmpty(labelsByCategory[entry.Category], strings.ReplaceAll(entry.Category, "_", " ")))
	detail := strings.Join(lo.Compact([]string{category, lo.CoalesceOrEmpty(address, locality)}), " · ")
	i.addDocument(Result{Kind: KindPlace, Name: entry.Name, Detail: detail, Point: entry.Point}, category, entry.Street+" "+locality, entry.Name)
}

// addDocument takes one name, or the two of an intersection. The words of category and
// context, and the nearest city, narrow a search.
func (i *Index) addDocument(result Result, category, context string, names ...string) {
	added := document{Result: result}
	appendWord := func(word string) termMask {
		if len(added.termIDs) == maxDocumentTermCount {
			return 0
		}
		added.termIDs = append(added.termIDs, i.vocabulary.addWord(word, int32(len(i.documents))))
		return 1 << (len(added.termIDs) - 1)
	}
	for _, name := range names {
		var nameMask, distinctiveMask termMask
		for _, word := range splitWords(name) {
			bit := appendWord(word)
			nameMask |= bit
			if !genericWords[word] {
				distinctiveMask |= bit
			}
		}
		if distinctiveMask == 0 {
			distinctiveMask = nameMask
		}
		added.nameMask |= nameMask
		added.distinctiveMask |= distinctiveMask
		// A query for a street must not list each house and corner on it. The lowest distinctive bit is
		// the house number, or the first word of the street's own name.
		if result.Kind == KindAddress || result.Kind == KindIntersection {
			added.requiredMask |= distinctiveMask & -distinctiveMask
		}
	}
	for _, word := range splitWords(category) {
		added.categoryMask |= appendWord(word)
	}
	if city, _ := i.cities.findNearest(result.Point, maxCityDistanceM); !strings.Contains(context, city.name) {
		context += " " + city.name
	}
	for _, word := range splitWords(context) {
		appendWord(word)
	}
	i.documents = append(i.documents, added)
}
