package filestorage

import (
	"time"

	"gorm.io/gorm"

	"passfold/server/internal/outbox"
)

const deletionKind outbox.Kind = "file_deletion"

// EnqueueDeletion makes the worker delete the object at key after tx commits.
func EnqueueDeletion(tx *gorm.DB, key string, now time.Time) error {
	return outbox.Enqueue(tx, deletionKind, key, now)
}

// NewDeletionHandler returns the outbox handler behind EnqueueDeletion.
func (c *Client) NewDeletionHandler() outbox.Handler {
	return outbox.NewHandler(deletionKind, c.Delete)
}
