package routing

import (
	"cmp"
	"context"
	"errors"
	"log/slog"
	"math"
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"

	"porchlight.app/server/internal/camera"
	"porchlight.app/server/internal/closure"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/hazard"
	"porchlight.app/server/internal/region"
	"porchlight.app/server/internal/roadgraph"
	"porchlight.app/server/internal/weather"
)

const (
	refreshInterval  = 10 * time.Second
	minTripDistanceM = 10
)

// Dependencies are the sources of the conditions along a route.
type Dependencies struct {
	Closures *closure.Source
	Cameras  *camera.Service
	Hazards  *hazard.Service
	Weather  weather.Provider // Nil if not connected.
	Clock    clockwork.Clock
	Logger   *slog.Logger
}

// Service plans routes in memory. It stores nothing.
type Service struct {
	dependencies Dependencies
	routers      atomic.Pointer[[]*router]
}

// NewService returns a Service that follows the regions of registry.
func NewService(registry *region.Registry, dependencies Dependencies) *Service {
	service := &Service{dependencies: dependencies}
	service.routers.Store(&[]*router{})
	registry.AddListener(service.replaceRouters)
	return service
}

// Run prepares for each new hour and feed snapshot ahead of the requests, until ctx is canceled.
func (s *Service) Run(ctx context.Context) error {
	ticker := s.dependencies.Clock.NewTicker(refreshInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-ticker.Chan():
		}
		closures, _ := s.dependencies.Closures.Get()
		cameras, _ := s.dependencies.Cameras.GetSnapshot()
		for _, current := range s.listRouters() {
			current.refreshTables(s.dependencies.Clock.Now())
			current.closures.getIndex(current.graph, closures, matchClosures)
			current.cameras.getIndex(current.graph, cameras, matchCameras)
		}
	}
}

func (s *Service) listRouters() []*router {
	return *s.routers.Load()
}

func (s *Service) replaceRouters(regions []*region.Region) {
	var routers []*router
	for _, source := range regions {
		if source.Roads == nil {
			continue
		}
		current, hasGraph := lo.Find(s.listRouters(), func(item *router) bool { return item.region.Roads == source.Roads })
		if !hasGraph {
			graph := roadgraph.Build(*source.Roads)
			current = newRouter(source, graph, buildHierarchy(graph))
		} else if current.region != source {
			current = newRouter(source, current.graph, current.hierarchy)
		}
		current.refreshTables(s.dependencies.Clock.Now())
		routers = append(routers, current)
	}
	s.routers.Store(&routers)
}

// PlanRoutes returns the Fastest, Safe and Safest routes.
func (s *Service) PlanRoutes(ctx context.Context, request Request) (Plan, error) {
	closures, closureStatus := s.dependencies.Closures.Get()
	located, err := s.locateRequest(request, closures)
	if err != nil {
		return Plan{}, err
	}
	selected := located.selectCandidates(request)
	if selected == nil {
		return Plan{}, located.describeBlockage()
	}

	cameras, cameraStatus := s.dependencies.Cameras.GetSnapshot()
	plan := Plan{Sources: Sources{Closures: closureStatus, Cameras: cameraStatus}}
	findAlerts := func(point geo.Point, at time.Time) []string {
		alerts, status := s.dependencies.Hazards.FindAlerts(point, at)
		// A route can leave the feed's coverage, so its first inconclusive status stands.
		if plan.Sources.Alerts.State == "" || plan.Sources.Alerts.IsConclusive() {
			plan.Sources.Alerts = status
		}
		return lo.Map(alerts, func(alert *hazard.Hazard, _ int) string { return alert.Name })
	}
	plan.Routes = located.describeRoutes(selected, located.cameras.getIndex(located.graph, cameras, matchCameras), findAlerts)
	plan.Sources.Weather = s.addForecasts(ctx, plan.Routes, located.drive.departAt)
	return plan, nil
}

// EstimateTravelTime returns the duration of the Fastest route, which is 0 between equal points.
func (s *Service) EstimateTravelTime(_ context.Context, from, to geo.Point, departAt time.Time) (time.Duration, error) {
	closures, _ := s.dependencies.Closures.Get()
	located, err := s.locateRequest(Request{Origin: from, Destination: to, DepartAt: departAt}, closures)
	if errors.Is(err, ErrSameStartAndEnd) {
		return 0, nil
	}
	if err != nil {
		return 0, err
	}
	fastest := located.findCandidate(fastestLevel)
	if fastest == nil {
		return 0, located.describeBlockage()
	}
	return time.Duration(fastest.etaS) * time.Second, nil
}

