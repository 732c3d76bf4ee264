package waiver

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"passfold/server/internal/apperror"
	"passfold/server/internal/auth"
	"passfold/server/internal/business"
	"passfold/server/internal/database"
	"passfold/server/internal/filestorage"
	"passfold/server/internal/realtime"
)

// Service writes and reads signatures, whose answers are in PostgreSQL and whose images are in S3.
type Service struct {
	DB      *database.DB
	Clock   clockwork.Clock
	Storage *filestorage.Client
}

// Submission is a user's answers and drawn signature.
type Submission struct {
	WaiverID  uuid.UUID
	Version   int
	Answers   Answers
	Base64PNG string
}

// Sign validates the submission against the waiver's current version and stores it.
func (s *Service) Sign(ctx context.Context, scope business.Scope, submission Submission) (SignedWaiver, error) {
	current, err := Get(s.DB.WithContext(ctx), scope.Business, submission.WaiverID)
	if err != nil {
		return SignedWaiver{}, err
	}
	image, err := validateSubmission(submission, current)
	if err != nil {
		return SignedWaiver{}, err
	}
	signature := Signature{
		ID:       database.NewID(),
		WaiverID: current.ID,
		Version:  current.Version,
		UserID:   scope.UserID,
		Answers:  submission.Answers,
		SignedAt: s.Clock.Now(),
	}

	// The image is uploaded first, so that every stored signature has one.
	imageKey := formatImageKey(signature.ID)
	if err := s.Storage.Put(ctx, imageKey, filestorage.File{ContentType: "image/png", Content: image}); err != nil {
		return SignedWaiver{}, err
	}
	if err := s.insertSignature(ctx, scope, signature); err != nil {
		return SignedWaiver{}, errors.Join(err, s.deleteOrphanedImage(context.WithoutCancel(ctx), signature))
	}
	return SignedWaiver{Signature: signature, Content: current.Content, PNG: image}, nil
}

// validateSubmission returns the decoded image, or one error that names every invalid field.
func validateSubmission(submission Submission, current Waiver) ([]byte, error) {
	if submission.Version != current.Version {
		return nil, apperror.New(apperror.WaiverVersionOutdated,
			"version %d is not the current version %d", submission.Version, current.Version)
	}
	problems := submission.Answers.findProblems(current.Fields)
	image, err := decodeImage(submission.Base64PNG)
	if err != nil {
		problems["signaturePng"] = err.Error()
	}
	if len(problems) > 0 {
		return nil, apperror.NewInvalidFields(problems)
	}
	return image, nil
}

func (s *Service) insertSignature(ctx context.Context, scope business.Scope, signature Signature) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error {
		// The lock keeps answers from being stored after a concurrent account deletion.
		if err := auth.LockUser(tx, scope.UserID); err != nil {
			return err
		}
		if err := business.ShareProfile(tx, scope, signature.SignedAt); err != nil {
			return err
		}
		realtime.PublishAfterCommit(tx, realtime.Event{Type: realtime.TypeWaiver, BusinessID: scope.Business.ID, UserID: scope.UserID})
		return tx.Create(&signature).Error
	})
}

// deleteOrphanedImage looks for the row first, because a commit can succeed although its response is lost.
func (s *Service) deleteOrphanedImage(ctx context.Context, signature Signature) error {
	db := s.DB.WithContext(ctx)
	isStored, err := database.Exists(db.Model(&Signature{}).Where("id = ?", signature.ID))
	if err != nil || isStored {
		return err
	}
	return filestorage.EnqueueDeletion(db, formatImageKey(signature.ID), signature.SignedAt)
}
