package itemsync

import (
	"time"

	"daybraid/server/internal/openapi"
)

// Day counts from the phone's today. Each includes a margin, since ranges are in UTC.
const (
	previewPastDayCount   = 9
	previewFutureDayCount = 16
	windowPastDayCount    = 61
	windowFutureDayCount  = 367
	// windowMarginDayCount is how far today can advance before a calendar is listed again.
	windowMarginDayCount = 7
)

func buildPreviewRange(today time.Time) openapi.DateRange {
	return buildRange(today, previewPastDayCount, previewFutureDayCount)
}

// buildWindow has a spare day at the start, because today moves back when the user travels west.
func buildWindow(today time.Time) openapi.DateRange {
	return buildRange(today, windowPastDayCount+1, windowFutureDayCount+windowMarginDayCount)
}

func isWindowCurrent(window openapi.DateRange, today time.Time) bool {
	required := buildRange(today, windowPastDayCount, windowFutureDayCount)
	return window.Start <= required.Start && required.End <= window.End
}

func buildRange(today time.Time, pastDayCount, futureDayCount int) openapi.DateRange {
	return openapi.DateRange{
		Start: today.AddDate(0, 0, -pastDayCount).Format(time.DateOnly),
		End:   today.AddDate(0, 0, futureDayCount).Format(time.DateOnly),
	}
}
