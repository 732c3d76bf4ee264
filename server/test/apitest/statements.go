package apitest

import (
	"errors"
	"sync/atomic"

	"gorm.io/gorm"

	"passfold/server/internal/app"
	"passfold/server/internal/httpapi"
)

// StatementCounter counts the SQL statements of one instance, without BEGIN and COMMIT.
type StatementCounter struct {
	count atomic.Int64
}

// Attach is the InstanceOption that makes the counter observe an instance.
func (c *StatementCounter) Attach(dependencies *app.Dependencies, _ *httpapi.Options) {
	if err := dependencies.DB.Use(c); err != nil {
		panic(err)
	}
}

// CountDuring returns the number of statements that the instance runs during action.
func (c *StatementCounter) CountDuring(action func()) int64 {
	initialCount := c.count.Load()
	action()
	return c.count.Load() - initialCount
}

// Name implements gorm.Plugin.
func (c *StatementCounter) Name() string {
	return "statement_counter"
}

// Initialize implements gorm.Plugin.
func (c *StatementCounter) Initialize(db *gorm.DB) error {
	increment := func(statement *gorm.DB) {
		// GORM builds a subquery with a dry run.
		if !statement.DryRun {
			c.count.Add(1)
		}
	}
	callbacks := db.Callback()
	return errors.Join(
		callbacks.Create().Register(c.Name(), increment),
		callbacks.Query().Register(c.Name(), increment),
		callbacks.Update().Register(c.Name(), increment),
		callbacks.Delete().Register(c.Name(), increment),
		callbacks.Row().Register(c.Name(), increment),
		callbacks.Raw().Register(c.Name(), increment),
	)
}
