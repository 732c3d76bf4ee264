package httpapi

import (
	"context"
	"io"

	"gorm.io/gorm"

	"passfold/server/api"
	"passfold/server/internal/business"
	"passfold/server/internal/database"
)

func (s *Server) GetStaffBusiness(
	ctx context.Context, _ api.GetStaffBusinessRequestObject,
) (api.GetStaffBusinessResponseObject, error) {
	return api.GetStaffBusiness200JSONResponse(toBusiness(ctx, getStaffBusiness(ctx))), nil
}

func (s *Server) UpdateBusiness(
	ctx context.Context, request api.UpdateBusinessRequestObject,
) (api.UpdateBusinessResponseObject, error) {
	updated, err := database.TransactWithResult(ctx, s.DB, func(tx *gorm.DB) (business.Business, error) {
		return business.Update(tx, getStaffBusiness(ctx).ID, func(current *business.Business) {
			assignOptional(&current.Name, request.Body.Name)
			assignOptional(&current.Town, request.Body.Town)
			assignOptional(&current.Address, request.Body.Address)
			assignOptional(&current.Phone, request.Body.Phone)
			assignOptional(&current.Timezone, request.Body.Timezone)
			assignOptional(&current.CheckinWindowMin, request.Body.CheckinWindowMin)
			assignOptional(&current.OfferHoldMin, request.Body.OfferHoldMin)
			assignOptional(&current.PointsPerCheckin, request.Body.PointsPerCheckin)
		})
	})
	if err != nil {
		return nil, err
	}
	return api.UpdateBusiness200JSONResponse(toBusiness(ctx, updated)), nil
}

func (s *Server) UploadBusinessLogo(
	ctx context.Context, request api.UploadBusinessLogoRequestObject,
) (api.UploadBusinessLogoResponseObject, error) {
	content, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, err
	}
	updated, err := s.Logos.ReplaceLogo(ctx, getStaffBusiness(ctx).ID, content)
	if err != nil {
		return nil, err
	}
	return api.UploadBusinessLogo200JSONResponse(toBusiness(ctx, updated)), nil
}
