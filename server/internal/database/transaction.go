package database

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
)

const afterCommitTimeout = 5 * time.Second

type afterCommitKey struct{}

type afterCommitCallbacks []func(context.Context)

// RunTransaction runs body in a transaction and, if it commits, the callbacks registered with AfterCommit.
func RunTransaction(ctx context.Context, db *gorm.DB, body func(tx *gorm.DB) error) error {
	var callbacks afterCommitCallbacks
	if err := db.WithContext(context.WithValue(ctx, afterCommitKey{}, &callbacks)).Transaction(body); err != nil {
		return err
	}
	callbackContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), afterCommitTimeout)
	defer cancel()
	for _, callback := range callbacks {
		callback(callbackContext)
	}
	return nil
}

// AfterCommit defers a side effect, such as a realtime event or a queued task, until tx commits.
// It panics unless tx comes from RunTransaction.
func AfterCommit(tx *gorm.DB, callback func(ctx context.Context)) {
	callbacks, isTransaction := tx.Statement.Context.Value(afterCommitKey{}).(*afterCommitCallbacks)
	if !isTransaction {
		panic("database.AfterCommit: tx does not come from RunTransaction")
	}
	*callbacks = append(*callbacks, callback)
}

// LockKey blocks until tx holds the advisory lock for key. The lock is released when tx ends.
func LockKey(tx *gorm.DB, key string) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", key).Error; err != nil {
		return fmt.Errorf("take advisory lock: %w", err)
	}
	return nil
}
