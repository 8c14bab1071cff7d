package demodata

import (
	"slices"
	"time"

	"google.golang.org/api/calendar/v3"
	"google.golang.org/api/tasks/v1"

	"daybraid/server/dev/fakegoogle"
)

const everyWorkday = "RRULE:FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR"

const designReviewNotes = `<p>Final look at the <b>onboarding flow</b> before launch.</p>` +
	`<ul><li>Walk through the new sign-up screens</li><li>Agree on empty states</li><li>Decide what waits for 1.1</li></ul>` +
	`<p>Please read <a href="https://example.com/launch/design-brief">the design brief</a> first.</p>`

func (b builder) buildWorkUser() fakegoogle.User {
	return fakegoogle.User{
		Email:        b.email,
		Name:         demoUserName,
		HostedDomain: demoDomain,
		TimeZone:     b.timeZone,
		Calendars: []fakegoogle.Calendar{
			{
				Entry:  &calendar.CalendarListEntry{Primary: true},
				Events: slices.Concat(b.buildWorkToday(), b.buildWorkSeries(), b.buildWorkMonth()),
			},
			b.buildTeamCalendar(),
			b.buildColleagueCalendar(),
		},
		TaskLists: []fakegoogle.TaskList{
			{List: &tasks.TaskList{Title: "My Tasks"}, Tasks: b.buildWorkTasks()},
			{List: &tasks.TaskList{Title: "Hiring"}, Tasks: []*tasks.Task{
				b.newPriorityTask("Review the hiring plan", 0, priorityMedium, "Two design roles are still open."),
				b.newTask("Write interview feedback", b.findWorkday(2)),
				b.newTask("Shortlist research candidates", b.findWorkday(7)),
			}},
		},
	}
}

func (b builder) buildWorkToday() []*calendar.Event {
	return []*calendar.Event{
		// The RDATE gives today a stand-up on a weekend too.
		b.newEvent("Stand-up", b.findWeekday(time.Monday, -5), 9, 0, 30, withRecurrence(everyWorkday, "RDATE:"+b.formatRuleTime(0, 9, 0))),
		b.newEvent("Design review", 0, 11, 0, 90,
			withMeet("kfp-dzrw-qno"), withLocation("Studio, 3rd floor"), withDescription(designReviewNotes),
			b.withGuests(newGuest("Tomas Berg", "accepted"), newGuest("Priya Nair", "accepted"), newGuest("Marcus Lee", "tentative"), newGuest("Ines Duarte", "needsAction"))),
		b.newEvent("Budget sync", 0, 15, 0, 60, withLocation("Room 2B"), b.withGuests(newGuest("Marcus Lee", "accepted"))),
	}
}

func (b builder) buildWorkSeries() []*calendar.Event {
	return []*calendar.Event{
		b.newWeeklyEvent("Weekly planning", time.Monday, 10, 0, 60, b.withInvitation("Priya Nair", "accepted"), withMeet("wne-hbtx-cua")),
		b.newWeeklyEvent("1:1 with Tomas", time.Tuesday, 14, 0, 30, b.withGuests(newGuest("Tomas Berg", "accepted"))),
		b.newWeeklyEvent("Focus time", time.Thursday, 9, 30, 90, withType("focusTime")),
		b.newWeeklyEvent("Demo and retro", time.Friday, 16, 0, 60, withLocation("Kitchen")),
		b.newAllDayEvent("Office", b.findWeekday(time.Monday, -5), 1, withType("workingLocation"), withRecurrence(everyWorkday)),
	}
}

