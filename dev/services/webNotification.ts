import {MESSAGE_ACTIONS} from 'src/services/native/nativePushHandlers';
import type {PushAction} from 'src/services/push';

const DISPLAY_DURATION_MS = 6000;
const BANNER_STYLE =
  'position:fixed;z-index:1000;inset:8px 8px auto;display:flex;flex-wrap:wrap;padding:4px;border-radius:18px;background:#2b2d35;box-shadow:0 8px 24px #0005';
const BUTTON_STYLE =
  'padding:10px 12px;border:0;background:none;color:#fff;font:14px/1.35 system-ui;text-align:left;white-space:pre-line;cursor:pointer';

/** Browser tests set this to "on". Otherwise a banner would cover the controls that they press. */
const AUTOMATION_BANNERS_KEY = 'stillpost.push.banners';

type WebNotification = {
  id: string;
  title: string;
  body: string;
  hasActions: boolean;
  onAction: (action: PushAction) => void;
};

const createButton = (title: string, onClick: () => void) => {
  const button = document.createElement('button');
  button.style.cssText = BUTTON_STYLE;
  button.append(
    Object.assign(document.createElement('b'), {textContent: title}),
  );
  button.addEventListener('click', onClick);
  return button;
};

export const hideWebNotification = (id: string) =>
  document.getElementById(id)?.remove();

/** Draws a banner outside the app's root, as a phone's system would. */
export const showWebNotification = ({
  id,
  title,
  body,
  hasActions,
  onAction,
}: WebNotification) => {
  if (
    navigator.webdriver &&
    localStorage.getItem(AUTOMATION_BANNERS_KEY) !== 'on'
  )
    return;

  const content = createButton(title, () => onAction('open'));
  content.append(`\n${body}`);
  content.style.width = '100%';
  const actions = hasActions ? MESSAGE_ACTIONS : [];

  const banner = Object.assign(document.createElement('aside'), {
    id,
    ariaLabel: 'System notification',
  });
  banner.style.cssText = BANNER_STYLE;
  banner.append(
    content,
    ...actions.map(({identifier, buttonTitle}) =>
      createButton(buttonTitle, () => onAction(identifier)),
    ),
  );
  document.body.append(banner);
  setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
};
