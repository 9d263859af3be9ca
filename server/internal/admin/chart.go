package admin

import (
	"fmt"
	"slices"
	"time"
)

const (
	chartDayLayout = "2 Jan"
	// barFillRatio is the part of a day's column that its bar covers.
	barFillRatio = 0.7
)

// chart is a bar for each day. Lengths are SVG percentages, so the chart stretches and its text does not.
type chart struct {
	Label             string
	Total             int
	PreviousTotal     int
	AxisMax           int
	AxisMiddle        int
	FirstDay, LastDay string
	Bars              []chartBar
}

type chartBar struct {
	Tooltip             string
	X, Y, Width, Height string
}

// buildChart draws counts, which has one value for each day from firstDay and is not empty.
func buildChart(label string, firstDay time.Time, counts, previousCounts []int) chart {
	axisMax := getAxisMax(slices.Max(counts))
	result := chart{
		Label: label, Total: sumCounts(counts), PreviousTotal: sumCounts(previousCounts), AxisMax: axisMax, AxisMiddle: axisMax / 2,
		FirstDay: firstDay.Format(chartDayLayout), LastDay: firstDay.AddDate(0, 0, len(counts)-1).Format(chartDayLayout),
	}
	columnWidth := 1 / float64(len(counts))
	for index, count := range counts {
		height := float64(count) / float64(axisMax)
		result.Bars = append(result.Bars, chartBar{
			Tooltip: firstDay.AddDate(0, 0, index).Format(chartDayLayout) + ": " + formatNumber(count),
			X:       formatPercent((float64(index) + (1-barFillRatio)/2) * columnWidth),
			Y:       formatPercent(1 - height),
			Width:   formatPercent(barFillRatio * columnWidth),
			Height:  formatPercent(height),
		})
	}
	return result
}

// getAxisMax returns the smallest value of 2, 4, 6, 10, 20, 40, … that is at least maxValue. Its half is whole.
func getAxisMax(maxValue int) int {
	for magnitude := 1; ; magnitude *= 10 {
		for _, factor := range []int{2, 4, 6, 10} {
			if factor*magnitude >= maxValue {
				return factor * magnitude
			}
		}
	}
}

func sumCounts(counts []int) int {
	total := 0
	for _, count := range counts {
		total += count
	}
	return total
}

func formatPercent(fraction float64) string {
	return fmt.Sprintf("%.2f%%", fraction*100)
}
