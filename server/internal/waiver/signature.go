package waiver

import (
	"context"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"passfold/server/internal/apperror"
	"passfold/server/internal/business"
	"passfold/server/internal/database"
	"passfold/server/internal/filestorage"
)

const imageDownloadConcurrency = 8

// Signature is one user's answers to one version of a waiver. Signing again adds another.
type Signature struct {
	ID       uuid.UUID
	WaiverID uuid.UUID
	Version  int
	UserID   uuid.UUID
	Answers  Answers `gorm:"serializer:json"`
	SignedAt time.Time
}

// TableName implements schema.Tabler.
func (Signature) TableName() string {
	return "waiver_signatures"
}

// SignedWaiver is a Signature with the text that was signed and the drawn image.
type SignedWaiver struct {
	Signature
	Content
	PNG []byte `gorm:"-"`
}

// SignatureFilter selects the signatures of one waiver. A nil UserID selects those of all users.
type SignatureFilter struct {
	WaiverID uuid.UUID
	UserID   *uuid.UUID
}

// GetLatestSignature returns the user's latest signature of any version, or a NotFound error.
func (s *Service) GetLatestSignature(ctx context.Context, scope business.Scope, waiverID uuid.UUID) (SignedWaiver, error) {
	filter := SignatureFilter{WaiverID: waiverID, UserID: &scope.UserID}
	page, err := s.ListSignatures(ctx, scope.Business, filter, database.PageRequest{Limit: 1})
	if err != nil {
		return SignedWaiver{}, err
	}
	if len(page.Items) == 0 {
		return SignedWaiver{}, apperror.New(apperror.NotFound, "the user has not signed waiver %s", waiverID)
	}
	return page.Items[0], nil
}

// ListSignatures returns a page of the signatures on one of the business's waivers, newest first.
func (s *Service) ListSignatures(
	ctx context.Context, owner business.Business, filter SignatureFilter, request database.PageRequest,
) (database.Page[SignedWaiver], error) {
	db := s.DB.WithContext(ctx)
	if _, err := Get(db, owner, filter.WaiverID); err != nil {
		return database.Page[SignedWaiver]{}, err
	}
	query := db.Select("waiver_signatures.*, title, body, fields").
		Joins("JOIN waiver_versions USING (waiver_id, version)").
		Where("waiver_id = ?", filter.WaiverID)
	if filter.UserID != nil {
		query = query.Where("user_id = ?", filter.UserID)
	}
	page, err := database.FindPage(query, request, "signed_at", "id", func(signed SignedWaiver) (time.Time, uuid.UUID) {
		return signed.SignedAt, signed.ID
	})
	if err != nil {
		return page, err
	}
	return page, s.downloadImages(ctx, page.Items)
}

func (s *Service) downloadImages(ctx context.Context, signedWaivers []SignedWaiver) error {
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(imageDownloadConcurrency)
	for index, signed := range signedWaivers {
		group.Go(func() error {
			file, err := s.Storage.Get(ctx, formatImageKey(signed.ID))
			signedWaivers[index].PNG = file.Content
			return err
		})
	}
	return group.Wait()
}

// EraseUser deletes the user's answers and queues the deletion of their signature images.
func EraseUser(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	var signatureIDs []uuid.UUID
	err := tx.Raw("DELETE FROM waiver_signatures WHERE user_id = ? RETURNING id", userID).Scan(&signatureIDs).Error
	if err != nil {
		return err
	}
	for _, signatureID := range signatureIDs {
		if err := filestorage.EnqueueDeletion(tx, formatImageKey(signatureID), now); err != nil {
			return err
		}
	}
	return nil
}
