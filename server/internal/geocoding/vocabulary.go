package geocoding

import (
	"slices"
	"strings"
	"unicode"
)

// matchQuality says how well a query word matches an indexed word, in percent.
type matchQuality uint8

const (
	noMatch      matchQuality = 0
	typoMatch    matchQuality = 60
	prefixMatch  matchQuality = 80
	synonymMatch matchQuality = 98
	exactMatch   matchQuality = 100
)

const (
	minAbbreviationLength = 3 // "Conn Ave", "Landstr."
	minTypoLength         = 4
	minTwoTyposLength     = 8
)

var ordinalSuffixes = []string{"st", "nd", "rd", "th"}

type term struct {
	word        string
	characters  []rune
	documentIDs []int32 // Ascending.
}

// vocabulary is an inverted index. A city has some 20,000 terms, few enough to scan for typos.
type vocabulary struct {
	terms            []term
	termIDByWord     map[string]int32
	termIDsByInitial [256][]int32 // By the first byte of the word.
}

func (v *vocabulary) addWord(word string, documentID int32) (termID int32) {
	termID, isKnown := v.termIDByWord[word]
	if !isKnown {
		termID = int32(len(v.terms))
		v.termIDByWord[word] = termID
		v.termIDsByInitial[word[0]] = append(v.termIDsByInitial[word[0]], termID)
		v.terms = append(v.terms, term{word: word, characters: []rune(word)})
	}
	v.terms[termID].documentIDs = append(v.terms[termID].documentIDs, documentID)
	return termID
}

// queryWord is a word of a query with the terms that it matches.
type queryWord struct {
	qualityByTermID []matchQuality
	termIDs         []int32
	documentCount   int
}

// matchWord treats the last word of a query as unfinished.
func (v *vocabulary) matchWord(word string, isLast bool) queryWord {
	result := queryWord{qualityByTermID: make([]matchQuality, len(v.terms))}
	characters, synonyms := []rune(word), synonymsByWord[word]
	// A house number that differs by one digit is another house.
	isNumber := unicode.IsDigit(characters[0])
	allowsPrefix := isLast || (!isNumber && len(synonyms) == 0 && len(characters) >= minAbbreviationLength)
	maxEditCount := 0
	if !isNumber && len(characters) >= minTwoTyposLength {
		maxEditCount = 2
	} else if !isNumber && len(characters) >= minTypoLength {
		maxEditCount = 1
	}

	addMatch := func(termID int32, quality matchQuality) {
		if result.qualityByTermID[termID] == noMatch {
			result.termIDs = append(result.termIDs, termID)
			result.documentCount += len(v.terms[termID].documentIDs)
		}
		result.qualityByTermID[termID] = max(result.qualityByTermID[termID], quality)
	}
	for _, termID := range v.termIDsByInitial[word[0]] {
		switch suffix, hasPrefix := strings.CutPrefix(v.terms[termID].word, word); {
		case hasPrefix && suffix == "":
			addMatch(termID, exactMatch)
		case hasPrefix && isNumber && slices.Contains(ordinalSuffixes, suffix):
			addMatch(termID, synonymMatch)
		case hasPrefix && allowsPrefix:
			addMatch(termID, prefixMatch)
		}
	}
	for _, synonym := range synonyms {
		if termID, isKnown := v.termIDByWord[synonym]; isKnown {
			addMatch(termID, synonymMatch)
		}
	}
	// "Northeast" is two edits from "Northwest", but no typo.
	if maxEditCount == 0 || len(synonyms) > 0 {
		return result
	}
	for termID := range v.terms {
		if isWithinEdits(characters, v.terms[termID].characters, maxEditCount) {
			addMatch(int32(termID), typoMatch)
		}
	}
	return result
}

// isWithinEdits counts an insertion, a deletion, a substitution or a transposition as one edit.
func isWithinEdits(a, b []rune, maxEditCount int) bool {
	if max(len(a)-len(b), len(b)-len(a)) > maxEditCount {
		return false
	}
	for len(a) > 0 && len(b) > 0 && a[0] == b[0] {
		a, b = a[1:], b[1:]
	}
	if len(a) == 0 || len(b) == 0 {
		return true
	}
	if maxEditCount == 0 {
		return false
	}
	isTransposed := len(a) > 1 && len(b) > 1 && a[0] == b[1] && a[1] == b[0]
	return isWithinEdits(a[1:], b, maxEditCount-1) ||
		isWithinEdits(a, b[1:], maxEditCount-1) ||
		isWithinEdits(a[1:], b[1:], maxEditCount-1) ||
		(isTransposed && isWithinEdits(a[2:], b[2:], maxEditCount-1))
}
