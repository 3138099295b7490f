package encryption

import (
	"context"
	"io"
	"sync"

	"golang.org/x/sync/errgroup"
)

const (
	// A block of 256 KiB amortizes the system calls and still fits in the CPU cache.
	packagesPerBlock = 4
	// maxQueuedBlocks bounds how far the producer runs ahead of the writer.
	maxQueuedBlocks = 2
)

type blockBuffer [packagesPerBlock * PackageSize]byte

var blockPool = sync.Pool{New: func() any { return new(blockBuffer) }}

type filledBlock struct {
	buffer *blockBuffer
	size   int64
}

// copyBlocks writes length bytes that fillBlock produces, blockSize at a time. fillBlock runs in
// its own goroutine, so the cipher's work on one block overlaps the write of the previous one.
func copyBlocks(destination io.Writer, length, blockSize int64, fillBlock func([]byte) error) (int64, error) {
	ctx, stopProducer := context.WithCancel(context.Background())
	defer stopProducer()
	blocks := make(chan filledBlock, maxQueuedBlocks)

	var producer errgroup.Group
	producer.Go(func() error {
		defer close(blocks)
		for remaining := length; remaining > 0 && ctx.Err() == nil; remaining -= blockSize {
			block := filledBlock{blockPool.Get().(*blockBuffer), min(remaining, blockSize)}
			if err := fillBlock(block.buffer[:block.size]); err != nil {
				return err
			}
			select {
			case blocks <- block:
			case <-ctx.Done():
			}
		}
		return nil
	})

	var writtenCount int64
	for block := range blocks {
		count, err := destination.Write(block.buffer[:block.size])
		writtenCount += int64(count)
		blockPool.Put(block.buffer)
		if err != nil {
			stopProducer()
			// The caller may close the source once this returns.
			_ = producer.Wait()
			return writtenCount, err
		}
	}
	return writtenCount, producer.Wait()
}
