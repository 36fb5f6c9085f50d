import type { AnalysisFacts } from './buildAnalysisFacts.ts';
import { parseFigures, type Figure } from './parseFigures.ts';

const SPELLED_OUT_FIGURE = new RegExp(
  [
    String.raw`(?<![가-힣])(?:두|세|네|다섯|열)\s?배(?![터송정급])`,
    String.raw`(?<![가-힣]|\d\s?)[일이삼사오육칠팔구십백천수]+[만억조]\s?원`,
    String.raw`\b(?:doubled|tripled|quadrupled)\b`,
    String.raw`\b(?:one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|[a-z]+teen|[a-z]+ty|hundred)` +
      String.raw`[ -]?(?:thousand|million|billion|trillion|percent|times|fold)\b`,
  ].join('|'),
  'gi',
);

function collectStrings(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(collectStrings) : [];
}

// A figure may omit its unit, as the first one in "10,000~12,000원" does, but may not change it.
function matchesFigure(figure: Figure, suppliedFigure: Figure): boolean {
  return (
    figure.value === suppliedFigure.value && (figure.unit === null || figure.unit === suppliedFigure.unit)
  );
}

/** Returns the figures in `text` whose value, unit or sign is not among the facts. */
export function findUnsupportedFigures(text: string, facts: AnalysisFacts): string[] {
  const factText = collectStrings(facts).join('\n');
  const suppliedFigures = parseFigures(factText);
  const numericFigures = parseFigures(text)
    .filter((figure) => !suppliedFigures.some((suppliedFigure) => matchesFigure(figure, suppliedFigure)))
    .map((figure) => figure.text);
  const spelledOutFigures = (text.match(SPELLED_OUT_FIGURE) ?? []).filter(
    (figure) => !factText.includes(figure),
  );
  return [...new Set([...numericFigures, ...spelledOutFigures])];
}
