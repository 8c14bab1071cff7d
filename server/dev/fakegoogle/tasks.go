package fakegoogle

import (
	"cmp"
	"regexp"
	"time"

	"google.golang.org/api/tasks/v1"
)

var taskIDPattern = regexp.MustCompile(`^[\w-]+$`)

// timeRange includes its start and excludes its end. A zero bound is open.
type timeRange struct {
	start, end time.Time
}

// contains is false for an absent timestamp, unless both bounds are open.
func (r timeRange) contains(timestamp string) bool {
	if r.start.IsZero() && r.end.IsZero() {
		return true
	}
	instant, err := time.Parse(time.RFC3339, timestamp)
	return err == nil && !instant.Before(r.start) && (r.end.IsZero() || instant.Before(r.end))
}

func (c *call) findTask() (*taskListState, *tasks.Task, error) {
	list, err := c.findTaskList()
	if err != nil {
		return nil, nil, err
	}
	id := c.request.PathValue("task")
	if task := list.findTask(id); task != nil {
		return list, task, nil
	}
	if !taskIDPattern.MatchString(id) {
		return nil, nil, newInvalidError("Invalid task ID")
	}
	return nil, nil, errNotFound
}

func listTasks(c *call) (any, error) {
	list, err := c.findTaskList()
	if err != nil {
		return nil, err
	}
	var updated, due, completed timeRange
	if err := c.parseTimes(map[string]*time.Time{
		"updatedMin": &updated.start,
		"dueMin":     &due.start, "dueMax": &due.end,
		"completedMin": &completed.start, "completedMax": &completed.end,
	}); err != nil {
		return nil, err
	}
	pager, err := newPager(c, 20, 100, 0)
	if err != nil {
		return nil, err
	}
	page, nextPageToken := selectPage(pager, list.tasks, func(task *tasks.Task) bool {
		return updated.contains(task.Updated) && due.contains(task.Due) &&
			completed.contains(*cmp.Or(task.Completed, new(""))) && c.showsTask(task)
	})
	return &tasks.Tasks{Kind: "tasks#tasks", Etag: list.list.Etag, Items: page, NextPageToken: nextPageToken}, nil
}

func (c *call) showsTask(task *tasks.Task) bool {
	return (task.Status != statusCompleted || c.query.Get("showCompleted") != "false") &&
		(!task.Hidden || c.isTrue("showHidden")) &&
		(!task.Deleted || c.isTrue("showDeleted")) &&
		(task.AssignmentInfo == nil || c.isTrue("showAssigned"))
}

func getTask(c *call) (any, error) {
	_, task, err := c.findTask()
	return task, err
}

// insertTask ignores the body's id, so a repeated request creates a second task.
func insertTask(c *call) (any, error) {
	list, err := c.findTaskList()
	if err != nil {
		return nil, err
	}
	var requested tasks.Task
	if err := c.decodeBody(&requested); err != nil {
		return nil, err
	}
	task := tasks.Task{Parent: c.query.Get("parent")}
	if err := list.checkParent(task.Parent); err != nil {
		return nil, err
	}
	copyWritableTaskFields(&task, &requested)
	if c.isBypass {
		task.AssignmentInfo = requested.AssignmentInfo
	}
	return &task, list.saveTask(&task, formatTimestamp(time.Now()))
}

func copyWritableTaskFields(target, source *tasks.Task) {
	target.Title, target.Notes, target.Due, target.Deadline = source.Title, source.Notes, source.Due, source.Deadline
	target.Status, target.Completed, target.Deleted = source.Status, source.Completed, source.Deleted
}

func patchTask(c *call) (any, error) {
	list, current, err := c.findTask()
	if err != nil {
		return nil, err
	}
	if current.Deleted {
		return current, nil
	}
	if err := c.checkIfMatch(current.Etag); err != nil {
		return nil, err
	}
	patched, _, err := applyPatch(c, current)
	if err != nil {
		return nil, err
	}
	task := *current
	copyWritableTaskFields(&task, patched)
	if parent := list.findTask(task.Parent); parent != nil && parent.Status == statusCompleted && current.Status == statusCompleted {
		task.Status, task.Completed = current.Status, current.Completed
	}
	// Google's own apps hide a task when they complete it.
	if c.isDevToken && current.Status != statusCompleted && task.Status == statusCompleted {
		task.Hidden = true
	}
	return &task, list.saveWithCascade(&task)
}

func deleteTask(c *call) (any, error) {
	list, task, err := c.findTask()
	if err != nil || task.Deleted {
		return nil, err
	}
	if err := c.checkIfMatch(task.Etag); err != nil {
		return nil, err
	}
	return nil, list.deleteTask(*task)
}
