// Package shortcode generates and compares the codes that people read out and type.
package shortcode

import (
	"crypto/rand"
	"strings"
	"unicode"
)

// alphabet omits 0, 1, I and O, which are easily confused. Its 32 characters divide 256 evenly, so
// each is equally likely.
const alphabet = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"

// Generate returns a random code in normalized form.
func Generate(length int) string {
	code := make([]byte, length)
	_, _ = rand.Read(code) // It never returns an error.
	for index, randomByte := range code {
		code[index] = alphabet[int(randomByte)%len(alphabet)]
	}
	return string(code)
}

// Normalize upper-cases code and removes its spaces and hyphens.
func Normalize(code string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || unicode.Is(unicode.Dash, character) {
			return -1
		}
		return unicode.ToUpper(character)
	}, code)
}
