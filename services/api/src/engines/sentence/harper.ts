import { Dialect, type Lint, type LintKind, LocalLinter, SuggestionKind } from 'harper.js';
import { slimBinary } from 'harper.js/slimBinary';
import { getRuleId } from './harperRuleIds';
import type { FoundProblem } from './problem';
import { chooseSpelling } from './spelling';

/** Harper's search for suggestions takes about 1.5 MB a letter, and WebAssembly memory never shrinks. */
const OVERLONG_WORD_PATTERN = /[\p{L}\p{M}\p{N}'’]{30,}/gu;

const linters = new Map<Dialect, LocalLinter>();

function getLinter(dialect: Dialect): LocalLinter {
  const linter = linters.get(dialect) ?? new LocalLinter({ binary: slimBinary, dialect });
  linters.set(dialect, linter);
  return linter;
}

interface LintData {
  start: number;
  end: number;
  kind: LintKind;
  replacements: string[];
}

/** Copies the lint out of WebAssembly memory, and frees it with its span and suggestions. */
function consumeLint(lint: Lint, text: string): LintData {
  const span = lint.span();
  const suggestions = lint.suggestions();
  const { start, end } = span;
  const kind = lint.lint_kind() as LintKind;
  const replacements = suggestions.map((suggestion) => {
    const keptText = suggestion.kind() === SuggestionKind.InsertAfter ? text.slice(start, end) : '';
    return keptText + suggestion.get_replacement_text();
  });
  for (const resource of [span, ...suggestions, lint]) resource.free();
  return { start, end, kind, replacements };
}

async function lintText(text: string, dialect: Dialect): Promise<FoundProblem[]> {
  // With `dedup`, a dropped lint on style could hide an error in the same words.
  const lintsByRule = await getLinter(dialect).organizedLints(text, { language: 'plaintext', dedup: false });
  return Object.entries(lintsByRule).flatMap(([harperRule, lints]) =>
    lints.flatMap((lint) => {
      const { start, end, kind, replacements } = consumeLint(lint, text);
      const ruleId = getRuleId(harperRule, kind);
      const replacement =
        harperRule === 'SpellCheck' ? chooseSpelling(text.slice(start, end), replacements) : replacements[0];
      return ruleId ? [{ start, end, ruleId, replacement: replacement ?? null }] : [];
    }),
  );
}

/** Returns what is wrong in both American and British English. */
async function lintInBothDialects(text: string): Promise<FoundProblem[]> {
  const americanProblems = await lintText(text, Dialect.American);
  if (americanProblems.length === 0) return [];
  const britishProblems = await lintText(text, Dialect.British);
  return americanProblems.filter((american) =>
    britishProblems.some((british) => british.start === american.start && british.ruleId === american.ruleId),
  );
}

/** The problems may overlap. */
export async function findHarperProblems(text: string): Promise<FoundProblem[]> {
  const overlongWords = [...text.matchAll(OVERLONG_WORD_PATTERN)].map((match): FoundProblem => ({
    start: match.index,
    end: match.index + match[0].length,
    ruleId: 'spelling',
    replacement: null,
  }));
  // A padded number is not spell-checked, and keeps the offsets of the other words.
  const maskedText = text.replace(OVERLONG_WORD_PATTERN, (word) => '0'.padEnd(word.length));
  return [...overlongWords, ...(await lintInBothDialects(maskedText))];
}
