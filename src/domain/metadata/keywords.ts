import { distinctTags, nameProblem, splitTags, tagProblem } from '../labels/rules';
import type { Labels } from '../labels/steps';
import { tidyText } from '../labels/text';
import type { Metadata } from './metadata';

export interface FoundLabels extends Labels {
  /** Titles and keywords past the length limits. They are reported, never cut short. */
  tooLong: string[];
}

export function labelsFromKeywords({
  title,
  keywords,
}: Pick<Metadata, 'title' | 'keywords'>): FoundLabels {
  const name = tidyText(title ?? '');
  const tags = distinctTags(keywords.flatMap(splitTags));
  const nameFits = nameProblem(name) === null;
  return {
    name: (nameFits && name) || null,
    tags: tags.filter((tag) => !tagProblem(tag)),
    tooLong: [...(nameFits ? [] : [name]), ...tags.filter(tagProblem)],
  };
}
