import { z } from 'zod';
import { Problem, type ProblemCode } from '../problem';
import { MAX_NAME_LENGTH, MAX_TAG_LENGTH, MAX_TAGS_PER_PHOTO } from './limits';
import { lengthOf, lowerOf, tidyText } from './text';

/** The commas of Latin, Arabic, Chinese and Japanese keyboards. */
const COMMA = /[,،，、]/;
const TAG_SEPARATOR = new RegExp(`${COMMA.source}|[\r\n\t]`);

const failsWith = (code: ProblemCode) => ({ error: code });

const nameRule = z
  .string()
  .refine((name) => lengthOf(name) <= MAX_NAME_LENGTH, failsWith('nameTooLong'));

const tagRule = z
  .string()
  .min(1, failsWith('tagEmpty'))
  .refine((label) => !COMMA.test(label), failsWith('tagHasComma'))
  .refine((label) => lengthOf(label) <= MAX_TAG_LENGTH, failsWith('tagTooLong'));

function problemUnder(rule: z.ZodString, text: string): ProblemCode | null {
  const { error } = rule.safeParse(tidyText(text));
  return error ? (error.issues[0].message as ProblemCode) : null;
}

export const nameProblem = (text: string) => problemUnder(nameRule, text);
export const tagProblem = (text: string) => problemUnder(tagRule, text);

/** The name to store; an empty one clears it. */
export function parseName(text: string): string | null {
  const problem = nameProblem(text);
  if (problem) throw new Problem(problem);
  return tidyText(text) || null;
}

export function parseTag(text: string): string {
  const problem = tagProblem(text);
  if (problem) throw new Problem(problem);
  return tidyText(text);
}

/** Drops repeats, whatever their case, and keeps the first spelling. */
export function distinctTags(labels: string[]): string[] {
  const seen = new Set<string>();
  return labels.filter((label) => !seen.has(lowerOf(label)) && seen.add(lowerOf(label)));
}

/** "beach, family" is two tags. */
export const splitTags = (text: string) =>
  distinctTags(text.split(TAG_SEPARATOR).map(tidyText).filter(Boolean));

/** A comma finishes the tag before it, while what follows may still be being typed. */
export function splitTyping(text: string) {
  const parts = text.split(TAG_SEPARATOR);
  return {
    finished: splitTags(parts.slice(0, -1).join()),
    unfinished: parts[parts.length - 1].trimStart(),
  };
}

/** Sorts offered tags into those that a photo can take, and those that break a rule. */
export function admitTags(present: string[], offered: string[]) {
  const admitted: string[] = [];
  const refused: string[] = [];
  let problem: ProblemCode | null = null;
  for (const label of distinctTags([...present, ...offered]).slice(present.length)) {
    const isFull = present.length + admitted.length >= MAX_TAGS_PER_PHOTO;
    const broken = tagProblem(label) ?? (isFull ? 'tagLimit' : null);
    (broken ? refused : admitted).push(label);
    problem ??= broken;
  }
  return { admitted, refused, problem };
}

/** "Oak St 01" to "Oak St 40". */
export const numberedName = (name: string, number: number, last: number) =>
  `${name} ${String(number).padStart(Math.max(2, String(last).length), '0')}`;
