import { useState } from 'react';
import { useActivePropertyRef } from '../../../hooks/useActiveProperty';
import { useToast } from '../../../hooks/useToast';
import { pinQueries } from '../../../repositories/watchlistRepository';
import { parseKeywords } from '../../../services/watchlist';
import { useAppDispatch } from '../../../store/hooks';

interface KeywordForm {
  text: string;
  changeText: (text: string) => void;
  error: string | undefined;
  submitKeywords: () => void;
}

function describePinnedCount(pinnedCount: number): string {
  if (pinnedCount === 0) {
    return 'Already on your watchlist';
  }
  return `Added ${pinnedCount} ${pinnedCount === 1 ? 'keyword' : 'keywords'}`;
}

export function useKeywordForm(onAdded: () => void): KeywordForm {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const property = useActivePropertyRef();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function changeText(newText: string): void {
    setText(newText);
    setError(undefined);
  }

  function submitKeywords(): void {
    const keywords = parseKeywords(text);
    if (keywords.length === 0) {
      setError('Type or paste at least one keyword.');
      return;
    }
    const result = dispatch(pinQueries(property, keywords));
    setError(result.error);
    if (result.error === undefined) {
      setText('');
      onAdded();
      showToast(describePinnedCount(result.pinnedCount));
    }
  }

  return { text, changeText, error, submitKeywords };
}
