import {countBy, sortBy} from 'es-toolkit';

import {formatFinding} from './format-finding.js';
import {
  EXEMPTION_DESCRIPTIONS,
  VIOLATION_DESCRIPTIONS,
  isViolation,
} from './judge/finding.js';
import type {SimulationResult} from './run-simulation.js';

const MAX_TRACE_COUNT = 3;
const DESCRIPTION_WIDTH = 64;
const COUNT_WIDTH = 6;

type Row = [description: string, count: number, verdict?: string];

function printTable(title: string, rows: Row[]): void {
  console.log(`\n${title}\n${'-'.repeat(DESCRIPTION_WIDTH + COUNT_WIDTH)}`);
  for (const [description, count, verdict = ''] of rows) {
    const countText = String(count).padStart(COUNT_WIDTH);
    console.log(
      `${description.padEnd(DESCRIPTION_WIDTH)}${countText}  ${verdict}`.trimEnd(),
    );
  }
}

export function printReport(result: SimulationResult): void {
  const {findings, crashCount, activityCounts} = result;
  for (const finding of findings
    .filter(isViolation)
    .slice(0, MAX_TRACE_COUNT)) {
    console.log(`\n${formatFinding(finding)}`);
  }

  const counts = countBy(findings, (finding): string => finding.kind);
  const listRows = (descriptions: Record<string, string>) =>
    Object.entries(descriptions).map(([kind, description]): Row => [
      description,
      counts[kind] ?? 0,
    ]);
  const violationRows: Row[] = [
    ...listRows(VIOLATION_DESCRIPTIONS),
    ['Server processes that exited by themselves', crashCount],
  ];
  printTable('Activity', sortBy(Object.entries(activityCounts), [0]));
  printTable('Counted apart', listRows(EXEMPTION_DESCRIPTIONS));
  printTable(
    'Must be 0',
    violationRows.map(([description, count]) => [
      description,
      count,
      count === 0 ? 'ok' : 'MISS',
    ]),
  );
}
