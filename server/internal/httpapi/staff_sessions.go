package httpapi

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/api"
	"passfold/server/internal/availability"
	"passfold/server/internal/business"
	"passfold/server/internal/schedule"
)

func (s *Server) ListStaffSessions(
	ctx context.Context, request api.ListStaffSessionsRequestObject,
) (api.ListStaffSessionsResponseObject, error) {
	owner, params := getStaffBusiness(ctx), request.Params
	var nextCursor *string
	sessions, err := availability.ListCurrent(ctx, s.DB, s.Clock.Now(), func(db *gorm.DB) ([]schedule.Session, error) {
		page, err := schedule.ListForStaff(db, owner, fromOptionalDate(params.Date), newPageRequest(params.Cursor, params.Limit))
		nextCursor = page.NextCursor
		return page.Items, err
	})
	items := mapSlice(sessions, func(session schedule.Session) api.Session { return toSession(session, owner) })
	return api.ListStaffSessions200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (s *Server) GetStaffSession(
	ctx context.Context, request api.GetStaffSessionRequestObject,
) (api.GetStaffSessionResponseObject, error) {
	session, err := s.getCurrentStaffSession(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetStaffSession200JSONResponse(toSession(session, getStaffBusiness(ctx))), nil
}

func (s *Server) CreateSession(
	ctx context.Context, request api.CreateSessionRequestObject,
) (api.CreateSessionResponseObject, error) {
	owner, body := getStaffBusiness(ctx), request.Body
	details := schedule.Details{
		Category:       string(body.Category),
		Title:          body.Title,
		Description:    fromOptional(body.Description),
		ResourceName:   body.ResourceName,
		InstructorName: fromOptional(body.InstructorName),
		StartsAt:       body.StartsAt,
		EndsAt:         body.EndsAt,
		Capacity:       body.Capacity,
		MaxPartySize:   body.MaxPartySize,
		PricingUnit:    schedule.PricingUnit(fromOptional(body.PricingUnit)),
		WaiverIDs:      fromOptional(body.WaiverIds),
		Terms:          schedule.Terms{CancelCutoffHours: body.CancelCutoffHours},
	}
	if err := applyPrices(&details.Terms, &body.Price, body.MemberPrice, owner); err != nil {
		return nil, err
	}
	session, err := schedule.Create(s.DB.WithContext(ctx), owner, details)
	if err != nil {
		return nil, err
	}
	return api.CreateSession201JSONResponse(toSession(session, owner)), nil
}

func (s *Server) UpdateSession(
	ctx context.Context, request api.UpdateSessionRequestObject,
) (api.UpdateSessionResponseObject, error) {
	owner, body := getStaffBusiness(ctx), request.Body
	session, err := s.Cancellations.UpdateSession(ctx, owner, request.ID, func(details *schedule.Details) error {
		assignOptional(&details.Category, (*string)(body.Category))
		assignOptional(&details.Title, body.Title)
		assignOptional(&details.Description, body.Description)
		assignOptional(&details.ResourceName, body.ResourceName)
		assignOptional(&details.InstructorName, body.InstructorName)
		assignOptional(&details.StartsAt, body.StartsAt)
		assignOptional(&details.EndsAt, body.EndsAt)
		assignOptional(&details.Capacity, body.Capacity)
		assignOptional(&details.MaxPartySize, body.MaxPartySize)
		assignOptional(&details.PricingUnit, (*schedule.PricingUnit)(body.PricingUnit))
		assignOptional(&details.WaiverIDs, body.WaiverIds)
		assignOptional(&details.CancelCutoffHours, body.CancelCutoffHours)
		return applyPrices(&details.Terms, body.Price, body.MemberPrice, owner)
	})
	if err != nil {
		return nil, err
	}
	return api.UpdateSession200JSONResponse(toSession(session, owner)), nil
}

func (s *Server) CancelSession(
	ctx context.Context, request api.CancelSessionRequestObject,
) (api.CancelSessionResponseObject, error) {
	owner := getStaffBusiness(ctx)
	session, err := s.Cancellations.CancelSession(ctx, owner, request.ID)
	if err != nil {
		return nil, err
	}
	return api.CancelSession200JSONResponse(toSession(session, owner)), nil
}

func (s *Server) getCurrentStaffSession(ctx context.Context, sessionID uuid.UUID) (schedule.Session, error) {
	return availability.GetCurrent(ctx, s.DB, s.Clock.Now(), func(db *gorm.DB) (schedule.Session, error) {
		return schedule.Get(db, getStaffBusiness(ctx), sessionID)
	})
}

// applyPrices sets those of the prices that are not nil.
func applyPrices(terms *schedule.Terms, price, memberPrice *api.MoneyInput, owner business.Business) error {
	if price != nil {
		amount, err := parseMoney("price", *price, owner)
		if err != nil {
			return err
		}
		terms.Price = amount
	}
	if memberPrice != nil {
		amount, err := parseMoney("memberPrice", *memberPrice, owner)
		if err != nil {
			return err
		}
		terms.MemberPrice = &amount
	}
	return nil
}
