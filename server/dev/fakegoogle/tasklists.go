package fakegoogle

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"google.golang.org/api/tasks/v1"
)

type taskListState struct {
	// list does not change when one of its tasks does.
	list *tasks.TaskList
	// tasks only grows, so a page token's index stays valid.
	tasks       []*tasks.Task
	indexesByID map[string]int
}

func newTaskListState(seed TaskList, seededAt time.Time) (*taskListState, error) {
	list := *cmp.Or(seed.List, &tasks.TaskList{})
	list.Id, list.Title = cmp.Or(list.Id, newOpaqueID()), cmp.Or(list.Title, "My Tasks")
	state := &taskListState{indexesByID: map[string]int{}}
	state.saveList(list, seededAt)
	for index, original := range seed.Tasks {
		task := *cmp.Or(original, &tasks.Task{})
		if err := state.saveTask(&task, cmp.Or(task.Updated, formatTimestamp(seededAt))); err != nil {
			return nil, fmt.Errorf("tasks[%d]: %w", index, err)
		}
	}
	return state, nil
}

func (l *taskListState) saveList(list tasks.TaskList, updatedAt time.Time) {
	list.Kind, list.Etag, list.Updated = "tasks#taskList", formatEtag(nextVersion()), formatTimestamp(updatedAt)
	list.SelfLink = "https://www.googleapis.com/tasks/v1/users/@me/lists/" + list.Id
	l.list = &list
}

func (d *userData) findTaskList(id string) (*taskListState, error) {
	for _, list := range d.taskLists {
		if list.list.Id == id || id == "@default" {
			return list, nil
		}
	}
	return nil, errNotFound
}

func (c *call) findTaskList() (*taskListState, error) {
	return c.user.findTaskList(c.request.PathValue("list"))
}

func listTaskLists(c *call) (any, error) {
	pager, err := newPager(c, 1000, 1000, 0)
	if err != nil {
		return nil, err
	}
	page, nextPageToken := selectPage(pager, c.user.taskLists, func(*taskListState) bool { return true })
	lists := &tasks.TaskLists{Kind: "tasks#taskLists", NextPageToken: nextPageToken}
	for _, list := range page {
		lists.Items = append(lists.Items, list.list)
	}
	return lists, nil
}

func getTaskList(c *call) (any, error) {
	list, err := c.findTaskList()
	if err != nil {
		return nil, err
	}
	return list.list, nil
}

func insertTaskList(c *call) (any, error) {
	var requested tasks.TaskList
	if err := c.decodeBody(&requested); err != nil {
		return nil, err
	}
	list, err := newTaskListState(TaskList{List: &tasks.TaskList{Title: requested.Title}}, time.Now())
	if err != nil {
		return nil, err
	}
	c.user.taskLists = append(c.user.taskLists, list)
	return list.list, nil
}

// patchTaskList ignores If-Match, as Google does for lists.
func patchTaskList(c *call) (any, error) {
	list, err := c.findTaskList()
	if err != nil {
		return nil, err
	}
	patched, _, err := applyPatch(c, list.list)
	if err != nil {
		return nil, err
	}
	list.saveList(tasks.TaskList{Id: list.list.Id, Title: patched.Title}, time.Now())
	return list.list, nil
}

// deleteTaskList leaves no tombstone.
func deleteTaskList(c *call) (any, error) {
	list, err := c.findTaskList()
	if err != nil {
		return nil, err
	}
	index := slices.Index(c.user.taskLists, list)
	if index == 0 {
		return nil, newInvalidError("Cannot delete the default task list.")
	}
	c.user.taskLists = slices.Delete(c.user.taskLists, index, index+1)
	return nil, nil
}
