// Package archive streams ZIP files, with ZIP64 where sizes need it, and makes portable entry names.
package archive

import (
	"archive/zip"
	"io"
	"time"
)

// Writer streams a ZIP file. Its memory use does not depend on the size of an entry.
type Writer struct {
	zip *zip.Writer
}

// NewWriter returns a Writer that writes to destination.
func NewWriter(destination io.Writer) *Writer {
	return &Writer{zip: zip.NewWriter(destination)}
}

// AddDocument adds a compressed entry.
func (w *Writer) AddDocument(path string, modifiedAt time.Time, content []byte) error {
	entry, err := w.createEntry(path, modifiedAt, zip.Deflate)
	if err != nil {
		return err
	}
	_, err = entry.Write(content)
	return err
}

// CreateMedia starts an uncompressed entry: media is already compressed, and Deflate would limit
// the download to about 30 MB/s. The entry is writable until the next call on w.
func (w *Writer) CreateMedia(path string, modifiedAt time.Time) (io.Writer, error) {
	return w.createEntry(path, modifiedAt, zip.Store)
}

// Close writes the central directory. It does not close the destination.
func (w *Writer) Close() error {
	return w.zip.Close()
}

func (w *Writer) createEntry(path string, modifiedAt time.Time, method uint16) (io.Writer, error) {
	// Without Modified an entry has no extra field, and Info-ZIP's unzip then ignores the UTF-8 flag.
	header := &zip.FileHeader{Name: path, Method: method, Modified: modifiedAt}
	header.SetMode(0o644)
	return w.zip.CreateHeader(header)
}
