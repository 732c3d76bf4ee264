package waiver

import (
	"bytes"
	"encoding/base64"
	"errors"
	"fmt"
	"image/png"

	"github.com/google/uuid"
)

const (
	maxImageBytes      = 256 << 10
	maxImageSidePixels = 2048
)

var errNotPNG = errors.New("must be a base64 PNG image")

// decodeImage returns the bytes of a base64 PNG. Its errors are safe to send to the client.
func decodeImage(encoded string) ([]byte, error) {
	if encoded == "" {
		return nil, errors.New("is required")
	}
	content, err := base64.StdEncoding.DecodeString(encoded)
	if err != nil {
		return nil, errNotPNG
	}
	if len(content) > maxImageBytes {
		return nil, fmt.Errorf("has %d bytes, above the limit of %d", len(content), maxImageBytes)
	}

	// The header is checked first, because a small file can declare gigabytes of pixels.
	header, err := png.DecodeConfig(bytes.NewReader(content))
	if err != nil {
		return nil, errNotPNG
	}
	if max(header.Width, header.Height) > maxImageSidePixels {
		return nil, fmt.Errorf("is %dx%d pixels, above the limit of %d a side", header.Width, header.Height, maxImageSidePixels)
	}
	if _, err := png.Decode(bytes.NewReader(content)); err != nil {
		return nil, errNotPNG
	}
	return content, nil
}

func formatImageKey(signatureID uuid.UUID) string {
	return "signatures/" + signatureID.String() + ".png"
}
