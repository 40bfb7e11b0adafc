import { useState } from 'react';
import { useActivePropertyRef } from '../../../hooks/useActiveProperty';
import { useToast } from '../../../hooks/useToast';
import { submitSitemap } from '../../../repositories/sitemapWriteRepository';
import { isSameUrl } from '../../../services/pageUrl';
import { useAppDispatch } from '../../../store/hooks';
import type { Sitemap } from '../../../types';
import { formatFullUrl } from '../services/urlFormat';
import { getSitemapPrefix, parseSitemapInput } from '../services/urlInput';
import { type SitemapWriteState, useSitemapWrite } from './useSitemapWrite';

export interface SitemapSubmission {
  /** Without `initialText`, the field keeps what was last typed. */
  openSheet: (initialText?: string) => void;
  text: string;
  changeText: (text: string) => void;
  /** The absolute URL that `submitForm` sends. Undefined if `text` is invalid. */
  previewUrl: string | undefined;
  isDuplicate: boolean;
  fieldError: string | undefined;
  submitForm: () => void;
  write: SitemapWriteState;
}

export function useSitemapSubmission(sitemaps: Sitemap[]): SitemapSubmission {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const property = useActivePropertyRef();
  const prefix = getSitemapPrefix(property.siteUrl);
  const [text, setText] = useState(prefix);
  const [fieldError, setFieldError] = useState<string>();

  const { url = '', error } = parseSitemapInput(text, property.siteUrl);
  const duplicate = sitemaps.find(sitemap => isSameUrl(sitemap.path, url));
  const write = useSitemapWrite(async () => {
    const path = duplicate?.path ?? url;
    await dispatch(submitSitemap({ property, path, sitemaps }));
    setText(prefix);
    showToast(duplicate ? 'Sitemap submitted again' : 'Sitemap submitted');
  }, 'Couldn’t submit the sitemap');

  return {
    openSheet(initialText = text) {
      setText(initialText);
      write.openPrompt();
    },
    text,
    changeText(newText) {
      setText(newText);
      setFieldError(undefined);
      write.clearFailure();
    },
    previewUrl: error === undefined ? formatFullUrl(url) : undefined,
    isDuplicate: duplicate !== undefined,
    fieldError,
    submitForm() {
      setFieldError(error);
      if (error === undefined) {
        write.startWrite();
      }
    },
    write,
  };
}
