package problem

import (
	"errors"

	"yearpost.app/server/api"
)

// ValueError says what is wrong with one input value.
type ValueError api.FieldErrorCode

// The ways in which a value can be wrong.
const (
	ErrRequired       = ValueError(api.FieldErrorCodeRequired)
	ErrInvalid        = ValueError(api.FieldErrorCodeInvalid)
	ErrTooShort       = ValueError(api.FieldErrorCodeTooShort)
	ErrTooLong        = ValueError(api.FieldErrorCodeTooLong)
	ErrDuplicate      = ValueError(api.FieldErrorCodeDuplicate)
	ErrUnreachable    = ValueError(api.FieldErrorCodeUnreachable)
	ErrSMSUnsupported = ValueError(api.FieldErrorCodeSmsUnsupported)
)

func (e ValueError) Error() string { return "value error: " + string(e) }

// Fields collects the errors of a request's fields. The zero value is ready to use.
type Fields []api.FieldError

// Add records err for field. A nil err is ignored, and one that is no ValueError counts as invalid.
func (f *Fields) Add(field string, err error) {
	if err == nil {
		return
	}
	valueError, ok := errors.AsType[ValueError](err)
	if !ok {
		valueError = ErrInvalid
	}
	*f = append(*f, api.FieldError{Field: field, Code: api.FieldErrorCode(valueError)})
}

// Err returns a "validation_failed" Error, or nil when no field has an error.
func (f Fields) Err() error {
	if len(f) == 0 {
		return nil
	}
	problem := New(api.ProblemCodeValidationFailed, "field %s: %s", f[0].Field, f[0].Code)
	problem.Fields = f
	return problem
}

// ForField returns a "validation_failed" Error for one field, or nil when err is nil.
func ForField(field string, err error) error {
	var fields Fields
	fields.Add(field, err)
	return fields.Err()
}
