const REFRESH_INTERVAL_MS = 2000;
const LISTED_PUSH_COUNT = 30;

const mailboxSelect = document.querySelector('#mailbox');
const renderedJsonBySelector = new Map();

async function sendRequest(method, path, body, headers) {
  const response = await fetch(path, {
    method,
    headers: {'Content-Type': 'application/json', ...headers},
    body: JSON.stringify(body),
  });
  const result = await response.json();
  if (!response.ok) {
    throw new Error(result.error.message);
  }
  return result;
}

function getMailboxPath(resource) {
  return `/control/mailboxes/${encodeURIComponent(mailboxSelect.value)}/${resource}`;
}

function setText(selector, text) {
  document.querySelector(selector).textContent = text;
}

function formatTime(time) {
  return new Date(time).toLocaleString([], {
    dateStyle: 'medium',
    timeStyle: 'short',
  });
}

function createElement(tagName, children, properties) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** Leaves unchanged content in place, so that a refresh keeps focus and selection. */
function renderList(selector, items, renderItem) {
  const json = JSON.stringify(items);
  if (renderedJsonBySelector.get(selector) !== json) {
    renderedJsonBySelector.set(selector, json);
    document
      .querySelector(selector)
      .replaceChildren(
        ...(items.length > 0 ? items.map(renderItem) : ['None yet.']),
      );
  }
}

async function toggleLabel(message, labelId) {
  const {accessToken} = await sendRequest('POST', '/control/mailboxes', {
    emailAddress: mailboxSelect.value,
  });
  const field = message.labelNames.includes(labelId)
    ? 'removeLabelIds'
    : 'addLabelIds';
  await sendRequest(
    'POST',
    `/gmail/v1/users/me/messages/${message.id}/modify`,
    {[field]: [labelId]},
    {Authorization: `Bearer ${accessToken}`},
  );
  return 'Changed in Gmail.';
}

function renderLabelButton(message, labelId, removalText, additionText) {
  const text = message.labelNames.includes(labelId)
    ? removalText
    : additionText;
  return createElement('button', [text], {
    onclick: () => runAction(() => toggleLabel(message, labelId)),
  });
}

function renderMessage(message) {
  const labelChips = message.labelNames.map(name =>
    createElement('span', [name], {
      className: name.startsWith('Triage') ? 'chip triage' : 'chip',
    }),
  );
  return createElement('tr', [
    createElement('td', [
      createElement('strong', [message.subject]),
      createElement('small', [message.from]),
      createElement('small', [formatTime(message.receivedAt)]),
    ]),
    createElement('td', labelChips),
    createElement('td', [
      renderLabelButton(message, 'UNREAD', 'Mark read', 'Mark unread'),
      renderLabelButton(message, 'INBOX', 'Archive', 'To inbox'),
    ]),
  ]);
}

function renderPush(push) {
  return createElement('div', [
    createElement('strong', [push.title]),
    createElement('p', [push.body ?? '']),
    createElement('small', [formatTime(push.receivedAt)]),
  ]);
}

async function refreshPage() {
  const selectedAddress = mailboxSelect.value;
  renderList(
    '#mailbox',
    await sendRequest('GET', '/control/mailboxes'),
    ({emailAddress}) =>
      createElement('option', [emailAddress], {
        selected: emailAddress === selectedAddress,
      }),
  );
  const paths = [
    '/control/clock',
    '/control/pushes',
    getMailboxPath('messages'),
    getMailboxPath('usage'),
  ];
  const [clock, pushes, messages, usage] = await Promise.all(
    paths.map(path => sendRequest('GET', path)),
  );
  setText('#time', formatTime(clock.currentTime));
  setText(
    '#usage',
    `${usage.callCount} Gmail calls, ${usage.quotaUnits} quota units`,
  );
  renderList('#messages', messages, renderMessage);
  renderList(
    '#pushes',
    pushes
      .filter(push => push.title)
      .slice(-LISTED_PUSH_COUNT)
      .toReversed(),
    renderPush,
  );
}

function showError(error) {
  setText('#status', error.message);
}

/** `action` resolves with the status text. */
function runAction(action) {
  action()
    .then(statusText => setText('#status', statusText))
    .then(refreshPage)
    .catch(showError);
}

function handleSubmit(selector, action) {
  document.querySelector(selector).addEventListener('submit', event => {
    event.preventDefault();
    runAction(() =>
      action(Object.fromEntries(new FormData(event.target, event.submitter))),
    );
  });
}

handleSubmit('#clock-form', async ({advanceSeconds}) => {
  await sendRequest('POST', '/control/clock', {
    advanceSeconds: Number(advanceSeconds),
  });
  return 'Clock advanced.';
});

handleSubmit('#message-form', async ({categoryLabelId, ...fields}) => {
  await sendRequest('POST', getMailboxPath('messages'), {
    ...fields,
    labelIds: ['INBOX', 'UNREAD', categoryLabelId],
  });
  return 'Delivered.';
});

handleSubmit('#fault-form', async ({kind, count, shouldClear}) => {
  if (shouldClear) {
    await sendRequest('DELETE', getMailboxPath('faults'));
    return 'Faults cleared.';
  }
  await sendRequest('POST', getMailboxPath('faults'), {
    kind,
    count: Number(count),
  });
  return `Injected ${kind}.`;
});

refreshPage().catch(showError);
setInterval(() => refreshPage().catch(showError), REFRESH_INTERVAL_MS);
