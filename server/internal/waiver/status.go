package waiver

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Status is one user's progress on one waiver. SignedVersion and SignedAt describe the user's latest
// signature, and are zero when there is none.
type Status struct {
	WaiverID       uuid.UUID
	Title          string
	CurrentVersion int
	SignedVersion  int
	SignedAt       *time.Time
}

// IsSigned reports whether the user has signed the current version.
func (s Status) IsSigned() bool {
	return s.SignedVersion == s.CurrentVersion
}

// StatusIndex holds the Status of several users on several waivers.
type StatusIndex struct {
	waiversByID      map[uuid.UUID]Waiver
	latestSignatures map[signatureKey]Signature
}

type signatureKey struct {
	waiverID uuid.UUID
	userID   uuid.UUID
}

// LoadStatusIndex indexes every pair of waiverIDs and userIDs in two queries, or in none when
// waiverIDs is empty.
func LoadStatusIndex(db *gorm.DB, waiverIDs, userIDs []uuid.UUID) (StatusIndex, error) {
	if len(waiverIDs) == 0 {
		return StatusIndex{}, nil
	}
	var waivers []Waiver
	err := selectCurrentVersions(db).Select("id, version, title").Where("id IN ?", waiverIDs).Find(&waivers).Error
	if err != nil {
		return StatusIndex{}, err
	}
	var signatures []Signature
	err = db.Select("DISTINCT ON (user_id, waiver_id) user_id, waiver_id, version, signed_at").
		Where("user_id IN ? AND waiver_id IN ?", userIDs, waiverIDs).
		Order("user_id, waiver_id, version DESC, signed_at DESC").
		Find(&signatures).Error
	if err != nil {
		return StatusIndex{}, err
	}

	index := StatusIndex{waiversByID: map[uuid.UUID]Waiver{}, latestSignatures: map[signatureKey]Signature{}}
	for _, current := range waivers {
		index.waiversByID[current.ID] = current
	}
	for _, signature := range signatures {
		index.latestSignatures[signatureKey{signature.WaiverID, signature.UserID}] = signature
	}
	return index, nil
}

// Get returns the user's status on one indexed waiver.
func (i StatusIndex) Get(userID, waiverID uuid.UUID) Status {
	current := i.waiversByID[waiverID]
	status := Status{WaiverID: waiverID, Title: current.Title, CurrentVersion: current.Version}
	if signature, ok := i.latestSignatures[signatureKey{waiverID, userID}]; ok {
		status.SignedVersion = signature.Version
		status.SignedAt = &signature.SignedAt
	}
	return status
}

// List returns the user's status on each of waiverIDs, in that order.
func (i StatusIndex) List(userID uuid.UUID, waiverIDs []uuid.UUID) []Status {
	statuses := make([]Status, 0, len(waiverIDs))
	for _, waiverID := range waiverIDs {
		statuses = append(statuses, i.Get(userID, waiverID))
	}
	return statuses
}
