import { createWordSet } from './token';

interface Collocation {
  heads: ReadonlySet<string>;
  expected: string;
  mistaken: ReadonlySet<string>;
}

function createCollocation(heads: string, expected: string, mistaken: string): Collocation {
  return { heads: createWordSet(heads), expected, mistaken: createWordSet(mistaken) };
}

export const ADJECTIVE_COLLOCATIONS = [
  createCollocation('afraid scared frightened terrified', 'of', 'from with at'),
  createCollocation('proud ashamed jealous fond capable aware', 'of', 'about from with on at for'),
  createCollocation('full', 'of', 'with'),
  createCollocation('interested', 'in', 'on about for at of with'),
  createCollocation('married engaged similar allergic addicted', 'to', 'with of'),
  createCollocation('polite rude', 'to', 'at'),
  createCollocation('different', 'from', 'of with'),
  createCollocation('responsible famous', 'for', 'of about'),
  createCollocation('keen dependent based', 'on', 'of about'),
  createCollocation('angry', 'with', 'on to'),
  createCollocation('satisfied pleased', 'with', 'of from'),
  createCollocation('worried excited', 'about', 'of on'),
];

export const VERB_COLLOCATIONS = [
  createCollocation('depend rely', 'on', 'of from in at to'),
  createCollocation('concentrate focus insist', 'on', 'at in about'),
  createCollocation('listen', 'to', 'at'),
  createCollocation('belong', 'to', 'at for'),
  createCollocation('consist', 'of', 'from on with'),
  createCollocation('believe participate succeed', 'in', 'on to'),
  createCollocation('laugh smile', 'at', 'of on to'),
  createCollocation('suffer', 'from', 'of'),
  createCollocation('dream', 'about', 'with'),
  createCollocation('worry', 'about', 'of'),
  createCollocation('apologize apologise', 'for', 'of'),
  createCollocation('wait', 'for', 'to'),
];

/** An object stands between these verbs and their preposition. */
export const TRANSITIVE_COLLOCATIONS = [
  createCollocation('prefer', 'to', 'than'),
  createCollocation('congratulate', 'on', 'about of'),
  createCollocation('accuse', 'of', 'for with about'),
  createCollocation('borrow', 'from', 'of'),
  createCollocation('prevent', 'from', 'of'),
];

export const REQUIRED_PREPOSITIONS = new Map(
  Object.entries({
    listen: 'to',
    belong: 'to',
    reply: 'to',
    wait: 'for',
    apologize: 'for',
    depend: 'on',
    rely: 'on',
    laugh: 'at',
    participate: 'in',
    arrive: 'at',
  }),
);

/** These take an object, but not the person addressed: "explain the rule to me". */
export const ADDRESSEE_PREPOSITIONS = new Map(
  Object.entries({ explain: 'to', say: 'to', speak: 'to', apologize: 'to', agree: 'with', look: 'at' }),
);

export const UNNECESSARY_PREPOSITIONS = new Map(
  Object.entries({
    discuss: 'about',
    mention: 'about',
    describe: 'about',
    emphasize: 'on',
    marry: 'with',
    contact: 'with',
    resemble: 'to',
    answer: 'to',
    ask: 'to',
    tell: 'to',
    call: 'to',
    phone: 'to',
    visit: 'to',
    reach: 'to',
    attend: 'to',
    enter: 'to',
    help: 'to',
    thank: 'to',
    approach: 'to',
  }),
);
