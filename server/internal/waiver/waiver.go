// Package waiver owns the versioned waivers that businesses publish and the signatures on them.
package waiver

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/apperror"
	"passfold/server/internal/business"
	"passfold/server/internal/database"
	"passfold/server/internal/realtime"
)

// Waiver holds the Content of its current version.
type Waiver struct {
	ID         uuid.UUID
	BusinessID uuid.UUID
	Version    int
	Content
}

type waiverRow struct {
	ID             uuid.UUID
	BusinessID     uuid.UUID
	CurrentVersion int
}

func (waiverRow) TableName() string {
	return "waivers"
}

// waiverVersion is never updated, so a signature always refers to the text that was signed.
type waiverVersion struct {
	WaiverID uuid.UUID
	Version  int
	Content
}

// Create publishes version 1 of a new waiver.
func Create(tx *gorm.DB, owner business.Business, content Content) (Waiver, error) {
	row := waiverRow{ID: database.NewID(), BusinessID: owner.ID, CurrentVersion: 1}
	if err := tx.Create(&row).Error; err != nil {
		return Waiver{}, err
	}
	return publishCurrentVersion(tx, row, content)
}

// Revise publishes the next version of a waiver, which every user must then sign.
func Revise(tx *gorm.DB, owner business.Business, waiverID uuid.UUID, content Content) (Waiver, error) {
	row, err := database.GetByID[waiverRow](tx.Clauses(database.RowLock), "waiver", waiverID)
	if err != nil {
		return Waiver{}, err
	}
	if err := owner.RequireOwnership(row.BusinessID); err != nil {
		return Waiver{}, err
	}
	row.CurrentVersion++
	if err := tx.Model(&row).Update("current_version", row.CurrentVersion).Error; err != nil {
		return Waiver{}, err
	}
	return publishCurrentVersion(tx, row, content)
}

func publishCurrentVersion(tx *gorm.DB, row waiverRow, content Content) (Waiver, error) {
	if err := content.validateFields(); err != nil {
		return Waiver{}, err
	}
	if err := tx.Create(&waiverVersion{WaiverID: row.ID, Version: row.CurrentVersion, Content: content}).Error; err != nil {
		return Waiver{}, err
	}
	realtime.PublishAfterCommit(tx, realtime.Event{Type: realtime.TypeWaiver, BusinessID: row.BusinessID})
	return Waiver{ID: row.ID, BusinessID: row.BusinessID, Version: row.CurrentVersion, Content: content}, nil
}

// Get returns one of the business's waivers.
func Get(db *gorm.DB, owner business.Business, waiverID uuid.UUID) (Waiver, error) {
	current, err := database.GetByID[Waiver](selectCurrentVersions(db), "waiver", waiverID)
	if err != nil {
		return Waiver{}, err
	}
	return current, owner.RequireOwnership(current.BusinessID)
}

// List returns the business's waivers, oldest first.
func List(db *gorm.DB, businessID uuid.UUID) ([]Waiver, error) {
	var waivers []Waiver
	err := selectCurrentVersions(db).Where("business_id = ?", businessID).Order("id").Find(&waivers).Error
	return waivers, err
}

// RequireInBusiness returns an InvalidRequest error unless the business owns all of waiverIDs,
// which must be distinct.
func RequireInBusiness(db *gorm.DB, businessID uuid.UUID, waiverIDs []uuid.UUID) error {
	if len(waiverIDs) == 0 {
		return nil
	}
	var ownedCount int64
	err := db.Model(&waiverRow{}).Where("business_id = ? AND id IN ?", businessID, waiverIDs).Count(&ownedCount).Error
	if err == nil && int(ownedCount) != len(waiverIDs) {
		return apperror.NewInvalidField("waiverIds", "must be ids of this business's waivers")
	}
	return err
}

func selectCurrentVersions(db *gorm.DB) *gorm.DB {
	return db.Table("waivers").Select("id, business_id, version, title, body, fields").
		Joins("JOIN waiver_versions ON waiver_id = id AND version = current_version")
}
