package httpapi

// convertSlice never returns nil, which would be encoded as null where the contract has an array.
func convertSlice[From, To any](values []From, convert func(From) To) []To {
	converted := make([]To, len(values))
	for index, value := range values {
		converted[index] = convert(value)
	}
	return converted
}
