// Package worker runs periodic jobs through asynq. A task carries no state: each job finds its due
// work in PostgreSQL, so losing Redis only delays it.
package worker

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	defaultInterval   = time.Second
	taskCheckInterval = 250 * time.Millisecond
	jobTimeout        = time.Minute
	queueName         = "passfold"
)

// Job is a function that handles whatever is due. It must be safe to run twice, and in several
// processes at once.
type Job struct {
	Name string
	// Interval defaults to one second.
	Interval time.Duration
	Run      func(context.Context) error
}

// exclusiveJob runs at most once at a time in this process, so that a slow job holds only one of
// the worker's goroutines and never delays the others.
type exclusiveJob struct {
	Job
	mutex sync.Mutex
}

// ProcessTask implements asynq.Handler. A failed task is not retried, because the next one follows.
func (j *exclusiveJob) ProcessTask(ctx context.Context, _ *asynq.Task) error {
	if !j.mutex.TryLock() {
		return nil
	}
	defer j.mutex.Unlock()
	if err := j.Run(ctx); err != nil {
		slog.ErrorContext(ctx, "job failed", "job", j.Name, "error", err)
	}
	return nil
}

func (j *exclusiveJob) waitAndRun(ctx context.Context) error {
	j.mutex.Lock()
	defer j.mutex.Unlock()
	return j.Run(ctx)
}

// Worker runs a fixed list of jobs.
type Worker struct {
	jobs []*exclusiveJob
}

// New returns a Worker for jobs, whose names must be unique.
func New(jobs []Job) *Worker {
	worker := &Worker{}
	for _, job := range jobs {
		worker.jobs = append(worker.jobs, &exclusiveJob{Job: job})
	}
	return worker
}

// RunOnce runs every job in order, without Redis, and returns when all have finished.
func (w *Worker) RunOnce(ctx context.Context) error {
	var errs []error
	for _, job := range w.jobs {
		if err := job.waitAndRun(ctx); err != nil {
			errs = append(errs, fmt.Errorf("job %s: %w", job.Name, err))
		}
	}
	return errors.Join(errs...)
}

// Run schedules and processes the jobs until ctx is cancelled, and then lets running jobs finish.
func (w *Worker) Run(ctx context.Context, redisClient *redis.Client) error {
	scheduler := asynq.NewSchedulerFromRedisClient(redisClient, &asynq.SchedulerOpts{
		Logger:   asynqLogger{},
		LogLevel: asynq.FatalLevel, // The server below already logs Redis failures.
	})
	mux := asynq.NewServeMux()
	for _, job := range w.jobs {
		mux.Handle(job.Name, job)
		schedule := "@every " + cmp.Or(job.Interval, defaultInterval).String()
		task := asynq.NewTask(job.Name, nil, asynq.Queue(queueName), asynq.MaxRetry(0), asynq.Timeout(jobTimeout))
		if _, err := scheduler.Register(schedule, task); err != nil {
			return fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
	}

	server := asynq.NewServerFromRedisClient(redisClient, asynq.Config{
		// The extra goroutine discards the tasks of jobs that are still running.
		Concurrency:       len(w.jobs) + 1,
		Queues:            map[string]int{queueName: 1},
		TaskCheckInterval: taskCheckInterval,
		BaseContext:       func() context.Context { return context.WithoutCancel(ctx) },
		Logger:            asynqLogger{},
		LogLevel:          asynq.WarnLevel,
	})
	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start asynq server: %w", err)
	}
	defer server.Shutdown()
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start asynq scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	<-ctx.Done()
	return nil
}
