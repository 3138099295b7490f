package testkit

import "sync"

// RunConcurrently starts every task at the same moment and waits for all of them.
func RunConcurrently(tasks ...func()) {
	start := make(chan struct{})
	var group sync.WaitGroup
	for _, task := range tasks {
		group.Go(func() {
			<-start
			task()
		})
	}
	close(start)
	group.Wait()
}

// CountConcurrentStatuses sends requestCount requests at once and counts the responses by status.
func CountConcurrentStatuses(requestCount int, send func(index int) *Response) map[int]int {
	statuses := make([]int, requestCount)
	tasks := make([]func(), requestCount)
	for index := range tasks {
		tasks[index] = func() { statuses[index] = send(index).Status }
	}
	RunConcurrently(tasks...)

	statusCounts := map[int]int{}
	for _, status := range statuses {
		statusCounts[status]++
	}
	return statusCounts
}
