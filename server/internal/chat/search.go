package chat

import (
	"context"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/textutil"
)

const (
	maxSearchResults = 50
	maxWordLength    = 40
)

// An emoji, or a character of a script without spaces, is a word by itself. No word contains a
// quote or a backslash, so a quoted word is a literal in a tsvector and in a tsquery.
var wordPattern = regexp.MustCompile(`[\p{So}\p{Han}\p{Hiragana}\p{Katakana}]|[^\pZ\pP\pS\pC\p{Han}\p{Hiragana}\p{Katakana}]+`)

// SearchMessages returns the newest messages of userID's threads in which each word of text starts a word.
func (s *Service) SearchMessages(ctx context.Context, userID uuid.UUID, text string) ([]Message, error) {
	threads, err := s.store.listThreads(ctx, userID)
	if err != nil {
		return nil, err
	}
	var results []Message
	for _, thread := range threads {
		lexemes := buildLexemes(thread.ID, text)
		if len(lexemes) == 0 || thread.LastSequence == thread.JoinSequence {
			continue
		}
		matches, err := s.store.searchThread(ctx, thread, strings.Join(lexemes, ":* & ")+":*")
		if err != nil {
			return nil, err
		}
		results = append(results, thread.attachReaders(matches)...)
	}
	slices.SortStableFunc(results, func(a, b Message) int { return b.SentAt.Compare(a.SentAt) })
	return lo.Slice(results, 0, maxSearchResults), nil
}

func buildSearchTerms(message Message) string {
	address := lo.FromPtr(lo.FromPtr(message.Payload.Place).Address)
	return strings.Join(buildLexemes(message.ThreadID, message.Body+" "+message.Payload.getName()+" "+address), " ")
}

// Each lexeme starts with a part of its thread's ID, so that a search reads the index entries of
// that thread instead of every family's.
func buildLexemes(threadID uuid.UUID, text string) []string {
	threadPrefix := threadID.String()[:8]
	return lo.Uniq(lo.Map(wordPattern.FindAllString(textutil.FoldForSearch(text), -1), func(word string, _ int) string {
		return "'" + threadPrefix + lo.Substring(word, 0, maxWordLength) + "'"
	}))
}
