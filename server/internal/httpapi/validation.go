package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"reflect"
	"strings"

	"github.com/go-playground/validator/v10"

	"rankline/server/internal/domain"
	"rankline/server/internal/httpapi/api"
)

// validateRequests applies the validate tags of openapi.yaml to each request's
// parameters and body. The extra rule "enum" accepts the values of a schema's enum.
func validateRequests() api.StrictMiddlewareFunc {
	validate := validator.New(validator.WithRequiredStructEnabled())
	validate.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	if err := validate.RegisterValidation("enum", isEnumMember); err != nil {
		panic(err)
	}
	validate.RegisterStructValidation(validatePeriodOrder, api.ReportPeriod{})
	return func(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
		return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
			err := validate.Struct(request)
			if fieldErrors, ok := errors.AsType[validator.ValidationErrors](err); ok {
				err = domain.Errorf(domain.CodeInvalidRequest, "%s %s", fieldErrors[0].Field(), describeViolation(fieldErrors[0]))
			}
			if err != nil {
				return nil, err
			}
			return next(ctx, w, r, request)
		}
	}
}

func isEnumMember(field validator.FieldLevel) bool {
	value, ok := reflect.TypeAssert[interface{ Valid() bool }](field.Field())
	return ok && value.Valid()
}

func validatePeriodOrder(level validator.StructLevel) {
	if period, ok := reflect.TypeAssert[api.ReportPeriod](level.Current()); ok && period.EndDate.Before(period.StartDate) {
		level.ReportError(period.EndDate, "endDate", "EndDate", "period_order", period.StartDate.String())
	}
}

func describeViolation(violation validator.FieldError) string {
	switch violation.Tag() {
	case "required":
		return "is required"
	case "enum":
		return fmt.Sprintf("must be a value of its enum, got %q", violation.Value())
	case "period_order":
		return fmt.Sprintf("must not be before startDate %s, got %s", violation.Param(), violation.Value())
	case "min":
		return describeBound("at least", violation)
	case "max":
		return describeBound("at most", violation)
	case "len":
		return describeBound("exactly", violation)
	default:
		return strings.TrimSpace("must satisfy the rule " + violation.Tag() + " " + violation.Param())
	}
}

// describeBound repeats only numbers, since a string can be a credential.
func describeBound(relation string, violation validator.FieldError) string {
	if kind := violation.Kind(); kind == reflect.String || kind == reflect.Slice {
		return fmt.Sprintf("must have a length of %s %s", relation, violation.Param())
	}
	return fmt.Sprintf("must be %s %s, got %v", relation, violation.Param(), violation.Value())
}
