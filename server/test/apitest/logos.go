package apitest

import (
	"bytes"
	"image"
	"image/png"

	"github.com/stretchr/testify/require"

	"passfold/server/test/testdb"
)

// EncodeBlankPNG returns an image that is one pixel high.
func EncodeBlankPNG(t testdb.TB, width int) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, width, 1))))
	return content.Bytes()
}

// UploadLogo sends content as the business's logo.
func (b *Business) UploadLogo(content []byte) *Response {
	b.T.Helper()
	return b.WithHeader("Content-Type", "image/png").Put("/staff/business/logo", content)
}
