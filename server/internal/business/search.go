package business

import (
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"
)

const maxSearchResultCount = 50

// undecomposedLetters spells the letters that Unicode does not split into a base letter and an accent.
var undecomposedLetters = strings.NewReplacer(
	"æ", "ae", "œ", "oe", "ø", "o", "ł", "l", "đ", "d", "ð", "d", "þ", "th", "ı", "i", "ħ", "h",
)

// Search returns the businesses whose name or town contains every word of query, by name.
// A blank query matches all businesses.
func Search(db *gorm.DB, query string) ([]Business, error) {
	words := strings.Fields(normalizeSearchText(query))
	if len(words) == 0 && strings.TrimSpace(query) != "" {
		return nil, nil
	}
	for _, word := range words {
		db = db.Where("strpos(search_text, ?) > 0", word)
	}
	var businesses []Business
	err := db.Order("search_text, id").Limit(maxSearchResultCount).Find(&businesses).Error
	return businesses, err
}

// normalizeSearchText removes letter case, accents and apostrophes, and turns other punctuation into spaces.
func normalizeSearchText(text string) string {
	folded := undecomposedLetters.Replace(cases.Fold().String(norm.NFKD.String(text)))
	return strings.Map(func(character rune) rune {
		switch {
		case unicode.IsMark(character) || character == '\'' || character == '’':
			return -1
		case unicode.IsLetter(character) || unicode.IsNumber(character):
			return character
		default:
			return ' '
		}
	}, folded)
}
