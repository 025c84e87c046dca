package roadgraph

import (
	"slices"
	"strings"

	"porchlight.app/server/internal/road"
)

// sequenceTrie stores the edge sequences that turn restrictions forbid. Each trie node stands for
// the sequence that leads to it from the root.
type sequenceTrie struct {
	children    map[EdgeID]*sequenceTrie
	isForbidden bool
}

func (t *sequenceTrie) forbidSequence(sequence []EdgeID) {
	for _, edge := range sequence {
		if t.children == nil {
			t.children = map[EdgeID]*sequenceTrie{}
		}
		if t.children[edge] == nil {
			t.children[edge] = &sequenceTrie{}
		}
		t = t.children[edge]
	}
	t.isForbidden = true
}

// advanceMatches extends each partly driven sequence by edge and drops those that edge leaves.
func advanceMatches(matches []*sequenceTrie, edge EdgeID) (advanced []*sequenceTrie, isForbidden bool) {
	for _, match := range matches {
		if child := match.children[edge]; child != nil {
			advanced = append(advanced, child)
			isForbidden = isForbidden || child.isForbidden
		}
	}
	return advanced, isForbidden
}

// indexRestrictions skips a restriction whose members are missing or do not connect.
func (b *builder) indexRestrictions(restrictions []road.Restriction) *sequenceTrie {
	restrictionsByWay := map[int64][]road.Restriction{}
	for _, restriction := range restrictions {
		restrictionsByWay[restriction.FromWayID] = append(restrictionsByWay[restriction.FromWayID], restriction)
	}
	trie := &sequenceTrie{}
	for edge := range EdgeID(len(b.Edges)) {
		for _, restriction := range restrictionsByWay[b.GetRoad(edge).WayID] {
			value := parseRestriction(restriction.Tags)
			sequences := b.findSequences(edge, restriction, strings.HasSuffix(value, "_u_turn"))
			if strings.HasPrefix(value, "only_") {
				sequences = b.listDeviations(sequences)
			} else if !strings.HasPrefix(value, "no_") {
				continue
			}
			for _, sequence := range sequences {
				trie.forbidSequence(sequence)
			}
		}
	}
	return trie
}

// findSequences returns the edge sequences that start with from and follow restriction's members.
func (b *builder) findSequences(from EdgeID, restriction road.Restriction, isUTurn bool) [][]EdgeID {
	if len(restriction.ViaWayIDs) > 0 {
		return b.extendSequence([]EdgeID{from}, append(slices.Clone(restriction.ViaWayIDs), restriction.ToWayID))
	}
	if viaNode, exists := b.nodeIDs[restriction.ViaNodeID]; !exists || viaNode != b.Edges[from].To {
		return nil
	}
	var sequences [][]EdgeID
	for _, to := range b.outgoingEdges[b.Edges[from].To] {
		// On a way that continues past the via node, only the value tells a U-turn from going straight.
		isOtherMovement := restriction.FromWayID == restriction.ToWayID && b.IsUTurn(from, to) != isUTurn
		if b.GetRoad(to).WayID == restriction.ToWayID && !isOtherMovement {
			sequences = append(sequences, []EdgeID{from, to})
		}
	}
	return sequences
}

// extendSequence continues sequence along wayIDs in order, up to the first edge of the last way.
func (b *builder) extendSequence(sequence []EdgeID, wayIDs []int64) [][]EdgeID {
	if len(wayIDs) == 0 {
		return [][]EdgeID{sequence}
	}
	var sequences [][]EdgeID
	last := sequence[len(sequence)-1]
	for _, next := range b.outgoingEdges[b.Edges[last].To] {
		if b.IsUTurn(last, next) || slices.Contains(sequence, next) {
			continue
		}
		extended := append(slices.Clone(sequence), next)
		if wayID := b.GetRoad(next).WayID; wayID == wayIDs[0] {
			sequences = append(sequences, b.extendSequence(extended, wayIDs[1:])...)
		} else if len(sequence) > 1 && wayID == b.GetRoad(last).WayID {
			sequences = append(sequences, b.extendSequence(extended, wayIDs)...)
		}
	}
	return sequences
}

// listDeviations returns every sequence that starts like a mandatory one and then leaves them all.
func (b *builder) listDeviations(mandatorySequences [][]EdgeID) [][]EdgeID {
	var deviations [][]EdgeID
	for _, sequence := range mandatorySequences {
		for length := 1; length < len(sequence); length++ {
			for _, next := range b.outgoingEdges[b.Edges[sequence[length-1]].To] {
				continuesWithNext := func(other []EdgeID) bool { return length < len(other) && other[length] == next }
				if !slices.ContainsFunc(mandatorySequences, continuesWithNext) {
					deviations = append(deviations, append(slices.Clone(sequence[:length]), next))
				}
			}
		}
	}
	return deviations
}
