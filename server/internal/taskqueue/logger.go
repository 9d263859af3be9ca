package taskqueue

import (
	"fmt"
	"log/slog"
)

// asynqLogger adapts slog to asynq.Logger, whose methods take fmt.Sprint operands.
type asynqLogger struct{ logger *slog.Logger }

func (l asynqLogger) Debug(operands ...any) { l.logger.Debug(fmt.Sprint(operands...)) }
func (l asynqLogger) Info(operands ...any)  { l.logger.Info(fmt.Sprint(operands...)) }
func (l asynqLogger) Warn(operands ...any)  { l.logger.Warn(fmt.Sprint(operands...)) }
func (l asynqLogger) Error(operands ...any) { l.logger.Error(fmt.Sprint(operands...)) }
func (l asynqLogger) Fatal(operands ...any) { l.logger.Error(fmt.Sprint(operands...)) }
