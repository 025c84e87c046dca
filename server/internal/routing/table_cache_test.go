package routing

import (
	"math/rand/v2"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
)

func TestOnlyTheLatestPeriodInDemandKeepsItsOwnTables(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		current := generateTown(rand.New(rand.NewPCG(1, 0))).router
		evening, night := period{hour: 18}, period{hour: 23}

		for _, searched := range []period{evening, night} {
			for range 100 {
				current.getTables(searched)
			}
			synctest.Wait()
		}

		assert.Same(t, current.tables.weekly[fastestLevel], current.getTables(evening)[fastestLevel])
		assert.NotSame(t, current.tables.weekly[fastestLevel], current.getTables(night)[fastestLevel])
	})
}
