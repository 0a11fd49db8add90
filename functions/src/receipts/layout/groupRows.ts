import { joinGlyphs } from '../recognition/glyph';
import type { TextSpan } from '../recognition/recognizePage';
import { getCenterY } from '../recognition/textRegion';
import { computeMean, computeMedian, computeQuantile } from '../statistics';
import { alignColumn } from './alignColumn';
import { createFlowTracer } from './traceTextFlow';

/** A span with the y at which its row crosses the middle of the page. */
interface PositionedSpan {
  span: TextSpan;
  y: number;
}

type Cluster = PositionedSpan[];

/** In line heights. */
const ROW_TOLERANCE = 0.45;

function getClusterY(cluster: Cluster): number {
  return computeMean(cluster.map(({ y }) => y));
}

/** Spans that share columns are on different rows. Their margins may overlap. */
function haveOverlap(first: Cluster, second: Cluster): boolean {
  return first.some(({ span: { region: a } }) =>
    second.some(({ span: { region: b } }) => {
      const overlap = Math.min(a.right, b.right) - Math.max(a.left, b.left);
      const narrowerWidth = Math.min(a.right - a.left, b.right - b.left);
      return overlap > Math.min(Math.max(a.height, b.height), 0.7 * narrowerWidth);
    }),
  );
}

/** Agglomerative clustering by y, the closest pairs first. Clusters are sorted top to bottom. */
function clusterSpans(positionedSpans: PositionedSpan[]): Cluster[] {
  const clustersBySpan = new Map(positionedSpans.map(positioned => [positioned, [positioned]]));
  const pairs = positionedSpans.flatMap((first, index) =>
    positionedSpans.slice(index + 1).flatMap(second => {
      const tolerance =
        (ROW_TOLERANCE * (first.span.region.height + second.span.region.height)) / 2;
      const distance = Math.abs(first.y - second.y);
      return distance < tolerance ? [{ first, second, distance, tolerance }] : [];
    }),
  );
  for (const { first, second, tolerance } of pairs.sort((a, b) => a.distance - b.distance)) {
    const a = clustersBySpan.get(first)!;
    const b = clustersBySpan.get(second)!;
    if (a !== b && Math.abs(getClusterY(a) - getClusterY(b)) < tolerance && !haveOverlap(a, b)) {
      const merged = [...a, ...b];
      merged.forEach(positioned => clustersBySpan.set(positioned, merged));
    }
  }
  return [...new Set(clustersBySpan.values())].sort((a, b) => getClusterY(a) - getClusterY(b));
}

/** True for figures and the marks beside them: currencies and tax letters. */
function isFigureText(text: string): boolean {
  const letterCount = text.match(/\p{L}/gu)?.length ?? 0;
  return letterCount <= (/\d/.test(text) ? 3 : 1);
}

/** Groups the spans of a page into rows: top to bottom, and left to right within a row. */
export function groupRows(spans: TextSpan[]): { y: number; spans: TextSpan[] }[] {
  const regions = spans.map(span => span.region);
  const lineHeight = computeMedian(regions.map(region => region.height));
  const textLeft = computeQuantile(
    regions.map(region => region.left),
    0.1,
  );
  const textRight = computeQuantile(
    regions.map(region => region.right),
    0.9,
  );
  const middleX = (textLeft + textRight) / 2;
  const traceFlow = createFlowTracer(regions, lineHeight);
  const positionedSpans = spans.map(span => {
    const { left, right, height } = span.region;
    const inset = Math.min(height, (right - left) / 2);
    const x = Math.min(Math.max(middleX, left + inset), right - inset);
    return { span, y: traceFlow({ x, y: getCenterY(span.region, x) }, middleX) };
  });

  const isInAmountColumn = ({ span }: PositionedSpan) =>
    span.region.left > middleX && isFigureText(joinGlyphs(span.glyphs));
  const rows = clusterSpans(positionedSpans.filter(positioned => !isInAmountColumn(positioned)));
  const amountClusters = clusterSpans(positionedSpans.filter(isInAmountColumn));
  const rowIndexes = alignColumn(
    amountClusters.map(cluster => {
      const height = Math.max(lineHeight, ...cluster.map(({ span }) => span.region.height));
      return {
        y: getClusterY(cluster) / lineHeight,
        offsets: rows.map(row =>
          haveOverlap(row, cluster) ? Infinity : (getClusterY(cluster) - getClusterY(row)) / height,
        ),
      };
    }),
  );
  const joinedRows = rows.map((row, rowIndex) => ({
    y: getClusterY(row),
    members: [...row, ...(amountClusters[rowIndexes.indexOf(rowIndex)] ?? [])],
  }));
  const amountOnlyRows = amountClusters
    .filter((_, index) => rowIndexes[index] === null)
    .map(cluster => ({ y: getClusterY(cluster), members: cluster }));
  return [...joinedRows, ...amountOnlyRows]
    .sort((a, b) => a.y - b.y)
    .map(({ y, members }) => ({
      y,
      spans: members.map(({ span }) => span).sort((a, b) => a.region.left - b.region.left),
    }));
}
