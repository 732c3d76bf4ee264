package httpapi

import (
	"passfold/server/api"
	"passfold/server/internal/business"
	"passfold/server/internal/waiver"
)

func toWaiver(source waiver.Waiver) api.Waiver {
	return api.Waiver{
		ID:         source.ID,
		BusinessID: source.BusinessID,
		Version:    source.Version,
		Title:      source.Title,
		Body:       source.Body,
		Fields:     mapSlice(source.Fields, toWaiverField),
	}
}

func toWaiverField(field waiver.Field) api.WaiverField {
	item := api.WaiverField{Key: field.Key, Label: field.Label, Type: api.WaiverFieldType(field.Type), Required: field.IsRequired}
	if field.Type == waiver.FieldChoice {
		item.Options = &field.Options
	}
	return item
}

func toWaiverSignature(signed waiver.SignedWaiver, owner business.Business) api.WaiverSignature {
	return api.WaiverSignature{
		WaiverID:     signed.WaiverID,
		Version:      signed.Version,
		UserID:       signed.UserID,
		Content:      api.WaiverContent{Title: signed.Title, Body: signed.Body, Fields: mapSlice(signed.Fields, toWaiverField)},
		Answers:      api.WaiverAnswers(signed.Answers),
		SignaturePng: signed.PNG,
		SignedAt:     owner.ToLocalTime(signed.SignedAt),
	}
}

func toWaiverStatuses(statuses []waiver.Status, owner business.Business) []api.WaiverStatus {
	return mapSlice(statuses, func(status waiver.Status) api.WaiverStatus {
		return api.WaiverStatus{
			ID:       status.WaiverID,
			Title:    status.Title,
			IsSigned: status.IsSigned(),
			SignedAt: toOptionalLocalTime(status.SignedAt, owner),
		}
	})
}

func fromWaiverContent(body api.WaiverContent) waiver.Content {
	fields := mapSlice(body.Fields, func(field api.WaiverField) waiver.Field {
		return waiver.Field{
			Key:        field.Key,
			Label:      field.Label,
			Type:       waiver.FieldType(field.Type),
			IsRequired: field.Required,
			Options:    fromOptional(field.Options),
		}
	})
	return waiver.Content{Title: body.Title, Body: body.Body, Fields: fields}
}
