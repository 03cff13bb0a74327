import type {Account} from 'src/apis/generatedApi';
import type {ConfirmationOptions} from 'src/components/modals/ConfirmationDialog';

import {formatCount} from './counts';
import {UNMUTE_GMAIL_ADVICE} from './gmailNotificationAdvice';

type SortingState = Account['sortingState'];

const joinParagraphs = (...paragraphs: (string | false)[]) =>
  paragraphs.filter(Boolean).join('\n\n');

export const REMOVE_LABELS_CONFIRMATION: ConfirmationOptions = {
  title: 'Remove sorting labels?',
  message: joinParagraphs(
    'Sorting stops, waiting mail returns to your Gmail inbox, and the Triage labels are removed. Your rules are kept, so you can resume at any time.',
    UNMUTE_GMAIL_ADVICE,
  ),
  confirmLabel: 'Remove labels',
};

export const OFFLINE_SIGN_OUT_CONFIRMATION: ConfirmationOptions = {
  title: 'Can’t reach Stillpost',
  message:
    'If you sign out now, this phone may keep getting notifications for your mail.',
  confirmLabel: 'Sign out anyway',
  cancelLabel: 'Stay signed in',
  destructive: true,
};

type SignOutContext = {
  sortingState?: SortingState;
  pendingActionCount: number;
  draftCount: number;
};

export const buildSignOutConfirmation = ({
  sortingState,
  pendingActionCount,
  draftCount,
}: SignOutContext): ConfirmationOptions => {
  const losses = [
    pendingActionCount > 0 && formatCount(pendingActionCount, 'unsent action'),
    draftCount > 0 && formatCount(draftCount, 'draft'),
  ].filter(Boolean);

  return {
    title: 'Sign out?',
    message: joinParagraphs(
      losses.length > 0 && `${losses.join(' and ')} will be lost.`,
      'Your mail is removed from this phone and stays in Gmail.',
      sortingState === 'active' &&
        `Sorting continues, without notifications. If you stay signed out for 3 days, it stops and waiting mail returns to your inbox. ${UNMUTE_GMAIL_ADVICE}`,
    ),
    confirmLabel: 'Sign out',
    destructive: losses.length > 0,
  };
};

export const buildDeletionConfirmation = (
  sortingState: SortingState,
): ConfirmationOptions => ({
  title: 'Delete account data?',
  message: joinParagraphs(
    'Your rules and everything else Stillpost stores are erased for good. No email is deleted.',
    sortingState === 'reconnectRequired'
      ? `Waiting mail can’t be returned to your inbox: find it in Gmail under Triage/Daily and Triage/Weekly. ${UNMUTE_GMAIL_ADVICE}`
      : `Waiting mail returns to your inbox and the Triage labels are removed. ${UNMUTE_GMAIL_ADVICE}`,
    'A subscription keeps billing until you cancel it in the store.',
  ),
  confirmLabel: 'Delete',
  destructive: true,
});
