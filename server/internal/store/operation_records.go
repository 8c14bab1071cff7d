package store

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm/clause"
)

const uniqueViolationCode = "23505"

// ErrTaskClaimed is returned by ClaimCreatedTask when another operation has claimed the task.
var ErrTaskClaimed = errors.New("task is claimed by another operation")

// OperationRecord is the idempotency record of an operation.
type OperationRecord struct {
	AccountID   string `gorm:"primaryKey"`
	OperationID string `gorm:"primaryKey"`
	SourceID    string
	// Status is empty while a task create is unfinished.
	Status        string
	Reason        string
	CreatedTaskID string
	CreatedAt     time.Time
}

// ListOperationRecords returns the account's records for operationIDs.
func (s *Store) ListOperationRecords(ctx context.Context, accountID string, operationIDs []string) ([]OperationRecord, error) {
	var records []OperationRecord
	err := s.db.WithContext(ctx).
		Where("account_id = ? AND operation_id IN ?", accountID, operationIDs).
		Find(&records).Error
	if err != nil {
		return nil, fmt.Errorf("list operation records: %w", err)
	}
	return records, nil
}

// ListTaskCreateRecords returns the records that have claimed a task in one of sourceIDs.
func (s *Store) ListTaskCreateRecords(ctx context.Context, accountID string, sourceIDs []string) ([]OperationRecord, error) {
	var records []OperationRecord
	err := s.db.WithContext(ctx).
		Where("account_id = ? AND source_id IN ? AND created_task_id <> ''", accountID, sourceIDs).
		Find(&records).Error
	if err != nil {
		return nil, fmt.Errorf("list task create records: %w", err)
	}
	return records, nil
}

// SaveOperationRecord inserts record, or updates the status and reason of the existing one.
func (s *Store) SaveOperationRecord(ctx context.Context, record OperationRecord) error {
	err := s.db.WithContext(ctx).Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "account_id"}, {Name: "operation_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"status", "reason"}),
	}).Create(&record).Error
	if err != nil {
		return fmt.Errorf("save operation record: %w", err)
	}
	return nil
}

// DeleteOperationRecord deletes the record of the operation, if there is one.
func (s *Store) DeleteOperationRecord(ctx context.Context, accountID, operationID string) error {
	err := s.db.WithContext(ctx).
		Where("account_id = ? AND operation_id = ?", accountID, operationID).
		Delete(&OperationRecord{}).Error
	if err != nil {
		return fmt.Errorf("delete operation record: %w", err)
	}
	return nil
}

// ClaimCreatedTask records taskID as the task that the operation created.
func (s *Store) ClaimCreatedTask(ctx context.Context, accountID, operationID, taskID string) error {
	err := s.db.WithContext(ctx).Model(&OperationRecord{}).
		Where("account_id = ? AND operation_id = ?", accountID, operationID).
		Update("created_task_id", taskID).Error
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok && postgresError.Code == uniqueViolationCode {
		return ErrTaskClaimed
	}
	if err != nil {
		return fmt.Errorf("claim created task: %w", err)
	}
	return nil
}
