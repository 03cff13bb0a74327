/** Shown wherever the user can enable their first rule. */
export const FIRST_RULE_NOTICE =
  'Daily and Weekly mail will wait outside your Gmail inbox until its release. Rules are free for a month, then need a subscription.';
