package textutil_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/textutil"
)

func TestCollapseSpacesRemovesLineBreaks(t *testing.T) {
	require.Equal(t, "Dana Rivera", textutil.CollapseSpaces(" Dana\r\n Rivera "))
}

func TestFoldForSearchRemovesCaseAndAccents(t *testing.T) {
	require.Equal(t, "aulestrasse cafe", textutil.FoldForSearch("Äulestraße CAFÉ"))
}
