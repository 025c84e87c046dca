package circle

import (
	"context"
	"crypto/rand"
	"strings"
)

const (
	inviteCodeLength = 6
	// 32 characters, so a random byte maps without bias. 0, 1, I and O are easily misread.
	inviteCodeAlphabet = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
)

func (s *Service) generateUnusedInviteCode(ctx context.Context) (string, error) {
	for {
		inviteCode := generateInviteCode()
		isUsed, err := s.store.isInviteCodeUsed(ctx, inviteCode)
		if err != nil || !isUsed {
			return inviteCode, err
		}
	}
}

func generateInviteCode() string {
	code := make([]byte, inviteCodeLength)
	rand.Read(code)
	for index, value := range code {
		code[index] = inviteCodeAlphabet[int(value)%len(inviteCodeAlphabet)]
	}
	return string(code)
}

func normalizeInviteCode(inviteCode string) string {
	return strings.ToUpper(strings.TrimSpace(inviteCode))
}
