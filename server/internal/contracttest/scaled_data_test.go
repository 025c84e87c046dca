package contracttest

import (
	"fmt"
	"math/rand/v2"
	"os"
	"strconv"
	"strings"
	"time"

	"github.com/samber/lo"

	"porchlight.app/server/internal/crime"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/testserver"
)

const (
	ordinaryFamilyCount = 500
	// Washington's reports of 90 days.
	ordinaryIncidentCount = 6_000
)

// insertScaledData adds scale times the ordinary number of incidents, of copies of template's
// family, and of rows in the subject's own history.
func (f *fixture) insertScaledData(template *fixture, scale int) {
	random := rand.New(rand.NewPCG(1, 2))
	f.ImportIncidents(lo.Times(scale*ordinaryIncidentCount, func(index int) crime.Incident {
		point := geo.ComputeDestination(subjectPosition, random.Float64()*360, random.Float64()*8_000)
		return crime.Incident{Point: point, OccurredAt: testserver.StartTime.Add(-time.Duration(index) * time.Minute), Type: "Theft"}
	}))

	// Copies of a pending push would be delivered during the measurement.
	template.executeSQL("UPDATE notifications SET state = 'delivered'")
	tables := template.listUserTables()
	// Foreign keys are checked at the end of a statement, so one statement needs no order of tables.
	insertions := lo.Map(tables, func(table string, _ int) string {
		return fmt.Sprintf("%s_copies AS (%s)", table, template.buildCopyStatement(table, scale*ordinaryFamilyCount))
	})
	f.executeSQL("WITH " + strings.Join(insertions, ", ") + " SELECT")

	variables := map[string]string{
		"scale":    strconv.Itoa(scale),
		"userId":   f.subject.ID.String(),
		"threadId": f.variables["circleThreadId"],
		"now":      fmt.Sprintf("timestamptz '%s'", testserver.StartTime.Format(time.RFC3339)),
	}
	f.executeSQL(os.Expand(string(lo.Must(os.ReadFile("testdata/history.sql"))), func(name string) string { return variables[name] }))
	f.executeSQL("VACUUM ANALYZE " + strings.Join(tables, ", "))
}

// buildCopyStatement returns an INSERT of copyCount copies of f's rows of table, for use in another
// schema. Each copy derives its own UUIDs and unique strings, so its references stay consistent.
func (f *fixture) buildCopyStatement(table string, copyCount int) string {
	return f.queryStrings(`
		SELECT format('INSERT INTO %1$s (%2$s) SELECT %3$s FROM generate_series(1, %4$s) AS copy_index, %5$I.%1$s',
			attrelid::regclass, string_agg(quote_ident(attname), ', '), string_agg(format(expression, attname), ', '),
			?::integer, current_schema())
		FROM pg_attribute, LATERAL (
			SELECT CASE
				WHEN atttypid = 'uuid'::regtype THEN 'md5(%I::text || copy_index)::uuid'
				WHEN EXISTS (SELECT FROM pg_constraint WHERE conrelid = attrelid AND contype IN ('p', 'u') AND conkey = ARRAY[attnum])
					THEN '%I || copy_index::text::' || atttypid::regtype
				ELSE '%I'
			END AS expression
		) AS copied
		WHERE attrelid = ?::regclass AND attnum > 0 AND NOT attisdropped AND attgenerated = '' AND attidentity = ''
		GROUP BY attrelid`,
		copyCount, table)[0]
}
