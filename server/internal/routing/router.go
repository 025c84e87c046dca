package routing

import (
	"sync"
	"sync/atomic"
	"time"

	"porchlight.app/server/internal/camera"
	"porchlight.app/server/internal/closure"
	"porchlight.app/server/internal/region"
	"porchlight.app/server/internal/roadgraph"
)

// router searches the roads of one version of one region.
type router struct {
	region    *region.Region
	graph     *roadgraph.Graph
	risks     *crimeRisks
	landmarks []roadgraph.NodeID

	// Landmark bounds are the tighter, and the search the faster, the closer their costs are to the
	// real ones. The current period has its own tables. All others share those of each edge's
	// lowest cost of the week, which give the same routes in constant memory.
	weeklyTables landmarkTables
	periodTables atomic.Pointer[periodTables]

	closures   feedMatch[closure.Snapshot, *closureIndex]
	cameras    feedMatch[camera.Snapshot, cameraIndex]
	workspaces sync.Pool
}

type periodTables struct {
	period period
	tables landmarkTables
}

// feedMatch caches where the latest snapshot of a feed lies on a graph.
type feedMatch[Snapshot, Index any] struct {
	mutex    sync.Mutex
	snapshot *Snapshot
	index    Index
}

func (m *feedMatch[Snapshot, Index]) getIndex(graph *roadgraph.Graph, snapshot *Snapshot, match func(*roadgraph.Graph, *Snapshot) Index) Index {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.snapshot != snapshot {
		m.snapshot, m.index = snapshot, match(graph, snapshot)
	}
	return m.index
}

func newRouter(source *region.Region, graph *roadgraph.Graph) *router {
	r := &router{region: source, graph: graph, risks: computeCrimeRisks(graph, source.Crime), landmarks: selectLandmarks(graph)}
	r.workspaces.New = func() any { return &workspace{bestCosts: make([]bestCost, len(graph.Edges))} }
	r.weeklyTables = r.buildTables(newConditions(0, r.risks.minimum))
	return r
}

func (r *router) getPeriod(at time.Time) period {
	return getPeriod(at.In(r.region.TimeZone))
}

func (r *router) getPeriodConditions(current period) *conditions {
	return newConditions(current.getTrafficIntensity(), r.risks.byHour[current.hour])
}

func (r *router) getConditions(departAt time.Time, closures *closure.Snapshot) *conditions {
	drive := r.getPeriodConditions(r.getPeriod(departAt))
	drive.departAt, drive.closures = departAt, r.closures.getIndex(r.graph, closures, matchClosures)
	return drive
}

// refreshTables builds the landmark tables for the period of now, unless they exist.
func (r *router) refreshTables(now time.Time) {
	current := r.getPeriod(now)
	if existing := r.periodTables.Load(); existing == nil || existing.period != current {
		r.periodTables.Store(&periodTables{period: current, tables: r.buildTables(r.getPeriodConditions(current))})
	}
}

func (r *router) buildTables(drive *conditions) (tables landmarkTables) {
	var builds sync.WaitGroup
	for level := range weightLevelCount {
		if level == fastestLevel || r.risks.hasCoverage {
			builds.Go(func() { tables[level] = buildLandmarkTable(r.graph, r.landmarks, drive, riskWeights[level]) })
		}
	}
	builds.Wait()
	return tables
}

func (r *router) findPath(ends *endpoints, drive *conditions, level weightLevel) path {
	table := r.weeklyTables[level]
	if current := r.periodTables.Load(); current != nil && current.period == r.getPeriod(drive.departAt) {
		table = current.tables[level]
	}
	memory := r.workspaces.Get().(*workspace)
	defer r.workspaces.Put(memory)
	run := search{workspace: memory, graph: r.graph, drive: drive, ends: ends, weight: riskWeights[level], landmarks: table}
	return run.findPath()
}
