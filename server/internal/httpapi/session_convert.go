package httpapi

import (
	"passfold/server/api"
	"passfold/server/internal/business"
	"passfold/server/internal/reservation"
	"passfold/server/internal/schedule"
)

func toSession(session schedule.Session, owner business.Business) api.Session {
	result := api.Session{
		ID:                session.ID,
		BusinessID:        session.BusinessID,
		Category:          api.Category(session.Category),
		Title:             session.Title,
		Description:       toOptional(session.Description),
		ResourceName:      session.ResourceName,
		InstructorName:    toOptional(session.InstructorName),
		StartsAt:          owner.ToLocalTime(session.StartsAt),
		EndsAt:            owner.ToLocalTime(session.EndsAt),
		Capacity:          session.Capacity,
		BookedCount:       session.BookedCount,
		RemainingCapacity: session.GetRemainingCapacity(),
		Price:             toMoney(session.Price, owner),
		PricingUnit:       api.PricingUnit(session.PricingUnit),
		MaxPartySize:      session.MaxPartySize,
		CancelCutoffHours: session.CancelCutoffHours,
		WaiverIds:         session.WaiverIDs,
		Status:            api.SessionStatus(session.Status),
		Revision:          session.Revision,
	}
	if session.MemberPrice != nil {
		result.MemberPrice = new(toMoney(*session.MemberPrice, owner))
	}
	return result
}

func toViewedSession(listing reservation.PricedListing, owner business.Business) api.Session {
	result := toSession(listing.Session, owner)
	result.Viewer = &api.SessionViewer{
		Price:           toMoney(listing.OwnLine.Rate, owner),
		IsMemberRate:    listing.OwnLine.IsMemberRate(),
		BookingID:       listing.BookingID,
		BookingStatus:   (*api.BookingStatus)(listing.BookingStatus),
		WaitlistEntryID: listing.WaitlistEntryID,
		WaitlistStatus:  (*api.WaitlistStatus)(listing.WaitlistStatus),
	}
	if coverage := listing.OwnLine.Coverage; coverage != nil {
		result.Viewer.CoverageName = &coverage.Name
	}
	return result
}

func toViewedSessions(listings []reservation.PricedListing, owner business.Business) []api.Session {
	return mapSlice(listings, func(listing reservation.PricedListing) api.Session { return toViewedSession(listing, owner) })
}

func toSessionSummary(session schedule.Session, owner business.Business) api.SessionSummary {
	return api.SessionSummary{
		ID:             session.ID,
		Category:       api.Category(session.Category),
		Title:          session.Title,
		ResourceName:   session.ResourceName,
		InstructorName: toOptional(session.InstructorName),
		StartsAt:       owner.ToLocalTime(session.StartsAt),
		EndsAt:         owner.ToLocalTime(session.EndsAt),
		PricingUnit:    api.PricingUnit(session.PricingUnit),
		Status:         api.SessionStatus(session.Status),
	}
}

func toScheduleDay(day schedule.Day) api.ScheduleDay {
	return api.ScheduleDay{
		Date:       api.Date{Time: day.Date},
		Categories: mapSlice(day.Categories, func(category string) api.Category { return api.Category(category) }),
	}
}
