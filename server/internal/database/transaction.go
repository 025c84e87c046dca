package database

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

type transactionKey struct{}

type transaction struct {
	orm             *gorm.DB
	commitCallbacks []func(context.Context)
}

// WithContext returns a GORM session on the transaction in ctx, or on the pool if there is none.
func (db *DB) WithContext(ctx context.Context) *gorm.DB {
	if current, ok := ctx.Value(transactionKey{}).(*transaction); ok {
		return current.orm.WithContext(ctx)
	}
	return db.orm.WithContext(ctx)
}

// RunInTransaction commits if operation returns nil. A nested call joins the outer transaction.
func (db *DB) RunInTransaction(ctx context.Context, operation func(ctx context.Context) error) error {
	if ctx.Value(transactionKey{}) != nil {
		return operation(ctx)
	}
	current := &transaction{}
	err := db.orm.WithContext(ctx).Transaction(func(orm *gorm.DB) error {
		current.orm = orm
		return operation(context.WithValue(ctx, transactionKey{}, current))
	})
	if err != nil {
		return err
	}
	// The write is durable, so its side effects run even if the client has disconnected.
	for _, callback := range current.commitCallbacks {
		callback(context.WithoutCancel(ctx))
	}
	return nil
}

// LockUserScope makes the transaction in ctx exclude others that lock the same scope and userID.
// The lock is advisory, because a lock on the users row would stall unrelated writes.
func (db *DB) LockUserScope(ctx context.Context, scope string, userID uuid.UUID) error {
	return db.WithContext(ctx).Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", scope+":"+userID.String()).Error
}

// RunAfterCommit defers callback until the transaction in ctx commits, and drops it on rollback.
// Outside a transaction it calls callback at once.
func RunAfterCommit(ctx context.Context, callback func(ctx context.Context)) {
	current, ok := ctx.Value(transactionKey{}).(*transaction)
	if !ok {
		callback(context.WithoutCancel(ctx))
		return
	}
	current.commitCallbacks = append(current.commitCallbacks, callback)
}
