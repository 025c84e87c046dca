// Package textutil normalizes text that users typed.
package textutil

import (
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

// CollapseSpaces trims text and reduces each run of white space, line breaks included, to a space.
func CollapseSpaces(text string) string {
	return strings.Join(strings.Fields(text), " ")
}

// NormalizePairingCode keeps the letters, in upper case, and the digits of a device's pairing code.
func NormalizePairingCode(code string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToUpper(character)
		}
		return -1
	}, code)
}

// FoldForSearch removes case and accents, so that "Städtle" matches "stadtle".
func FoldForSearch(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Mn, character) {
			return -1
		}
		return character
	}, cases.Fold().String(norm.NFKD.String(text)))
}
