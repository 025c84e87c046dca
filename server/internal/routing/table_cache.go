package routing

import (
	"sync"
	"sync/atomic"
	"time"
)

// This many searches on the weekly tables lose about as much time as building a period's tables takes.
const minSearchCountForTables = 100

// tableCache holds three sets of cost tables at most. Every set gives exact routes, but a search
// is many times faster with tables of its own period's costs.
type tableCache struct {
	weekly    costTables // Of each edge's lowest cost of the week, so they hold for any period.
	current   atomic.Pointer[periodTables]
	requested atomic.Pointer[periodTables] // Of the other period that was last in demand.

	mutex        sync.Mutex
	searchCounts map[period]int // Of searches on the weekly tables.
	isBuilding   bool
}

type periodTables struct {
	period period
	tables costTables
}

func (r *router) getTables(searched period) costTables {
	for _, cached := range []*periodTables{r.tables.current.Load(), r.tables.requested.Load()} {
		if cached != nil && cached.period == searched {
			return cached.tables
		}
	}
	if r.tables.claimBuild(searched) {
		go func() { r.tables.finishBuild(r.buildPeriodTables(searched)) }()
	}
	return r.tables.weekly
}

// claimBuild counts a search on the weekly tables and reports whether the caller must build tables.
func (c *tableCache) claimBuild(searched period) bool {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.searchCounts[searched]++
	if c.isBuilding || c.searchCounts[searched] < minSearchCountForTables {
		return false
	}
	c.isBuilding = true
	return true
}

func (c *tableCache) finishBuild(built *periodTables) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.requested.Store(built)
	c.isBuilding = false
	clear(c.searchCounts)
}

// refreshTables builds the tables for the period of now, unless they exist.
func (r *router) refreshTables(now time.Time) {
	if existing := r.tables.current.Load(); existing == nil || existing.period != r.getPeriod(now) {
		r.tables.current.Store(r.buildPeriodTables(r.getPeriod(now)))
	}
}

func (r *router) buildPeriodTables(target period) *periodTables {
	return &periodTables{period: target, tables: r.buildTables(r.getPeriodConditions(target))}
}

func (r *router) buildTables(drive *conditions) (tables costTables) {
	var builds sync.WaitGroup
	for level := range weightLevelCount {
		if level == fastestLevel || r.risks.hasCoverage {
			builds.Go(func() { tables[level] = buildCostTable(r.graph, r.hierarchy, drive, riskWeights[level]) })
		}
	}
	builds.Wait()
	return tables
}
