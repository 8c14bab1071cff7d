package demodata

import (
	"fmt"
	"math/rand/v2"
	"time"

	"google.golang.org/api/calendar/v3"
	"google.golang.org/api/tasks/v1"

	"daybraid/server/dev/fakegoogle"
)

const (
	// nearDayCount days on either side of today hold exactly Size.ItemsPerDay items.
	nearDayCount = 7
	// The other items lie within these bounds, which are inside the window that the server syncs.
	pastDayCount   = 56
	futureDayCount = 360

	itemsPerTask = 4
)

var (
	topics     = []string{"Budget", "Design", "Hiring", "Launch", "Roadmap", "Support", "Security", "Pricing", "Research", "Billing", "Onboarding", "Partner"}
	eventNouns = []string{"review", "sync", "workshop", "planning", "call", "demo", "retro", "briefing"}
	taskNouns  = []string{"report", "checklist", "proposal", "summary", "estimate", "follow-up"}
	guestNames = []string{"Tomas Berg", "Priya Nair", "Marcus Lee", "Ines Duarte"}
)

// Size describes a generated user. Events and Tasks are totals over all calendars and lists.
type Size struct {
	Calendars int `json:"calendars"`
	TaskLists int `json:"taskLists"`
	Events    int `json:"events"`
	Tasks     int `json:"tasks"`
	// ItemsPerDay is the number of items, a quarter of them tasks, on today and on each of the
	// seven days before and after it. Where the totals run out, the days nearest today come first.
	ItemsPerDay int    `json:"itemsPerDay"`
	Seed        uint64 `json:"seed"`
}

type generator struct {
	builder
	random *rand.Rand
}

// NewLargeUser returns a user of that size. The same seed gives the same titles and times.
func NewLargeUser(email string, size Size, today time.Time) fakegoogle.User {
	g := generator{newBuilder(email, today), rand.New(rand.NewPCG(size.Seed, 0))}
	user := fakegoogle.User{Email: email, TimeZone: g.timeZone}
	for index := range max(size.Calendars, 1) {
		entry := &calendar.CalendarListEntry{Primary: index == 0, Summary: fmt.Sprintf("Calendar %d", index+1)}
		user.Calendars = append(user.Calendars, fakegoogle.Calendar{Entry: entry})
	}
	for index := range max(size.TaskLists, 1) {
		user.TaskLists = append(user.TaskLists, fakegoogle.TaskList{List: &tasks.TaskList{Title: fmt.Sprintf("List %d", index+1)}})
	}
	tasksPerDay := size.ItemsPerDay / itemsPerTask
	for index := range size.Events {
		target := &user.Calendars[index%len(user.Calendars)]
		target.Events = append(target.Events, g.generateEvent(index, g.chooseDay(index, size.ItemsPerDay-tasksPerDay)))
	}
	for index := range size.Tasks {
		target := &user.TaskLists[index%len(user.TaskLists)]
		target.Tasks = append(target.Tasks, g.generateTask(index, g.chooseDay(index, tasksPerDay)))
	}
	return user
}

// chooseDay fills the near days in the order 0, 1, -1, 2, -2, and then picks far days at random.
func (g generator) chooseDay(index, countPerDay int) int {
	if index < countPerDay*(2*nearDayCount+1) {
		rank := index / countPerDay
		if rank%2 == 1 {
			return (rank + 1) / 2
		}
		return -rank / 2
	}
	day := g.random.IntN(pastDayCount+futureDayCount-2*nearDayCount) - pastDayCount
	if day >= -nearDayCount {
		day += 2*nearDayCount + 1
	}
	return day
}

func (g generator) chooseWord(words []string) string {
	return words[g.random.IntN(len(words))]
}

func (g generator) generateTitle(nouns []string, index int) string {
	return fmt.Sprintf("%s %s %d", g.chooseWord(topics), g.chooseWord(nouns), index+1)
}

// generateEvent gives one event in five the guests, notes and Meet link of a real meeting.
func (g generator) generateEvent(index, day int) *calendar.Event {
	var options []eventOption
	if g.random.IntN(5) == 0 {
		options = []eventOption{
			g.withGuests(newGuest(g.chooseWord(guestNames), "accepted")), withDescription(designReviewNotes), withMeet("kfp-dzrw-qno"),
		}
	}
	hour, minute, durationMinutes := 7+g.random.IntN(13), 15*g.random.IntN(4), 15*(1+g.random.IntN(4))
	return g.newEvent(g.generateTitle(eventNouns, index), day, hour, minute, durationMinutes, options...)
}

// generateTask completes the tasks before the near days, so that the number of overdue tasks on
// today's screen does not grow with the totals.
func (g generator) generateTask(index, day int) *tasks.Task {
	title := g.generateTitle(taskNouns, index)
	if day < -nearDayCount {
		return g.newCompletedTask(title, day)
	}
	return g.newPriorityTask(title, day, g.random.IntN(priorityHigh+1), "")
}
