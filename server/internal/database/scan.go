package database

import (
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
)

// ScanRows is Scan for hot paths, without GORM's reflection per value. listTargets returns a pointer
// into row for each column of query.
func ScanRows[Row any](query *gorm.DB, listTargets func(row *Row) []any) ([]Row, error) {
	cursor, err := query.Rows()
	if err != nil {
		return nil, err
	}
	defer cursor.Close()
	var rows []Row
	var row Row
	for targets := listTargets(&row); cursor.Next(); {
		if err := cursor.Scan(targets...); err != nil {
			return nil, err
		}
		rows = append(rows, row)
	}
	return rows, cursor.Err()
}

// dialector keeps GORM's Scan from formatting every argument for a log line that is then discarded.
type dialector struct{ postgres.Dialector }

func (dialector) Explain(statement string, _ ...any) string {
	return statement
}
