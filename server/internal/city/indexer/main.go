// Command indexer writes the rows of city's search index to standard output. generate_data.sh runs it.
// Standard input has one line for each city, in the order of cities.tsv: its name, a tab, and its comma-separated alternate names.
package main

import (
	"fmt"
	"io"
	"log"
	"os"
	"slices"
	"strings"

	"highbeam/server/internal/city"
)

func main() {
	input, err := io.ReadAll(os.Stdin)
	if err != nil {
		log.Fatalf("read standard input: %v", err)
	}
	var rows []string
	for cityIndex, line := range slices.Collect(strings.Lines(string(input))) {
		name, alternateNames, _ := strings.Cut(line, "\t")
		rows = append(rows, city.BuildSearchRows(cityIndex, name, strings.Split(alternateNames, ","))...)
	}
	slices.Sort(rows)
	if _, err := fmt.Println(strings.Join(rows, "\n")); err != nil {
		log.Fatalf("write standard output: %v", err)
	}
}
