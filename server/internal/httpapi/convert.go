package httpapi

// getValue returns the zero value for an absent optional field.
func getValue[T any](optional *T) T {
	if optional == nil {
		var zero T
		return zero
	}
	return *optional
}

// omitZero makes an optional field absent if value is the zero value.
func omitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

// mapSlice converts each item. It never returns nil, which would encode as null.
func mapSlice[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}
