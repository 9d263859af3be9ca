package job

import (
	"fmt"
	"slices"
	"strings"

	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/model"
	"highbeam/server/internal/text"
)

// A search first resolves prefixes and misspellings to whole words, and then looks for jobs with those words.
// That keeps a job's row short, and lets PostgreSQL estimate how many jobs have a word.

// IndexWords makes the SearchWords of a job findable by their prefixes and misspellings.
func IndexWords(tx *gorm.DB, words []string) error {
	const batchSize = 1000
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).CreateInBatches(ListSearchTerms(words), batchSize).Error; err != nil {
		return fmt.Errorf("index %d search words: %w", len(words), err)
	}
	return nil
}

// ListSearchTerms returns the rows of job_search_terms for words. Sorted words give concurrent inserts one lock order.
func ListSearchTerms(words []string) []model.JobSearchTerm {
	var rows []model.JobSearchTerm
	for _, word := range words {
		if text.IsBodyTerm(word) {
			continue
		}
		for _, term := range text.ExpandSearchWords(word) {
			rows = append(rows, model.JobSearchTerm{Term: term, Word: word})
		}
	}
	return rows
}

// findQueryWords returns, for each word of query, the indexed words that it can mean and its body term.
func findQueryWords(tx *gorm.DB, query string) ([][]string, error) {
	termLists := text.BuildQueryTerms(query)
	if len(termLists) == 0 {
		return nil, nil
	}
	var rows []model.JobSearchTerm
	if err := tx.Find(&rows, "term = ANY(?)", pq.StringArray(slices.Concat(termLists...))).Error; err != nil {
		return nil, fmt.Errorf("find the words of a job search: %w", err)
	}
	wordLists := make([][]string, len(termLists))
	for index, terms := range termLists {
		words := slices.DeleteFunc(slices.Clone(terms), func(term string) bool { return !text.IsBodyTerm(term) })
		for _, row := range rows {
			if slices.Contains(terms, row.Term) {
				words = append(words, row.Word)
			}
		}
		slices.Sort(words)
		wordLists[index] = slices.Compact(words)
	}
	return wordLists, nil
}

// maxEstimatedWordCount is the longest word list that the planner sees. It assumes that up to 0.5% of jobs have each
// rare word, so for the many words of a short prefix it would read the whole table instead of the GIN index.
const maxEstimatedWordCount = 20

// hasWords is true for a row of job_listings, whose alias is jobs, that has a word of each of wordLists.
func hasWords(wordLists [][]string) clause.Expr {
	condition := gorm.Expr("true")
	for _, words := range wordLists {
		anyWord := gorm.Expr("?::tsquery", formatAnyWord(words))
		if len(words) > maxEstimatedWordCount {
			anyWord = gorm.Expr("(SELECT ?)", anyWord)
		}
		condition = gorm.Expr("? AND jobs.search_vector @@ ?", condition, anyWord)
	}
	return condition
}

// hasCommonWords is hasWords for words that are known to match many jobs. coalesce hides them from the GIN index,
// and from the planner, which underestimates words that occur together.
func hasCommonWords(wordLists [][]string) clause.Expr {
	if len(wordLists) == 0 {
		return hasWords(nil)
	}
	return gorm.Expr("coalesce(?, false)", hasWords(wordLists))
}

var lexemeEscaper = strings.NewReplacer(`'`, `''`, `\`, `\\`)

// formatAnyWord returns a tsquery that matches a job with any of words, and no job if words is empty.
// It nests them as a balanced tree, because PostgreSQL recurses once for each level.
func formatAnyWord(words []string) string {
	switch len(words) {
	case 0:
		return ""
	case 1:
		return "'" + lexemeEscaper.Replace(words[0]) + "'"
	}
	middle := len(words) / 2
	return "(" + formatAnyWord(words[:middle]) + "|" + formatAnyWord(words[middle:]) + ")"
}
