package routing

type queueItem[T any] struct {
	priority float32
	value    T
}

// priorityQueue is a binary min-heap. container/heap would allocate on every push.
type priorityQueue[T any] []queueItem[T]

func (q *priorityQueue[T]) push(value T, priority float32) {
	items := append(*q, queueItem[T]{})
	index := len(items) - 1
	for index > 0 && items[(index-1)/2].priority > priority {
		items[index] = items[(index-1)/2]
		index = (index - 1) / 2
	}
	items[index] = queueItem[T]{priority: priority, value: value}
	*q = items
}

func (q *priorityQueue[T]) pop() (value T, priority float32) {
	items := *q
	lastIndex := len(items) - 1
	first, last := items[0], items[lastIndex]
	index := 0
	for child := 1; child < lastIndex; child = 2*index + 1 {
		if items[child+1].priority < items[child].priority {
			child++
		}
		if last.priority <= items[child].priority {
			break
		}
		items[index] = items[child]
		index = child
	}
	items[index] = last
	*q = items[:lastIndex]
	return first.value, first.priority
}
