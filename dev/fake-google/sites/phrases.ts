import type { Niche } from './types';

interface Phrase {
  text: string;
  /** The subject with its modifiers; phrases with one topic share a page. */
  topic: string;
}

/**
 * Returns a distinct phrase for each `index`, plainest first. The index is a
 * mixed-radix number whose digits select the subject, template and modifiers;
 * any overflow is appended as a number.
 */
export function getPhrase(niche: Niche, index: number): Phrase {
  let remainder = index;
  function takeOption(options: string[], rotation = 0): string {
    const option = options[(remainder + rotation) % options.length] ?? '';
    remainder = Math.floor(remainder / options.length);
    return option;
  }

  const subject = takeOption(niche.subjects);
  // Rotating the templates by subject varies the wording of adjacent phrases.
  const template = takeOption(
    [...niche.templates, '*'],
    index % niche.subjects.length,
  );
  const modifiers = niche.modifierLists.map(list => takeOption(['', ...list]));
  const topic = [...modifiers.reverse(), subject, remainder]
    .filter(Boolean)
    .join(' ');
  return { text: template.replace('*', topic), topic };
}

export function toSlug(text: string): string {
  return encodeURIComponent(text.replaceAll(' ', '-'));
}
