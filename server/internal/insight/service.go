package insight

import (
	"cmp"
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"

	"porchlight.app/server/internal/account"
	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/location"
	"porchlight.app/server/internal/notification"
	"porchlight.app/server/internal/placename"
	"porchlight.app/server/internal/plan"
	"porchlight.app/server/internal/realtime"
	"porchlight.app/server/internal/risk"
	"porchlight.app/server/internal/timezone"
)

// The scheduled jobs.
const (
	LearningJob = "insight:relearn-profiles"
	PromptJob   = "insight:send-prompts"
)

const (
	maxProfileAge    = 24 * time.Hour
	unnamedPlaceName = "Unnamed place"
)

// ErrDisabled means that the user has not opted in.
var ErrDisabled = apperror.New(apperror.Conflict, "insights_disabled", "Insights are turned off.")

// Dependencies are the collaborators of Service.
type Dependencies struct {
	DB            *database.DB
	Accounts      *account.Service
	Plans         *plan.Service
	Locations     *location.Service
	PlaceNames    *placename.Service
	Risk          *risk.Service
	Notifications *notification.Service
	Hub           *realtime.Hub
	Clock         clockwork.Clock
}

// Service learns, reports and deletes insights.
type Service struct {
	Dependencies
	store store
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{Dependencies: dependencies, store: store{db: dependencies.DB}}
}

// NamedPlace is a FrequentPlace with its current name.
type NamedPlace struct {
	FrequentPlace
	Name string
}

// Report is what the Insights screen shows.
type Report struct {
	Places   []NamedPlace
	Briefing []Visit
}

// IsEnabled reports whether userID has opted in.
func (s *Service) IsEnabled(ctx context.Context, userID uuid.UUID) (bool, error) {
	_, err := s.store.getProfile(ctx, userID)
	if errors.Is(err, ErrDisabled) {
		return false, nil
	}
	return err == nil, err
}

// EnableInsights records userID's consent and learns from the pings that are already stored.
func (s *Service) EnableInsights(ctx context.Context, userID uuid.UUID) error {
	learned, err := s.learnProfile(ctx, userID)
	if err != nil {
		return err
	}
	if err := s.store.upsertProfile(ctx, learned); err != nil {
		return err
	}
	s.Hub.PublishChange(ctx, "insightConsent", userID)
	return nil
}

// DisableInsights deletes userID's consent and what was learned.
func (s *Service) DisableInsights(ctx context.Context, userID uuid.UUID) error {
	if err := s.store.deleteProfile(ctx, userID); err != nil {
		return err
	}
	s.Hub.PublishChange(ctx, "insightConsent", userID)
	return nil
}

// BuildReport returns ErrDisabled unless userID has opted in.
func (s *Service) BuildReport(ctx context.Context, userID uuid.UUID) (Report, error) {
	stored, err := s.store.getProfile(ctx, userID)
	if err != nil {
		return Report{}, err
	}
	now := s.Clock.Now()
	today, err := stored.getDay(now)
	if err != nil {
		return Report{}, err
	}
	resolveName, err := s.PlaceNames.CreateResolver(ctx, userID)
	if err != nil {
		return Report{}, err
	}
	places := lo.Map(stored.Places, func(place FrequentPlace, _ int) NamedPlace {
		return NamedPlace{FrequentPlace: place, Name: cmp.Or(resolveName(place.Point), unnamedPlaceName)}
	})
	visits := append(stored.listVisits(today), stored.listVisits(today.addDays(1))...)
	briefing, err := s.assessVisits(ctx, userID, visits, resolveName, now)
	return Report{Places: places, Briefing: briefing}, err
}

// RelearnProfiles replaces each profile that is a day old. After a downgrade one stays as it is.
func (s *Service) RelearnProfiles(ctx context.Context) error {
	return s.store.forEachProfile(ctx, s.Clock.Now().Add(-maxProfileAge), func(ctx context.Context, stored profile) error {
		entitlement, err := s.Plans.GetEntitlement(ctx, stored.UserID)
		if err != nil || !entitlement.HasFeature(plan.Insights) {
			return err
		}
		learned, err := s.learnProfile(ctx, stored.UserID)
		if err != nil {
			return err
		}
		return s.store.updateProfile(ctx, learned)
	})
}

func (s *Service) learnProfile(ctx context.Context, userID uuid.UUID) (profile, error) {
	user, err := s.Accounts.GetUser(ctx, userID)
	if err != nil {
		return profile{}, err
	}
	zone, err := timezone.Load(user.TimeZone)
	if err != nil {
		return profile{}, err
	}
	now := s.Clock.Now()
	fixes, err := s.Locations.ListPings(ctx, userID, now.Add(-location.RetentionPeriod), now)
	return profile{UserID: userID, TimeZone: user.TimeZone, Places: learnPlaces(fixes, zone), LearnedAt: now}, err
}