// IsRoutable reports whether point is near enough to a road to be a route's origin or destination.
func (s *Service) IsRoutable(point geo.Point) bool {
	for _, current := range s.listRouters() {
		for position := range current.graph.FindPositions(point, maxSnapDistanceM) {
			if current.graph.IsConnected(position.Link) {
				return true
			}
		}
	}
	return false
}

// FindNearestRoad returns the nearest point that isAccepted accepts on a public road that connects
// to the road at origin.
func (s *Service) FindNearestRoad(origin geo.Point, isAccepted func(geo.Point) bool) (point geo.Point, isFound bool) {
	for _, current := range s.listRouters() {
		graph := current.graph
		var originComponent int32
		for position := range graph.FindPositions(origin, math.Inf(1)) {
			if originComponent == 0 && position.DistanceM > maxSnapDistanceM {
				break
			}
			component := graph.Links[position.Link].Component
			originComponent = cmp.Or(originComponent, component)
			isPublic := graph.Edges[graph.ListEdges(position.Link)[0]].Zone == roadgraph.ThroughZone
			if component == originComponent && isPublic && isAccepted(position.Point) {
				return position.Point, true
			}
		}
	}
	return geo.Point{}, false
}

// locateRequest snaps both endpoints within one region. Of overlapping regions it takes the one
// whose roads are nearest.
func (s *Service) locateRequest(request Request, closures *closure.Snapshot) (*query, error) {
	departAt := cmp.Or(request.DepartAt, s.dependencies.Clock.Now())
	var best *query
	var hasOriginRoad, hasDestinationRoad bool
	bestDistanceM := math.Inf(1)
	for _, current := range s.listRouters() {
		graph, drive := current.graph, current.getConditions(departAt, closures)
		origin, hasOrigin := snapEndpoint(graph, drive, request.Origin, request.HeadingDeg, 0)
		destination, hasDestination := snapEndpoint(graph, drive, request.Destination, nil, destinationClosureHorizonS)
		hasOriginRoad, hasDestinationRoad = hasOriginRoad || hasOrigin, hasDestinationRoad || hasDestination
		if !hasOrigin || !hasDestination || graph.Links[origin[0].Link].Component != graph.Links[destination[0].Link].Component {
			continue
		}
		if distanceM := origin[0].DistanceM + destination[0].DistanceM; distanceM < bestDistanceM {
			ends := &endpoints{origin: origin, destination: destination, headingDeg: request.HeadingDeg}
			best, bestDistanceM = &query{router: current, ends: ends, drive: drive}, distanceM
		}
	}
	switch {
	case !hasOriginRoad:
		return nil, s.describeMissingRoad(request.Origin, "origin")
	case !hasDestinationRoad:
		return nil, s.describeMissingRoad(request.Destination, "dest")
	case best == nil:
		return nil, ErrNotConnected.WithDetail("the origin and the destination are in different regions or on separate road networks")
	case geo.ComputeDistanceM(best.ends.origin[0].Point, best.ends.destination[0].Point) < minTripDistanceM,
		geo.ComputeDistanceM(request.Origin, request.Destination) < minTripDistanceM:
		return nil, ErrSameStartAndEnd.WithDetail("the origin and the destination are less than %d m apart", minTripDistanceM)
	}
	return best, nil
}

func (s *Service) describeMissingRoad(point geo.Point, fieldPrefix string) error {
	refusal := lo.Ternary(s.IsRoutable(point), ErrRoadsClosed, ErrNoMapData)
	return refusal.WithField(fieldPrefix+"Lat").
		WithDetail("%[1]sLat %[2]g, %[1]sLng %[3]g is over %[4]d m from any open imported road", fieldPrefix, point.Lat, point.Lng, maxSnapDistanceM)
}

func (q *query) describeBlockage() error {
	return ErrRoadsClosed.WithDetail("full closures block every path for departAt %s", q.drive.departAt.Format(time.RFC3339))
}
