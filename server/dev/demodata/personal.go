package demodata

import (
	"time"

	"google.golang.org/api/calendar/v3"
	"google.golang.org/api/tasks/v1"

	"daybraid/server/dev/fakegoogle"
)

const firstHolidayYear = 2024

// Each holiday has its date in firstHolidayYear, and the rule parts that move it in later years.
var holidays = []struct {
	title string
	month time.Month
	day   int
	rule  string
}{
	{"New Year's Day", time.January, 1, ""},
	{"Martin Luther King Jr. Day", time.January, 15, ";BYMONTH=1;BYDAY=3MO"},
	{"Valentine's Day", time.February, 14, ""},
	{"St. Patrick's Day", time.March, 17, ""},
	{"Earth Day", time.April, 22, ""},
	{"Memorial Day", time.May, 27, ";BYMONTH=5;BYDAY=-1MO"},
	{"Juneteenth", time.June, 19, ""},
	{"Independence Day", time.July, 4, ""},
	{"Labor Day", time.September, 2, ";BYMONTH=9;BYDAY=1MO"},
	{"Halloween", time.October, 31, ""},
	{"Thanksgiving Day", time.November, 28, ";BYMONTH=11;BYDAY=4TH"},
	{"Christmas Day", time.December, 25, ""},
}

func (b builder) buildPersonalUser() fakegoogle.User {
	return fakegoogle.User{
		Email:    b.email,
		Name:     demoUserName,
		TimeZone: b.timeZone,
		Calendars: []fakegoogle.Calendar{
			{Entry: &calendar.CalendarListEntry{Primary: true, BackgroundColor: "#8e24aa"}, Events: b.buildPersonalEvents()},
			{Entry: &calendar.CalendarListEntry{Summary: "Family", BackgroundColor: "#f6bf26"}, Events: b.buildFamilyEvents()},
			buildHolidayCalendar(),
		},
		TaskLists: []fakegoogle.TaskList{
			{List: &tasks.TaskList{Title: "My Tasks"}, Tasks: []*tasks.Task{
				b.newTask("Book the car service", 0),
				b.newCompletedTask("Pay the electricity bill", -3),
				b.newPriorityTask("Renew the parking permit", -20, priorityMedium, "Bring proof of address."),
				b.newTask("Sign the school trip form", 1),
				b.newPriorityTask("Buy a present for Maya", 3, priorityHigh, "She mentioned the pottery book."),
				b.newTask("Compare home insurance", 11),
				{Title: "Plan the summer trip"},
			}},
			{List: &tasks.TaskList{Title: "Home"}, Tasks: []*tasks.Task{
				b.newTask("Return the drill", b.findWeekday(time.Saturday, 1)),
				{Title: "Fix the garden gate"},
			}},
		},
	}
}

func (b builder) buildPersonalEvents() []*calendar.Event {
	return []*calendar.Event{
		b.newEvent("School pickup", 0, 15, 0, 30, withLocation("Linden Primary School")),
		b.newWeeklyEvent("Spanish class", time.Wednesday, 18, 30, 60, withLocation("Community center")),
		b.newEvent("Haircut", b.findWorkday(-5), 17, 30, 45),
		b.newEvent("Dinner with Sam", b.findWeekday(time.Friday, 0), 19, 30, 120, withLocation("Osteria Nove")),
		b.newSharedMeeting(),
		b.newEvent("Dentist", b.findWorkday(5), 8, 0, 45, withLocation("Riverside Dental")),
		b.newAllDayEvent("Maya's birthday", 6, 1, withType("birthday"), withRecurrence("RRULE:FREQ=YEARLY")),
		b.newEvent("Flight to Porto", b.findWeekday(time.Monday, 1), 18, 40, 140, withType("fromGmail"), withLocation("Terminal 1")),
	}
}

func (b builder) buildFamilyEvents() []*calendar.Event {
	return []*calendar.Event{
		b.newEvent("Lunch at Grandma's", b.findWeekday(time.Sunday, -2), 12, 30, 150),
		b.newEvent("Parents' evening", b.findWorkday(9), 18, 0, 60, withLocation("Linden Primary School")),
		b.newEvent("Swimming gala", b.findWeekday(time.Saturday, 1), 10, 0, 120, withLocation("City pool")),
		b.newAllDayEvent("Weekend at the coast", b.findWeekday(time.Saturday, 2), 2),
	}
}

func buildHolidayCalendar() fakegoogle.Calendar {
	holidayCalendar := fakegoogle.Calendar{
		Entry: &calendar.CalendarListEntry{
			Id:              "en.usa#holiday@group.v.calendar.google.com",
			Summary:         "Holidays in United States",
			AccessRole:      "reader",
			BackgroundColor: "#0b8043",
		},
		PushUnsupported:   true,
		RejectsSyncTokens: true,
	}
	for _, holiday := range holidays {
		b := builder{today: time.Date(firstHolidayYear, holiday.month, holiday.day, 0, 0, 0, 0, time.UTC)}
		event := b.newAllDayEvent(holiday.title, 0, 1, withRecurrence("RRULE:FREQ=YEARLY"+holiday.rule))
		holidayCalendar.Events = append(holidayCalendar.Events, event)
	}
	return holidayCalendar
}
