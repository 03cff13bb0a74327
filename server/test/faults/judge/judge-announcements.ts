import {uniq, uniqBy} from 'es-toolkit';

import type {ReceivedPush} from '../../../dev/fakes/expo/fake-expo.js';
import {
  type ScheduledIntray,
  scheduledIntraySchema,
} from '../../../src/messages/intray.js';
import {computeNextRelease} from '../../../src/triage/compute-next-release.js';
import type {Evidence} from './evidence.js';
import type {Finding} from './finding.js';
import {findOverlap} from './user-record.js';

/** The scheduled times so far, and each schedule change, which releases what it makes overdue. */
function listReleaseTimes(
  {user: {scheduleChanges}, nowMs}: Evidence,
  intray: ScheduledIntray,
): number[] {
  const timesMs = scheduleChanges.slice(1).map(change => change.startMs);
  for (const [index, {startMs, schedule}] of scheduleChanges.entries()) {
    const endMs = scheduleChanges[index + 1]?.endMs ?? nowMs;
    let release = computeNextRelease(intray, new Date(startMs), schedule);
    while (release.getTime() <= endMs) {
      timesMs.push(release.getTime());
      release = computeNextRelease(intray, release, schedule);
    }
  }
  return uniq(timesMs).toSorted((first, second) => first - second);
}

/**
 * Each collapse key needs a release time of its own. An unused time lapses at the
 * checkpoint after the next one, so that a day without mail excuses no later duplicate.
 */
function findDuplicates(
  evidence: Evidence,
  intray: ScheduledIntray,
  announcements: ReceivedPush[],
): Finding[] {
  const releaseTimesMs = listReleaseTimes(evidence, intray);
  const findLastTime = (timesMs: number[], limitMs: number) =>
    timesMs.findLast(timeMs => timeMs <= limitMs) ?? 0;
  const usedTimesMs = new Set<number>();
  const findings: Finding[] = [];
  for (const push of uniqBy(announcements, ({collapseId}) => collapseId)) {
    const pushTimeMs = push.receivedAt.getTime();
    const earliestTimeMs = findLastTime(
      releaseTimesMs,
      findLastTime(evidence.timeline.checkpointTimesMs, pushTimeMs),
    );
    const releaseTimeMs = releaseTimesMs.findLast(
      timeMs => timeMs <= pushTimeMs && !usedTimesMs.has(timeMs),
    );
    if (releaseTimeMs !== undefined && releaseTimeMs >= earliestTimeMs) {
      usedTimesMs.add(releaseTimeMs);
    } else {
      findings.push({
        kind: 'duplicateAnnouncement',
        target: String(push.collapseId),
      });
    }
  }
  return findings;
}

function findUnannouncedMessages(
  evidence: Evidence,
  intray: ScheduledIntray,
  announcements: ReceivedPush[],
): Finding[] {
  const {messages, manualReleases, isDeleted} = evidence.user;
  const lastPushTimeMs = announcements.at(-1)?.receivedAt.getTime() ?? 0;
  return (isDeleted ? [] : messages)
    .filter(
      message => message.intray === intray && message.actions.length === 0,
    )
    .filter(({id, receivedMs}) =>
      evidence
        .listReturnTimes(id)
        .some(
          timeMs =>
            timeMs > lastPushTimeMs &&
            !findOverlap(manualReleases, receivedMs, timeMs),
        ),
    )
    .map(({id}) => ({kind: 'missingAnnouncement', target: id}));
}

/** Each scheduled release of unread mail is announced once, after its mail is back in INBOX. */
export function judgeAnnouncements(evidence: Evidence): Finding[] {
  return scheduledIntraySchema.options.flatMap(intray => {
    const announcements = evidence.pushes.filter(
      ({data}) => data?.kind === 'release' && data.intray === intray,
    );
    return [
      ...findDuplicates(evidence, intray, announcements),
      ...findUnannouncedMessages(evidence, intray, announcements),
    ];
  });
}
