package fakegoogle

import (
	"cmp"
	"strconv"
)

// pageToken continues a listing.
type pageToken struct {
	Index int
	// Version is the collection's version at the first page. The sync token carries it, so a
	// change made between two pages is in the next increment.
	Version          int64
	FollowsEmptyPage bool
	Fingerprint      string
}

// pager cuts one page out of a collection.
type pager struct {
	token   pageToken
	size    int
	isEmpty bool
}

func newPager(c *call, defaultSize, maxSize int, version int64) (pager, error) {
	size, err := strconv.Atoi(cmp.Or(c.query.Get("maxResults"), strconv.Itoa(defaultSize)))
	if err != nil || size < 1 {
		return pager{}, newInvalidError("Invalid value for maxResults: %q", c.query.Get("maxResults"))
	}
	fingerprint := c.request.URL.Path + c.query.Get("singleEvents")
	token := pageToken{Version: version, Fingerprint: fingerprint}
	if encoded := c.query.Get("pageToken"); encoded != "" {
		if decodeToken(encoded, &token) != nil || token.Fingerprint != fingerprint || token.Index < 0 {
			return pager{}, newInvalidError("Invalid page token value.")
		}
	}
	settings := c.user.settings
	if c.isBypass {
		settings = Settings{}
	}
	return pager{
		token:   token,
		size:    min(size, maxSize, cmp.Or(settings.PageSize, maxSize)),
		isEmpty: settings.EmptyPages && !token.FollowsEmptyPage,
	}, nil
}

// selectPage returns the next elements that match, and the next page's token if more remain.
func selectPage[T any](p pager, elements []T, matches func(T) bool) (page []T, nextPageToken string) {
	next := p.token
	next.FollowsEmptyPage = p.isEmpty
	if p.isEmpty {
		return nil, encodeToken(next)
	}
	for ; next.Index < len(elements); next.Index++ {
		element := elements[next.Index]
		if !matches(element) {
			continue
		}
		if len(page) == p.size {
			return page, encodeToken(next)
		}
		page = append(page, element)
	}
	return page, ""
}
