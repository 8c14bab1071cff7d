import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { components } from '../../src/lib/api/schema';

type Draft = components['schemas']['Draft'];
type LabelledSentence = components['schemas']['DraftRequest'] & { expected: Partial<Draft> };

/** The `expected` drafts in sentences.jsonl were labelled by a language model, not by users. */
export function readSentences(): LabelledSentence[] {
  const lines = readFileSync(join(__dirname, 'sentences.jsonl'), 'utf8').trim().split('\n');
  return lines.map((line) => JSON.parse(line) as LabelledSentence);
}

/** Describes each field in which `actual` differs. A title's letter case does not count. */
export function listMismatches(expected: Partial<Draft>, actual: Draft): string[] {
  return Object.entries(expected)
    .map(([field, value]) => ({
      field,
      expectedJson: JSON.stringify(value),
      actualJson: JSON.stringify(actual[field as keyof Draft]),
    }))
    .filter(
      ({ expectedJson, actualJson }) => expectedJson.toLowerCase() !== actualJson.toLowerCase(),
    )
    .map(
      ({ field, expectedJson, actualJson }) =>
        `${field}: expected ${expectedJson}, actual ${actualJson}`,
    );
}
