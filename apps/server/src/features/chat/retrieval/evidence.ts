import { getVerb } from '@coach/spanish';
import { CUE_CLASSES, scoreCues } from './cues';
import { hasClass, isContentWord, type Question, type Span, type Token } from './question';
import { overlapsRange, SPANISH_CUE_CLASSES, type WordClass } from './wordClasses';

/** About what one weak cue gives the span right beside it. */
const MIN_MENTION_CUE_SCORE = 2.5;

const FUNCTION_WORD_CLASSES: WordClass[] = ['functionWords', 'articles', 'verbMarkers'];

const EVIDENCE_WEIGHTS: [(span: Span, question: Question) => boolean, number][] = [
  [isQuoted, 3],
  [fillsQuotation, 4],
  [(_, question) => question.isInterrogative, 2.5],
  [(_, question) => question.asksAboutLanguage, 2.5],
  [endsClause, 1],
  [lacksArticle, 1],
  [isOnlyContent, 1.5],
  [isRepeated, 1],
  [isNamedInfinitive, 6],
  [hasAlternativeArticles, 5],
  [isSetting, -2],
  [isName, -3],
  [isFraming, -2],
  [(span) => consistsOf(span, 'fillers', 'articles', 'questionWords'), -3.5],
  [splitsFrame, -5],
  [isUnmarkedFraming, -6],
  [(span) => consistsOf(span, 'anaphors'), -6],
];

function isPlainFunctionWord({ classes }: Token): boolean {
  return classes.length > 0 && classes.every((wordClass) => FUNCTION_WORD_CLASSES.includes(wordClass));
}

/** Skips articles. */
function findPreviousToken({ startIndex }: Span, { tokens }: Question): Token | undefined {
  return tokens.slice(0, startIndex).findLast((token) => !hasClass(token, 'articles'));
}

function isQuoted({ tokens }: Span): boolean {
  return tokens.every(({ quotationIndex }) => quotationIndex >= 0);
}

function fillsQuotation(span: Span, { tokens }: Question): boolean {
  const quotedTokens = tokens.filter(({ quotationIndex }) => quotationIndex === span.tokens[0]?.quotationIndex);
  return isQuoted(span) && quotedTokens.length === span.tokens.length;
}

function isName(span: Span): boolean {
  return !isQuoted(span) && span.tokens.every(({ isCapitalized, startsClause }) => isCapitalized && !startsClause);
}

function endsClause({ endIndex }: Span, { tokens }: Question): boolean {
  return (
    tokens.slice(endIndex).find((token) => token.startsClause || !hasClass(token, 'fillers'))?.startsClause ?? true
  );
}

/** A mentioned noun stands bare where a used one has an article: "vi zanahoria" against "vi la zanahoria". */
export function lacksArticle({ startIndex }: Span, { tokens }: Question): boolean {
  return ![tokens[startIndex - 1], tokens[startIndex]].some((token) => hasClass(token, 'articles'));
}

function isOnlyContent(span: Span, { tokens }: Question): boolean {
  return tokens.filter(isContentWord).every((token) => span.tokens.includes(token));
}

function isRepeated(span: Span, { tokens }: Question): boolean {
  return tokens.filter((token) => isContentWord(token) && token.text === span.text).length > 1;
}

/** The verbs that frame a question are also those whose forms are asked for most: "el imperfecto de ver". */
function isNamedInfinitive(span: Span, question: Question): boolean {
  const cue = question.tokens.slice(0, span.startIndex).findLast((token) => !isPlainFunctionWord(token));
  const isFramingVerb = isFraming(span, question) && getVerb(span.text) !== undefined;
  return isFramingVerb && hasClass(cue, 'grammarCues', 'spanishCues', 'namingCues');
}

