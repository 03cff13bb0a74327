export const TRIAGE_LABEL_NAMES = {
  parent: 'Triage',
  now: 'Triage/Now',
  daily: 'Triage/Daily',
  weekly: 'Triage/Weekly',
};

/** Gmail compares label names without regard to case. */
export function isSameLabelName(
  firstName: string,
  secondName: string,
): boolean {
  return firstName.toLowerCase() === secondName.toLowerCase();
}

export function isTriageLabelName(name: string): boolean {
  return Object.values(TRIAGE_LABEL_NAMES).some(triageName =>
    isSameLabelName(name, triageName),
  );
}
