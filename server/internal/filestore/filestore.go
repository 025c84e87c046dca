// Package filestore keeps uploaded files on disk, in one directory per owner, so that deleting an
// account needs no list of its files. Paths consist of UUIDs alone.
package filestore

import (
	"errors"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/google/uuid"

	"porchlight.app/server/internal/apperror"
)

// ErrFileNotFound means that no file has the given owner and ID.
var ErrFileNotFound = apperror.New(apperror.NotFound, "file_not_found", "That photo is no longer available.")

// Store reads and writes the files under one directory, which all replicas share.
type Store struct{ rootDirectory string }

// New returns a Store. rootDirectory is created by the first write.
func New(rootDirectory string) *Store {
	return &Store{rootDirectory: rootDirectory}
}

// WriteFile stores content atomically: a reader never sees a partial file.
func (s *Store) WriteFile(ownerID, fileID uuid.UUID, content []byte) error {
	directory := s.getOwnerDirectory(ownerID)
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return err
	}
	temporaryFile, err := os.CreateTemp(directory, "upload-*")
	if err != nil {
		return err
	}
	defer os.Remove(temporaryFile.Name())
	_, err = temporaryFile.Write(content)
	if err := errors.Join(err, temporaryFile.Sync(), temporaryFile.Close()); err != nil {
		return err
	}
	return os.Rename(temporaryFile.Name(), s.getFilePath(ownerID, fileID))
}

// ReadFile returns the file's content or ErrFileNotFound.
func (s *Store) ReadFile(ownerID, fileID uuid.UUID) ([]byte, error) {
	content, err := os.ReadFile(s.getFilePath(ownerID, fileID))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, ErrFileNotFound.WithDetail("no file has the ID %s", fileID)
	}
	return content, err
}

// DeleteFile succeeds also if the file does not exist.
func (s *Store) DeleteFile(ownerID, fileID uuid.UUID) error {
	return os.RemoveAll(s.getFilePath(ownerID, fileID))
}

// DeleteOwnerFiles deletes every file of ownerID.
func (s *Store) DeleteOwnerFiles(ownerID uuid.UUID) error {
	return os.RemoveAll(s.getOwnerDirectory(ownerID))
}

func (s *Store) getOwnerDirectory(ownerID uuid.UUID) string {
	return filepath.Join(s.rootDirectory, ownerID.String())
}

func (s *Store) getFilePath(ownerID, fileID uuid.UUID) string {
	return filepath.Join(s.getOwnerDirectory(ownerID), fileID.String())
}
