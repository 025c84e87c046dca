package main

import (
	"context"

	"porchlight.app/server/dev/demofamily"
)

// Each member loads the map once, which gives the access log its first day.
func newLocationArea(s *devServer) area {
	return area{seed: func(ctx context.Context, family *demofamily.Family) error {
		for _, member := range family.Members {
			if _, err := s.app.Locations.ListVisibleMembers(ctx, member.ID); err != nil {
				return err
			}
		}
		return nil
	}}
}
