// Package filestorage keeps small files in one private S3 bucket.
package filestorage

import (
	"bytes"
	"context"
	"errors"
	"io"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"

	"passfold/server/internal/apperror"
)

const (
	serviceName = "file storage"
	// operationTimeout includes the SDK's retries, and is shorter than the app's request timeout.
	operationTimeout = 10 * time.Second
	maxAttemptCount  = 2
)

// Config says how to reach the bucket. An empty Endpoint means Amazon S3.
type Config struct {
	Endpoint        string `env:"S3_ENDPOINT"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
}

// File is the content of one object.
type File struct {
	ContentType string
	Content     []byte
}

// Client reads and writes objects. A failed call returns a ServiceUnavailable error.
type Client struct {
	s3     *s3.Client
	bucket string
}

// NewClient uses only the credentials in config, and never the instance metadata service.
func NewClient(config Config) *Client {
	options := s3.Options{
		Region:           config.Region,
		Credentials:      credentials.NewStaticCredentialsProvider(config.AccessKeyID, config.SecretAccessKey, ""),
		RetryMaxAttempts: maxAttemptCount,
		// Many S3-compatible servers support neither bucket subdomains nor the newer checksums.
		UsePathStyle:               true,
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	}
	if config.Endpoint != "" {
		options.BaseEndpoint = &config.Endpoint
	}
	return &Client{s3: s3.New(options), bucket: config.Bucket}
}

// Put creates or replaces the object at key.
func (c *Client) Put(ctx context.Context, key string, file File) error {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	_, err := c.s3.PutObject(ctx, &s3.PutObjectInput{
		Bucket:      &c.bucket,
		Key:         &key,
		ContentType: &file.ContentType,
		Body:        bytes.NewReader(file.Content),
	})
	return convertError(err, key)
}

// Get returns the object at key, or a NotFound error.
func (c *Client) Get(ctx context.Context, key string) (File, error) {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	object, err := c.s3.GetObject(ctx, &s3.GetObjectInput{Bucket: &c.bucket, Key: &key})
	if err != nil {
		return File{}, convertError(err, key)
	}
	defer object.Body.Close()
	content, err := io.ReadAll(object.Body)
	return File{ContentType: aws.ToString(object.ContentType), Content: content}, convertError(err, key)
}

// Delete removes the object at key. A missing object is not an error.
func (c *Client) Delete(ctx context.Context, key string) error {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	_, err := c.s3.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &c.bucket, Key: &key})
	return convertError(err, key)
}

func convertError(err error, key string) error {
	if err == nil {
		return nil
	}
	if _, ok := errors.AsType[*types.NoSuchKey](err); ok {
		return apperror.New(apperror.NotFound, "file %s does not exist", key)
	}
	return apperror.NewUnavailable(serviceName, err)
}
