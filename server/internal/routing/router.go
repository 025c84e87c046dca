package routing

import (
	"sync"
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
	hierarchy *hierarchy
	tables    tableCache

	closures   feedMatch[closure.Snapshot, *closureIndex]
	cameras    feedMatch[camera.Snapshot, cameraIndex]
	workspaces sync.Pool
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

func newRouter(source *region.Region, graph *roadgraph.Graph, h *hierarchy) *router {
	r := &router{region: source, graph: graph, risks: computeCrimeRisks(graph, source.Crime), hierarchy: h}
	r.workspaces.New = func() any {
		return &workspace{bestCosts: make([]bestCost, len(graph.Edges)), bounds: newLowerBounds(h)}
	}
	r.tables.weekly = r.buildTables(newConditions(0, r.risks.minimum))
	r.tables.searchCounts = map[period]int{}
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

func (r *router) findPath(ends *endpoints, drive *conditions, level weightLevel) path {
	table := r.getTables(r.getPeriod(drive.departAt))[level]
	memory := r.workspaces.Get().(*workspace)
	defer r.workspaces.Put(memory)
	run := search{workspace: memory, graph: r.graph, drive: drive, ends: ends, weight: riskWeights[level], table: table}
	return run.findPath()
}
