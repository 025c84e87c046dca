package main

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/dev/demofamily"
	"porchlight.app/server/internal/sos"
)

func newSOSArea(s *devServer) area {
	return area{seed: s.seedSOSContacts}
}

func (s *devServer) seedSOSContacts(ctx context.Context, family *demofamily.Family) error {
	parentIDs := []uuid.UUID{family.Dana.ID, family.Sam.ID}
	for _, member := range family.Members {
		if err := s.app.SOS.SetMemberContacts(ctx, member.ID, lo.Without(parentIDs, member.ID)); err != nil {
			return err
		}
	}
	return s.app.SOS.SaveExternalContact(ctx, sos.ExternalContact{
		UserID: family.Maya.ID, ID: uuid.New(), Name: "Aunt Ruth", Phone: "+1 727 555 0143", Email: "ruth@rivera.example",
	})
}