/** Whether a noun is tried with two articles: "el puente o la puente". */
export function hasAlternativeArticles({ text }: Span, { tokens }: Question): boolean {
  const articles = tokens.filter((token, index) => hasClass(token, 'articles') && tokens[index + 1]?.text === text);
  return (
    new Set(articles.map((article) => article.text)).size > 1 && tokens.some((token) => hasClass(token, 'conjunctions'))
  );
}

/** Whether span tells where a word was met or who said it: "at the market", "the waiter said". */
function isSetting(span: Span, question: Question): boolean {
  const nextToken = question.tokens
    .slice(span.endIndex)
    .find((token) => token.startsClause || !isPlainFunctionWord(token));
  const isSpeaker = !lacksArticle(span, question) && hasClass(nextToken, 'reportCues') && !nextToken?.startsClause;
  return isSpeaker || hasClass(findPreviousToken(span, question), 'settingWords');
}

function isFraming(span: Span, question: Question): boolean {
  return !span.tokens.some(isContentWord) && !fillsQuotation(span, question);
}

/** Whether span takes only a part of a framing phrase, as "go in" does in "how do you say go in Spanish". */
function splitsFrame(span: Span, { matches }: Question): boolean {
  return matches.some(
    (match) => overlapsRange(match, span) && (match.startIndex < span.startIndex || match.endIndex > span.endIndex),
  );
}

/** A framing word such as "no" or "thanks" can be the subject only between cues or the ends of its clause. */
function isUnmarkedFraming(span: Span, question: Question): boolean {
  const startsClause = span.tokens[0]?.startsClause ?? false;
  const previousToken = question.tokens.slice(0, span.startIndex).findLast((token) => !isPlainFunctionWord(token));
  const followsCue = !startsClause && hasClass(previousToken, ...CUE_CLASSES);
  const isAtClauseEnd = endsClause(span, question);
  const precedesCue =
    !isAtClauseEnd && hasClass(question.tokens[span.endIndex], ...SPANISH_CUE_CLASSES, 'languageCues', 'usageCues');
  const isMarked = followsCue ? precedesCue || isAtClauseEnd : precedesCue && startsClause;
  return isFraming(span, question) && !isMarked;
}

function consistsOf(span: Span, ...wordClasses: WordClass[]): boolean {
  return !isQuoted(span) && span.tokens.every((token) => hasClass(token, ...wordClasses));
}

export function followsVerbMarker({ startIndex, tokens: [firstToken] }: Span, { tokens }: Question): boolean {
  return !firstToken?.startsClause && hasClass(tokens[startIndex - 1], 'verbMarkers');
}

/** Whether the wording marks span as mentioned, not used, so that it may be Spanish although it looks English. */
export function isMarkedAsMention(span: Span, question: Question): boolean {
  const cueScore = scoreCues(span, question, [...SPANISH_CUE_CLASSES, 'namingCues', 'reportCues']);
  const completesCue = endsClause(span, question) && hasClass(findPreviousToken(span, question), ...CUE_CLASSES);
  return isQuoted(span) || hasAlternativeArticles(span, question) || completesCue || cueScore >= MIN_MENTION_CUE_SCORE;
}

/** Whether two spans are asked about together: both are quoted, or a conjunction joins them. */
export function areCoordinated(left: Span, right: Span, question: Question): boolean {
  if (overlapsRange(left, right)) return false;
  const betweenTokens = question.tokens.slice(
    Math.min(left.endIndex, right.endIndex),
    Math.max(left.startIndex, right.startIndex),
  );
  const areJoined = betweenTokens.length > 0 && betweenTokens.every((token) => hasClass(token, 'conjunctions'));
  return areJoined || (fillsQuotation(left, question) && fillsQuotation(right, question));
}

/** How strongly the wording around span suggests that the message mentions it, whatever span means. */
export function scoreContext(span: Span, question: Question): number {
  return EVIDENCE_WEIGHTS.reduce(
    (score, [hasEvidence, weight]) => score + (hasEvidence(span, question) ? weight : 0),
    scoreCues(span, question),
  );
}
