import { partition, sumBy } from 'lodash-es';

import {
  containsCenter,
  expandBox,
  getArea,
  getBounds,
  getHeight,
  getWidth,
  intersectBoxes,
  type Box,
} from '../geometry';
import type { PageGraphics, TextRun } from '../pageContent';

export interface Figure {
  box: Box;
  /** The text inside a diagram, which its picture shows and the prose leaves out. */
  labelRuns: TextRun[];
}

interface Cluster {
  box: Box;
  imageCount: number;
  /** The number of paths other than rules. */
  shapeCount: number;
}

/** The parts of one figure are further apart across the page than down it. */
const MERGE_DISTANCE = { x: 20, y: 7 };
const LABEL_DISTANCE = 10;
const FIGURE_PADDING = 2;
const MAX_RULE_THICKNESS = 2;
const MIN_FIGURE_SIZE = 24;
/** A single shape is a frame or a shaded background. */
const MIN_SHAPE_COUNT = 2;
/** A larger path is the page's background or border. */
const MAX_PATH_AREA_FRACTION = 0.5;
/** Graphics under more text than this are a table, a sidebar or a scan with recognized text. */
const MAX_TEXT_AREA_FRACTION = 0.15;
const MAX_LABEL_LENGTH = 40;
const MAX_OUTER_LABEL_LENGTH = 8;

function isNear(first: Box, second: Box): boolean {
  const overlap = intersectBoxes(first, second);
  return -getWidth(overlap) < MERGE_DISTANCE.x && -getHeight(overlap) < MERGE_DISTANCE.y;
}

function mergeClusters(parts: Cluster[]): Cluster[] {
  let clusters: Cluster[] = [];
  for (const part of parts) {
    const [touching, others] = partition(clusters, ({ box }) => isNear(box, part.box));
    const members = [part, ...touching];
    others.push({
      box: getBounds(members.map(member => member.box)),
      imageCount: sumBy(members, member => member.imageCount),
      shapeCount: sumBy(members, member => member.shapeCount),
    });
    clusters = others;
  }
  return clusters.length < parts.length ? mergeClusters(clusters) : clusters;
}

function getMinSide(box: Box): number {
  return Math.min(getWidth(box), getHeight(box));
}

function createFigure({ box, imageCount, shapeCount }: Cluster, runs: TextRun[]): Figure | null {
  const innerRuns = runs.filter(run => containsCenter(box, run.box));
  const textAreaFraction = sumBy(innerRuns, run => getArea(run.box)) / getArea(box);
  if (getMinSide(box) < MIN_FIGURE_SIZE || textAreaFraction > MAX_TEXT_AREA_FRACTION) {
    return null;
  }
  if (imageCount > 0) {
    return { box, labelRuns: [] };
  }
  if (shapeCount < MIN_SHAPE_COUNT || innerRuns.some(run => run.text.length > MAX_LABEL_LENGTH)) {
    return null;
  }
  const labelArea = expandBox(box, LABEL_DISTANCE);
  const labelRuns = runs.filter(
    run =>
      innerRuns.includes(run) ||
      (run.text.length <= MAX_OUTER_LABEL_LENGTH && containsCenter(labelArea, run.box)),
  );
  const bounds = getBounds([box, ...labelRuns.map(run => run.box)]);
  return { box: expandBox(bounds, FIGURE_PADDING), labelRuns };
}

/** A cluster that is not a figure, such as a table, can contain photographs that are. */
function findImageFigures(cluster: Cluster, parts: Cluster[], runs: TextRun[]): Figure[] {
  const images = parts.filter(part => part.imageCount > 0 && containsCenter(cluster.box, part.box));
  return images.flatMap(image => createFigure(image, runs) ?? []);
}

/** Finds the photographs and diagrams of a page. Without `runs`, all its graphics are one figure. */
export function findFigures(
  { imageBoxes, pathBoxes }: PageGraphics,
  runs: TextRun[],
  pageBox: Box,
): Figure[] {
  const parts = [
    ...imageBoxes.map(box => ({ box, imageCount: 1, shapeCount: 0 })),
    ...pathBoxes
      .filter(box => getArea(box) < MAX_PATH_AREA_FRACTION * getArea(pageBox))
      .map(box => ({
        box,
        imageCount: 0,
        shapeCount: getMinSide(box) > MAX_RULE_THICKNESS ? 1 : 0,
      })),
  ];
  const hasPicture = parts.some(part => part.imageCount + part.shapeCount > 0);
  const figures =
    runs.length === 0 && hasPicture
      ? [{ box: getBounds(parts.map(part => part.box)), labelRuns: [] }]
      : mergeClusters(parts).flatMap(
          cluster => createFigure(cluster, runs) ?? findImageFigures(cluster, parts, runs),
        );
  return figures.map(figure => ({ ...figure, box: intersectBoxes(figure.box, pageBox) }));
}
