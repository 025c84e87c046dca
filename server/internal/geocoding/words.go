package geocoding

import (
	"maps"
	"slices"
	"strings"
	"unicode"

	"porchlight.app/server/internal/textutil"
)

var (
	streetTypeAbbreviations = map[string]string{
		"Street": "St", "Avenue": "Ave", "Road": "Rd", "Boulevard": "Blvd", "Drive": "Dr", "Lane": "Ln",
		"Place": "Pl", "Court": "Ct", "Terrace": "Ter", "Circle": "Cir", "Parkway": "Pkwy", "Highway": "Hwy",
		"Freeway": "Fwy", "Expressway": "Expy", "Square": "Sq", "Trail": "Trl", "Alley": "Aly", "Plaza": "Plz",
	}
	directionAbbreviations = map[string]string{
		"North": "N", "South": "S", "East": "E", "West": "W",
		"Northeast": "NE", "Northwest": "NW", "Southeast": "SE", "Southwest": "SW",
	}
	abbreviatedDirections = slices.Collect(maps.Values(directionAbbreviations))
	otherSynonyms         = [][2]string{
		{"avenue", "av"},
		{"terrace", "terr"},
		{"saint", "st"},
		{"mount", "mt"},
		{"fort", "ft"},
		{"junior", "jr"},
		{"doctor", "dr"},
		{"heights", "hts"},
		{"center", "ctr"},
		{"center", "centre"},
		{"theater", "theatre"},
		{"supermarket", "grocery"},
		{"first", "1st"},
		{"second", "2nd"},
		{"third", "3rd"},
		{"fourth", "4th"},
		{"fifth", "5th"},
		{"sixth", "6th"},
		{"seventh", "7th"},
		{"eighth", "8th"},
		{"ninth", "9th"},
		{"tenth", "10th"},
		{"eleventh", "11th"},
		{"twelfth", "12th"},
		{"thirteenth", "13th"},
		{"fourteenth", "14th"},
		{"fifteenth", "15th"},
		{"sixteenth", "16th"},
		{"seventeenth", "17th"},
		{"eighteenth", "18th"},
		{"nineteenth", "19th"},
		{"twentieth", "20th"},
	}
	// People add "DC" to a search as they would a city, but few names in Washington have it.
	stopWords = []string{"and", "at", "of", "the", "dc"}

	genericWords, synonymsByWord = buildWordTables()
	// "Zeke's" is typed as "zekes", and "N.W." as "nw".
	punctuationRemover = strings.NewReplacer("'", "", "’", "", ".", "")
)

func buildWordTables() (generic map[string]bool, synonyms map[string][]string) {
	generic, synonyms = map[string]bool{}, map[string][]string{}
	pairs := slices.Clone(otherSynonyms)
	abbreviations := maps.Clone(streetTypeAbbreviations)
	maps.Copy(abbreviations, directionAbbreviations)
	for word, abbreviation := range abbreviations {
		word, abbreviation = strings.ToLower(word), strings.ToLower(abbreviation)
		// A single letter can be a street's own name, as in "N Street".
		generic[word], generic[abbreviation] = true, len(abbreviation) > 1
		pairs = append(pairs, [2]string{word, abbreviation})
	}
	for _, pair := range pairs {
		synonyms[pair[0]] = append(synonyms[pair[0]], pair[1])
		synonyms[pair[1]] = append(synonyms[pair[1]], pair[0])
	}
	return generic, synonyms
}

// splitWords folds text and drops its stop words, unless it has no other words.
func splitWords(text string) []string {
	words := strings.FieldsFunc(punctuationRemover.Replace(textutil.FoldForSearch(text)), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
	isStopWord := func(word string) bool { return slices.Contains(stopWords, word) }
	if significantWords := slices.DeleteFunc(slices.Clone(words), isStopWord); len(significantWords) > 0 {
		return significantWords
	}
	return words
}

// AbbreviateStreet writes a street name as on a sign: "14th Street Northwest" becomes "14th St NW".
func AbbreviateStreet(name string) string {
	words := strings.Fields(name)
	lastIndex := len(words) - 1
	if lastIndex > 0 && slices.Contains(abbreviatedDirections, words[lastIndex]) {
		lastIndex--
	}
	for _, abbreviations := range []map[string]string{directionAbbreviations, streetTypeAbbreviations} {
		if lastIndex > 0 && abbreviations[words[lastIndex]] != "" {
			words[lastIndex] = abbreviations[words[lastIndex]]
			lastIndex--
		}
	}
	// In "North Street" the direction is the name itself.
	if lastIndex > 0 && directionAbbreviations[words[0]] != "" {
		words[0] = directionAbbreviations[words[0]]
	}
	return strings.Join(words, " ")
}

// TrimDirections abbreviates name and drops its directions: "East Broadway Boulevard" becomes "Broadway Blvd".
func TrimDirections(name string) string {
	words := strings.Fields(AbbreviateStreet(name))
	// In "E St" and "Avenue E" the letter is the name itself.
	if len(words) > 2 && slices.Contains(abbreviatedDirections, words[len(words)-1]) {
		words = words[:len(words)-1]
	}
	if len(words) > 2 && slices.Contains(abbreviatedDirections, words[0]) {
		words = words[1:]
	}
	return strings.Join(words, " ")
}
