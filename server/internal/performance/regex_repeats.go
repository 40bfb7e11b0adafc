package performance

import "regexp/syntax"

// requiredRepeat says that every match has at least minCount characters of a class.
type requiredRepeat struct {
	class    syntax.Inst
	minCount int
}

// findRequiredRepeats returns what minCount matches of tree require. It serves
// the expressions that count words, such as `(\S+\s){5,}`, which have no literal.
func findRequiredRepeats(tree *syntax.Regexp, minCount int) []requiredRepeat {
	var repeats []requiredRepeat
	switch tree.Op {
	case syntax.OpCharClass, syntax.OpLiteral:
		if minCount > 1 {
			repeats = []requiredRepeat{{class: getFirstCharacterClass(tree), minCount: minCount}}
		}
	case syntax.OpRepeat:
		repeats = findRequiredRepeats(tree.Sub[0], minCount*tree.Min)
	case syntax.OpCapture, syntax.OpPlus, syntax.OpConcat:
		for _, part := range tree.Sub {
			repeats = append(repeats, findRequiredRepeats(part, minCount)...)
		}
	}
	return repeats
}

// getFirstCharacterClass requires tree to be a character class or a literal.
func getFirstCharacterClass(tree *syntax.Regexp) syntax.Inst {
	if tree.Op == syntax.OpLiteral {
		return syntax.Inst{Op: syntax.InstRune, Rune: tree.Rune[:1], Arg: uint32(syntax.FoldCase)}
	}
	return syntax.Inst{Op: syntax.InstRune, Rune: tree.Rune}
}

func hasAllRepeats(text string, repeats []requiredRepeat) bool {
	for _, repeat := range repeats {
		if !hasRepeat(text, repeat) {
			return false
		}
	}
	return true
}

func hasRepeat(text string, repeat requiredRepeat) bool {
	count := 0
	for _, character := range text {
		if repeat.class.MatchRune(character) {
			count++
		}
		if count == repeat.minCount {
			return true
		}
	}
	return false
}
