package business

import (
	"bytes"
	"context"
	"fmt"
	"image"
	_ "image/jpeg" // Registers the format with image.DecodeConfig.
	_ "image/png"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"passfold/server/internal/apperror"
	"passfold/server/internal/database"
	"passfold/server/internal/filestorage"
)

const maxLogoSidePixels = 2048

var logoContentTypesByFormat = map[string]string{"png": "image/png", "jpeg": "image/jpeg"}

// LogoService keeps the businesses' logos in file storage.
type LogoService struct {
	DB      *database.DB
	Clock   clockwork.Clock
	Storage *filestorage.Client
}

// ReplaceLogo stores a PNG or JPEG image as the logo, and queues the deletion of the previous one.
func (s *LogoService) ReplaceLogo(ctx context.Context, businessID uuid.UUID, content []byte) (Business, error) {
	file, err := parseLogo(content)
	if err != nil {
		return Business{}, err
	}
	logoID := database.NewID()
	if err := s.Storage.Put(ctx, formatLogoKey(businessID, logoID), file); err != nil {
		return Business{}, err
	}

	return database.TransactWithResult(ctx, s.DB, func(tx *gorm.DB) (Business, error) {
		var previousLogoID *uuid.UUID
		updated, err := Update(tx, businessID, func(business *Business) {
			previousLogoID, business.LogoID = business.LogoID, &logoID
		})
		if err != nil || previousLogoID == nil {
			return updated, err
		}
		return updated, filestorage.EnqueueDeletion(tx, formatLogoKey(businessID, *previousLogoID), s.Clock.Now())
	})
}

// GetLogo returns the business's logo, or a NotFound error when it has none.
func (s *LogoService) GetLogo(ctx context.Context, businessID uuid.UUID) (filestorage.File, error) {
	business, err := Get(s.DB.WithContext(ctx), businessID)
	if err != nil {
		return filestorage.File{}, err
	}
	if business.LogoID == nil {
		return filestorage.File{}, apperror.New(apperror.NotFound, "business %s has no logo", businessID)
	}
	return s.Storage.Get(ctx, formatLogoKey(businessID, *business.LogoID))
}

// parseLogo takes the content type from the content, never from the uploader's header.
func parseLogo(content []byte) (filestorage.File, error) {
	header, format, err := image.DecodeConfig(bytes.NewReader(content))
	contentType, isSupported := logoContentTypesByFormat[format]
	if err != nil || !isSupported {
		return filestorage.File{}, apperror.NewInvalidField("body", "must be a PNG or JPEG image")
	}
	if max(header.Width, header.Height) > maxLogoSidePixels {
		return filestorage.File{}, apperror.NewInvalidField("body",
			"image size %dx%d exceeds %d pixels a side", header.Width, header.Height, maxLogoSidePixels)
	}
	return filestorage.File{ContentType: contentType, Content: content}, nil
}

func formatLogoKey(businessID, logoID uuid.UUID) string {
	return fmt.Sprintf("logos/%s/%s", businessID, logoID)
}
