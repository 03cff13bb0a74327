import {createValidationError} from '../common/api-error.js';

const CURSOR_PATTERN = /^(\d)\.(-?\d{1,13})\.([\w-]{1,64})$/;

/** The last row of a page. */
export interface ListCursor {
  sectionIndex: number;
  receivedAt: Date;
  id: string;
}

export function formatCursor({
  sectionIndex,
  receivedAt,
  id,
}: ListCursor): string {
  return `${sectionIndex}.${receivedAt.getTime()}.${id}`;
}

export function parseCursor(cursor: string, sectionCount: number): ListCursor {
  const [, sectionIndex, receivedAtMs, id] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (!id || Number(sectionIndex) >= sectionCount) {
    throw createValidationError({
      cursor: 'Expected the nextCursor of an earlier page',
    });
  }
  return {
    sectionIndex: Number(sectionIndex),
    receivedAt: new Date(Number(receivedAtMs)),
    id,
  };
}
