import type {AuthSessionService} from 'src/services/authSession';

const REDIRECT_POLL_INTERVAL_MS = 20;

const createBrowserDialog = (url: string) => {
  const dialog = document.createElement('dialog');
  dialog.style.cssText =
    'display:flex;flex-direction:column;width:100%;height:100%;max-width:none;max-height:none;padding:0;border:0';

  const closeButton = document.createElement('button');
  closeButton.textContent = 'Close';
  closeButton.style.cssText =
    'height:44px;padding:0 16px;border:0;font:16px system-ui;text-align:left';
  closeButton.onclick = () => dialog.close();

  const frame = document.createElement('iframe');
  frame.title = 'Google sign-in';
  frame.src = url;
  frame.style.cssText = 'flex:1;border:0';

  dialog.append(closeButton, frame);
  return {dialog, frame};
};

/** Runs the server's redirect flow in a frame, as an in-app browser would. */
export const createWebAuthSession = (): AuthSessionService => {
  const redirectUri = `${location.origin}/`;

  const openSession = (startUrl: string) =>
    new Promise<string | null>(resolve => {
      const {dialog, frame} = createBrowserDialog(startUrl);
      const pollTimer = setInterval(() => {
        // contentDocument is null while the frame shows another origin.
        const frameUrl = frame.contentDocument?.URL;
        if (frameUrl?.startsWith(redirectUri)) {
          dialog.close(frameUrl);
        }
      }, REDIRECT_POLL_INTERVAL_MS);

      dialog.onclose = () => {
        clearInterval(pollTimer);
        dialog.remove();
        resolve(dialog.returnValue || null);
      };
      document.body.append(dialog);
      dialog.showModal();
    });

  return {redirectUri, openSession};
};