func (b builder) buildWorkMonth() []*calendar.Event {
	day := b.findWorkday
	return []*calendar.Event{
		b.newEvent("Launch kickoff", day(-10), 11, 0, 120, withLocation("Studio, 3rd floor")),
		b.newEvent("Accessibility audit", day(-8), 15, 0, 60),
		b.newEvent("Pricing workshop", day(-6), 11, 0, 150),
		b.newEvent("Customer interviews", day(-4), 11, 0, 180),
		b.newEvent("Coffee with Ines", day(-3), 15, 0, 30),
		b.newEvent("Quarterly planning", day(-1), 11, 0, 180, withLocation("Boardroom")),
		b.newEvent("Usability testing", day(-1), 14, 30, 90),
		b.newEvent("Roadmap check-in", day(1), 11, 30, 45, b.withInvitation("Priya Nair", "needsAction"), withMeet("rta-mvjy-ekd"),
			withDescription("A quick look at what moves to next quarter.")),
		b.newEvent("Interview: product designer", day(2), 11, 0, 60, withMeet("hqs-onlb-wzi"), b.withGuests(newGuest("Ines Duarte", "accepted"))),
		b.newEvent("Lunch with Marcus", day(2), 12, 30, 60, withLocation("Café Lumen")),
		b.newEvent("Launch rehearsal", day(2), 14, 30, 90, withLocation("Studio, 3rd floor")),
		b.newEvent("Sales demo", day(3), 11, 0, 60, b.withInvitation("Marcus Lee", "declined")),
		b.newSharedMeeting(),
		b.newEvent("Northwind contract call", day(4), 15, 0, 45, withMeet("zub-ycke-fmr")),
		b.newEvent("Launch go/no-go", day(5), 11, 0, 60, b.withInvitation("Tomas Berg", "accepted")),
		b.newEvent("Support handover", day(6), 13, 0, 60),
		b.newEvent("All hands", day(8), 11, 0, 60, b.withInvitation("Priya Nair", "tentative"), withLocation("Atrium")),
		b.newEvent("Research readout", day(10), 15, 0, 60),
		b.newEvent("Performance reviews", day(13), 11, 0, 150),
	}
}

func (b builder) buildTeamCalendar() fakegoogle.Calendar {
	return fakegoogle.Calendar{
		Entry: &calendar.CalendarListEntry{Summary: "Product team", AccessRole: "writer", BackgroundColor: "#33b679"},
		Events: []*calendar.Event{
			b.newAllDayEvent("Code freeze", b.findWorkday(4), 1),
			b.newAllDayEvent("Porto offsite", b.findWeekday(time.Tuesday, 1), 3, withLocation("Porto, Portugal")),
			b.newAllDayEvent("Launch day", b.findWorkday(12), 1),
		},
	}
}

func (b builder) buildColleagueCalendar() fakegoogle.Calendar {
	return fakegoogle.Calendar{
		Entry:      &calendar.CalendarListEntry{Id: "tomas@" + demoDomain, SummaryOverride: "Tomas Berg", AccessRole: "reader", BackgroundColor: "#f4511e"},
		Unselected: true,
		Events: []*calendar.Event{
			b.newEvent("Architecture review", 0, 13, 0, 60),
			b.newEvent("Physiotherapy", b.findWorkday(1), 16, 0, 60, withPrivateVisibility),
			b.newWeeklyEvent("On-call handover", time.Wednesday, 10, 0, 30),
		},
	}
}

func (b builder) buildWorkTasks() []*tasks.Task {
	checklist := b.newPriorityTask("Prepare the launch checklist", b.findWorkday(2), priorityMedium, "")
	checklist.Id = "bGF1bmNoLWNoZWNrbGlzdA"
	subtask := b.newTask("Confirm store screenshots", b.findWorkday(2))
	subtask.Parent = checklist.Id
	assigned := b.newTask("Check figures", b.findWorkday(3))
	assigned.AssignmentInfo = &tasks.AssignmentInfo{SurfaceType: "DOCUMENT", LinkToTask: "https://example.com/documents/quarterly-report"}
	return []*tasks.Task{
		b.newPriorityTask("Send the revised quote", -1, priorityHigh, "Northwind asked for freight to be included."),
		b.newTask("Write release notes", 0),
		b.newCompletedTask("Share the review agenda", 0),
		b.newCompletedTask("Book the offsite venue", b.findWorkday(-2)),
		b.newPriorityTask("Submit travel expenses", -12, priorityLow, ""),
		b.newTask("Reply to the legal questions", b.findWorkday(1)),
		checklist,
		subtask,
		assigned,
		b.newPriorityTask("Draft the launch announcement", b.findWorkday(6), priorityHigh, ""),
		{Title: "Tidy the design library"},
	}
}
