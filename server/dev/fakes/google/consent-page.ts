import {escape} from 'es-toolkit';

import type {FakeMailbox} from '../gmail/fake-mailbox.js';

function renderMailboxButton({state}: FakeMailbox): string {
  const emailAddress = escape(state.emailAddress);
  return `
    <button class="account" name="emailAddress" value="${emailAddress}" aria-label="${emailAddress}">
      <span class="avatar">${escape(state.displayName.charAt(0))}</span>
      <span>
        <strong>${escape(state.displayName)}</strong>
        <small>${emailAddress}</small>
        <small>${state.hasGrant ? 'Already uses Stillpost' : 'Not connected yet'} · ${state.messages.size} emails</small>
      </span>
    </button>`;
}

/** The form posts to the page's own URL, which keeps the authorization query. */
export function renderConsentPage(mailboxes: FakeMailbox[]): string {
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Choose an account</title>
  <link rel="stylesheet" href="/styles.css">
  <form method="post" class="consent">
    <p class="chip">Development sign-in, not Google</p>
    <h1>Choose an account</h1>
    <p class="secondary">to continue to Stillpost</p>
    <label class="scope"><input type="checkbox" name="mailAccess" checked> Read, send and organise your mail</label>
    ${mailboxes.map(renderMailboxButton).join('')}
    <button>Cancel</button>
  </form>
</html>`;
}
