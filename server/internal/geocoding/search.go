package geocoding

import (
	"cmp"
	"math"
	"math/bits"
	"slices"

	"porchlight.app/server/internal/geo"
)

// A rank is the mean match quality of the query's words (0 to 1), adjusted by these weights.
const (
	contextWeight = 0.8 // A word in the name counts for more than one in the category or the city.
	// Added in proportion to the share of the name that the query contains.
	nameCoverageWeight = 0.15
	// Subtracted each time the distance doubles, so the nearest of similar names comes first.
	distanceWeight  = 0.02
	distanceScaleM  = 500
	minMatchedShare = 0.5
)

// search offers the documents that match every word to ranking. With allowsExtraWords it also
// offers those whose name is only a part of the query, as in "12 Oak St, Apt 4, Springfield IL".
func (i *Index) search(words []string, origin *geo.Point, allowsExtraWords bool, ranking *ranking) {
	queryWords := make([]queryWord, len(words))
	for wordIndex, word := range words {
		queryWords[wordIndex] = i.vocabulary.matchWord(word, wordIndex == len(words)-1)
	}
	candidateWords := queryWords
	if !allowsExtraWords {
		rarestWord := slices.MinFunc(queryWords, func(a, b queryWord) int { return cmp.Compare(a.documentCount, b.documentCount) })
		candidateWords = []queryWord{rarestWord}
	}
	for documentID, isCandidate := range i.markDocuments(candidateWords) {
		if !isCandidate {
			continue
		}
		candidate := &i.documents[documentID]
		rank, isMatch := candidate.computeTextRank(queryWords, allowsExtraWords)
		if !isMatch || !ranking.acceptsRank(rank) {
			continue
		}
		if origin != nil {
			rank -= distanceWeight * math.Log2(1+geo.ComputeDistanceM(*origin, candidate.Point)/distanceScaleM)
		}
		ranking.addResult(rankedResult{candidate.Result, rank, i})
	}
}

// markDocuments reports, by document ID, whether the document matches any of words.
func (i *Index) markDocuments(words []queryWord) []bool {
	isMarked := make([]bool, len(i.documents))
	for _, word := range words {
		for _, termID := range word.termIDs {
			for _, documentID := range i.vocabulary.terms[termID].documentIDs {
				isMarked[documentID] = true
			}
		}
	}
	return isMarked
}

func (d *document) computeTextRank(words []queryWord, allowsExtraWords bool) (rank float64, isMatch bool) {
	if allowsExtraWords && !d.matchesFirstDistinctiveTerm(words) {
		return 0, false
	}
	var matchedMask termMask
	var qualitySum float64
	for wordIndex := range words {
		bit, quality := d.findBestTerm(&words[wordIndex], matchedMask)
		if bit == 0 && !allowsExtraWords {
			return 0, false
		}
		matchedMask |= bit
		qualitySum += quality
	}
	requiredMask := d.requiredMask
	if allowsExtraWords {
		requiredMask |= d.distinctiveMask
	}
	if matchedMask&requiredMask != requiredMask || matchedMask.countTerms() < minMatchedShare*float64(len(words)) {
		return 0, false
	}
	// "Pharmacy" finds places by category, but a city's name must not list its streets.
	if matchedMask&d.nameMask == 0 && d.Kind != KindPlace {
		return 0, false
	}
	// "Police" asks for the nearest station, not for a mural with that word in its title.
	if d.matchesCategory(words) {
		return 1 + nameCoverageWeight, true
	}
	nameCoverage := (matchedMask & d.nameMask).countTerms() / d.nameMask.countTerms()
	return qualitySum/float64(len(words)) + nameCoverageWeight*nameCoverage, true
}

// matchesFirstDistinctiveTerm cheaply rules out most of the documents that share only "St" with a query.
func (d *document) matchesFirstDistinctiveTerm(words []queryWord) bool {
	for wordIndex := range words {
		if d.findBestQuality(d.distinctiveMask&-d.distinctiveMask, &words[wordIndex]) != noMatch {
			return true
		}
	}
	return false
}

func (d *document) matchesCategory(words []queryWord) bool {
	for wordIndex := range words {
		if d.findBestQuality(d.categoryMask, &words[wordIndex]) < synonymMatch {
			return false
		}
	}
	return true
}

func (d *document) findBestQuality(mask termMask, word *queryWord) (best matchQuality) {
	for ; mask != 0; mask &= mask - 1 {
		best = max(best, word.qualityByTermID[d.termIDs[bits.TrailingZeros32(uint32(mask))]])
	}
	return best
}

// findBestTerm returns the term outside usedMask that word matches best, with a quality of 0 to 1.
func (d *document) findBestTerm(word *queryWord, usedMask termMask) (bestBit termMask, bestQuality float64) {
	for termIndex, termID := range d.termIDs {
		bit := termMask(1) << termIndex
		if word.qualityByTermID[termID] == noMatch || usedMask&bit != 0 {
			continue
		}
		quality := float64(word.qualityByTermID[termID]) / float64(exactMatch)
		if d.nameMask&bit == 0 {
			quality *= contextWeight
		}
		if quality > bestQuality {
			bestBit, bestQuality = bit, quality
		}
	}
	return bestBit, bestQuality
}

func (m termMask) countTerms() float64 {
	return float64(bits.OnesCount32(uint32(m)))
}
