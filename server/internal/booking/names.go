package booking

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/business"
)

const maxRecentCompanionCount = 20

// ListRecentCompanions returns the distinct companions of the user's own bookings, most recent first.
func ListRecentCompanions(db *gorm.DB, scope business.Scope) ([]Companion, error) {
	var companions []Companion
	err := db.Raw(`
		SELECT name, email, pays_own
		FROM (
			SELECT DISTINCT ON (companion_key)
				COALESCE(NULLIF(companions.email, ''), lower(companions.name)) AS companion_key,
				companions.*, bookings.confirmed_at
			FROM participants AS booker
			JOIN bookings ON bookings.id = booker.booking_id
			JOIN participants AS companions ON companions.booking_id = bookings.id AND companions.party_index > 0
			WHERE booker.user_id = ? AND booker.party_index = 0
				AND bookings.business_id = ? AND bookings.confirmed_at IS NOT NULL AND companions.name <> ''
			ORDER BY companion_key, bookings.confirmed_at DESC, bookings.id DESC
		) AS latest
		ORDER BY confirmed_at DESC, booking_id DESC, party_index
		LIMIT ?`,
		scope.UserID, scope.Business.ID, maxRecentCompanionCount,
	).Find(&companions).Error
	return companions, err
}

// FindParticipantNames maps participant ids to names.
func FindParticipantNames(db *gorm.DB, participantIDs []uuid.UUID) (map[uuid.UUID]string, error) {
	var participants []Participant
	if err := db.Select("id", "name").Where("id IN ?", participantIDs).Find(&participants).Error; err != nil {
		return nil, err
	}
	namesByID := make(map[uuid.UUID]string, len(participants))
	for _, participant := range participants {
		namesByID[participant.ID] = participant.Name
	}
	return namesByID, nil
}

// EraseUser removes the user's name and email from every party that they have been in.
func EraseUser(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Model(&Participant{}).Where("user_id = ?", userID).Updates(map[string]any{"name": "", "email": ""}).Error
}
