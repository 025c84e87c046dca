package main

import (
	"context"
	"fmt"
	"slices"
	"sync"

	"github.com/samber/lo"

	"porchlight.app/server/dev/demofamily"
	"porchlight.app/server/dev/demotown"
	"porchlight.app/server/internal/region"
)

// demoRegion is where the demo takes place: the first imported region with roads, or else the town.
type demoRegion struct {
	*region.Region
	Landmarks demotown.Landmarks
}

func isDemoTown(candidate *region.Region) bool {
	return candidate.Name == demotown.RegionName
}

func hasImportedRoads(candidate *region.Region) bool {
	return candidate.Roads != nil && !isDemoTown(candidate)
}

// watchDemoRegion keeps s.demoRegion current. The channel reports that it has become another region.
func (s *devServer) watchDemoRegion(ctx context.Context) (<-chan struct{}, error) {
	// The town is saved on each start, so that its incidents stay recent.
	if !slices.ContainsFunc(s.app.Regions.ListRegions(), hasImportedRoads) {
		if err := demotown.Save(ctx, s.app.RegionStore, s.clock.Now()); err != nil {
			return nil, fmt.Errorf("save the demo town: %w", err)
		}
		if err := s.app.Regions.Refresh(ctx); err != nil {
			return nil, err
		}
	}
	changes := make(chan struct{}, 1)
	s.app.Regions.AddListener(func(regions []*region.Region) {
		selected := lo.FindOrElse(regions, lo.FindOrElse(regions, nil, isDemoTown), hasImportedRoads)
		if selected == nil {
			return
		}
		previous := s.demoRegion.Swap(&demoRegion{Region: selected, Landmarks: demotown.FindLandmarks(selected)})
		if previous != nil && previous.Name != selected.Name && len(changes) == 0 {
			changes <- struct{}{}
		}
	})
	return changes, nil
}

// runFamily moves the family until ctx is canceled, and seeds it again after each region change.
func (s *devServer) runFamily(ctx context.Context, regionChanges <-chan struct{}, onSeeded func()) error {
	for ctx.Err() == nil {
		family, err := s.prepareFamily(ctx, s.demoRegion.Load())
		if err != nil {
			return fmt.Errorf("seed the demo family: %w", err)
		}
		family.MoveMembers(ctx)
		s.family.Store(family)
		onSeeded()

		movementContext, stopMovement := context.WithCancel(ctx)
		var movement sync.WaitGroup
		movement.Go(func() { family.RunMovement(movementContext) })
		select {
		case <-ctx.Done():
		case <-regionChanges:
		}
		stopMovement()
		movement.Wait()
		s.family.Store(nil)
	}
	return nil
}

// The row in demo_seeds is written last, so an interrupted seed is repeated.
func (s *devServer) prepareFamily(ctx context.Context, current *demoRegion) (*demofamily.Family, error) {
	family, err := demofamily.Load(ctx, s.app, current.Landmarks, current.TimeZone)
	if err != nil {
		return nil, err
	}
	db := s.app.DB.WithContext(ctx)
	err = db.Exec("CREATE TABLE IF NOT EXISTS demo_seeds (owner_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE, region_name text NOT NULL)").Error
	if err != nil {
		return nil, err
	}
	var seedCount int64
	err = db.Table("demo_seeds").Where("owner_id = ? AND region_name = ?", family.Dana.ID, current.Name).Count(&seedCount).Error
	if err != nil || seedCount > 0 && family.HasAllAccounts() {
		return family, err
	}
	if err := s.deleteSupersededTown(ctx, current); err != nil {
		return nil, err
	}
	if err := s.seedFamily(ctx, family); err != nil {
		return nil, err
	}
	return family, db.Exec("INSERT INTO demo_seeds VALUES (?, ?)", family.Dana.ID, current.Name).Error
}

// The town's invented places must not appear among the search results of a real region.
func (s *devServer) deleteSupersededTown(ctx context.Context, current *demoRegion) error {
	if isDemoTown(current.Region) || !slices.ContainsFunc(s.app.Regions.ListRegions(), isDemoTown) {
		return nil
	}
	return s.app.RegionStore.DeleteRegion(ctx, demotown.RegionName)
}

func (s *devServer) seedFamily(ctx context.Context, family *demofamily.Family) error {
	if err := family.Recreate(ctx); err != nil {
		return err
	}
	for _, area := range s.areas {
		if area.seed == nil {
			continue
		}
		if err := area.seed(ctx, family); err != nil {
			return err
		}
	}
	return nil
}
