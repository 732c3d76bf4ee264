package apitest

import (
	"bytes"
	"image"
	"image/png"
	"net/http"

	"github.com/stretchr/testify/require"

	"passfold/server/api"
)

// NewWaiverBody returns a request for a "Health form" with one optional text field, "injuries",
// after applying overrides.
func NewWaiverBody(overrides ...JSON) JSON {
	return MergeJSON(JSON{
		"title":  "Health form",
		"body":   "Exercise carries some risk.",
		"fields": []JSON{{"key": "injuries", "label": "Any injuries?", "type": "text", "required": false}},
	}, overrides...)
}

// CreateWaiver publishes the waiver of NewWaiverBody.
func (b *Business) CreateWaiver(overrides ...JSON) api.Waiver {
	b.T.Helper()
	return Decode[api.Waiver](b.Post("/staff/waivers", NewWaiverBody(overrides...)), http.StatusCreated)
}

// ReviseWaiver publishes the waiver of NewWaiverBody as the next version of previous.
func (b *Business) ReviseWaiver(previous api.Waiver, overrides ...JSON) api.Waiver {
	b.T.Helper()
	return Decode[api.Waiver](b.Put("/staff/waivers/"+previous.ID.String(), NewWaiverBody(overrides...)), http.StatusOK)
}

// TrySignWaiver is SignWaiver for a request that the server may refuse.
func (c *Client) TrySignWaiver(waiver api.Waiver, overrides ...JSON) *Response {
	c.T.Helper()
	body := MergeJSON(JSON{"version": waiver.Version, "answers": JSON{}, "signaturePng": c.NewPNG(60, 24)}, overrides...)
	return c.Post("/waivers/"+waiver.ID.String()+"/sign", body)
}

// SignWaiver signs the given version of a waiver with no answers, after applying overrides.
func (c *Client) SignWaiver(waiver api.Waiver, overrides ...JSON) api.WaiverSignature {
	c.T.Helper()
	return Decode[api.WaiverSignature](c.TrySignWaiver(waiver, overrides...), http.StatusCreated)
}

// NewPNG returns an encoded image of the given size.
func (c *Client) NewPNG(width, height int) []byte {
	c.T.Helper()
	var encoded bytes.Buffer
	require.NoError(c.T, png.Encode(&encoded, image.NewGray(image.Rect(0, 0, width, height))))
	return encoded.Bytes()
}
