package blob

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"regexp"
)

const (
	directoryMode = 0o700
	fileMode      = 0o600
	// The first characters of a key name its subdirectory, which keeps each directory small.
	shardNameLength = 2
)

var keyPattern = regexp.MustCompile(`^[0-9A-Za-z][0-9A-Za-z_-]{2,127}$`)

// FileStore keeps each blob in one file. It holds no state in memory, so several processes may
// share its directory.
type FileStore struct {
	directory string
}

// NewFileStore returns a store in directory, which it creates if necessary.
func NewFileStore(directory string) (*FileStore, error) {
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return nil, fmt.Errorf("create blob directory: %w", err)
	}
	return &FileStore{directory: directory}, nil
}

// WriteChunk implements Store.
func (s *FileStore) WriteChunk(_ context.Context, key string, offset int64, chunk io.WriterTo) error {
	path, err := s.getPath(key)
	if err != nil {
		return err
	}
	if offset == 0 {
		if err := s.createFile(path); err != nil {
			return fmt.Errorf("create blob %s: %w", key, err)
		}
	}
	file, err := openFile(path, os.O_WRONLY)
	if err != nil {
		return err
	}
	defer file.Close()
	if _, err := chunk.WriteTo(&writebackWriter{file: file, offset: offset}); err != nil {
		return fmt.Errorf("write blob %s at offset %d: %w", key, offset, err)
	}
	return file.Sync()
}

// Open implements Store.
func (s *FileStore) Open(_ context.Context, key string) (io.ReadSeekCloser, error) {
	path, err := s.getPath(key)
	if err != nil {
		return nil, err
	}
	file, err := openFile(path, os.O_RDONLY)
	if err != nil {
		return nil, err
	}
	return file, nil
}

// Delete implements Store.
func (s *FileStore) Delete(_ context.Context, key string) error {
	path, err := s.getPath(key)
	if err != nil {
		return err
	}
	err = os.Remove(path)
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	if err != nil {
		return err
	}
	return syncDirectory(filepath.Dir(path))
}

func (s *FileStore) getPath(key string) (string, error) {
	if !keyPattern.MatchString(key) {
		return "", fmt.Errorf("blob key %q does not match %s", key, keyPattern)
	}
	return filepath.Join(s.directory, key[:shardNameLength], key), nil
}

// createFile makes the directory entries of path durable, which syncing the file alone does not.
func (s *FileStore) createFile(path string) error {
	shardDirectory := filepath.Dir(path)
	if err := os.MkdirAll(shardDirectory, directoryMode); err != nil {
		return err
	}
	file, err := openFile(path, os.O_WRONLY|os.O_CREATE)
	if err != nil {
		return err
	}
	return errors.Join(file.Close(), syncDirectory(shardDirectory), syncDirectory(s.directory))
}

// writebackWriter sends each block toward the disk as it is written, so the disk works while the
// rest of the chunk is still arriving and the final fsync has little left to wait for.
type writebackWriter struct {
	file   *os.File
	offset int64
}

func (w *writebackWriter) Write(block []byte) (int, error) {
	count, err := w.file.WriteAt(block, w.offset)
	startWriteback(w.file, w.offset, int64(count))
	w.offset += int64(count)
	return count, err
}

func openFile(path string, flag int) (*os.File, error) {
	file, err := os.OpenFile(path, flag, fileMode)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, fmt.Errorf("%w: %s", ErrNotFound, filepath.Base(path))
	}
	return file, err
}

func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}
