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
	list.Kind, list.Etag, list.Updated = "tasks#taskList", formatEtag(generateVersion()), formatTimestamp(seededAt)
	list.SelfLink = "https://www.googleapis.com/tasks/v1/users/@me/lists/" + list.Id
	state := &taskListState{list: &list, indexesByID: map[string]int{}}
	for index, original := range seed.Tasks {
		task := *cmp.Or(original, &tasks.Task{})
		if err := state.saveTask(&task, cmp.Or(task.Updated, formatTimestamp(seededAt))); err != nil {
			return nil, fmt.Errorf("tasks[%d]: %w", index, err)
		}
	}
	return state, nil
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
