package shortcode_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"passfold/server/internal/shortcode"
)

func TestGenerateOmitsEasilyConfusedCharacters(t *testing.T) {
	assert.Regexp(t, `^[2-9A-HJ-NP-Z]{1000}$`, shortcode.Generate(1000))
}

func TestNormalizeIgnoresCaseSpacesAndHyphens(t *testing.T) {
	for _, typed := range []string{"k7m4xq2p", " K7M4 XQ2P ", "k7m4-xq2p", "K7M4\u2013XQ2P", "K7M4\u00a0XQ2P"} {
		assert.Equal(t, "K7M4XQ2P", shortcode.Normalize(typed), "input %q", typed)
	}
}
