package fakes

import (
	"net/http"
	"net/http/httptest"
	"sync/atomic"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"

	"passfold/server/internal/filestorage"
)

const bucketName = "passfold"

// S3 is an in-memory S3 server on loopback, with one bucket.
type S3 struct {
	backend       *s3mem.Backend
	server        *httptest.Server
	isUnavailable atomic.Bool
}

func startS3() (*S3, error) {
	s3 := &S3{backend: s3mem.New()}
	if err := s3.backend.CreateBucket(bucketName); err != nil {
		return nil, err
	}
	handler := gofakes3.New(s3.backend).Server()
	s3.server = httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if s3.isUnavailable.Load() {
			writer.WriteHeader(http.StatusServiceUnavailable)
			return
		}
		handler.ServeHTTP(writer, request)
	}))
	return s3, nil
}

// GetClientConfig returns the settings of a filestorage.Client that uses this server.
func (s *S3) GetClientConfig() filestorage.Config {
	return filestorage.Config{
		Endpoint:        s.server.URL,
		Region:          "us-east-1",
		Bucket:          bucketName,
		AccessKeyID:     "fake-access-key",
		SecretAccessKey: "fake-secret-key",
	}
}

// SetUnavailable starts or ends an outage.
func (s *S3) SetUnavailable(isUnavailable bool) {
	s.isUnavailable.Store(isUnavailable)
}

// ListKeys returns the key of every stored object.
func (s *S3) ListKeys() ([]string, error) {
	objects, err := s.backend.ListBucket(bucketName, nil, gofakes3.ListBucketPage{})
	if err != nil {
		return nil, err
	}
	var keys []string
	for _, object := range objects.Contents {
		keys = append(keys, object.Key)
	}
	return keys, nil
}
