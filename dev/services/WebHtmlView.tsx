import type {HtmlViewProps} from 'src/services/htmlView';

type InjectedScript = (scriptWindow: object) => void;

const WebHtmlView = ({html, script, height, onMessage}: HtmlViewProps) => {
  // The frame's policy forbids scripts, so the script runs in this page, on the frame's document.
  const injectScript = ({contentDocument}: HTMLIFrameElement) => {
    // eslint-disable-next-line @typescript-eslint/no-implied-eval -- `script` is the app's own source.
    const runScript = new Function('window', script) as InjectedScript;
    runScript({
      document: contentDocument,
      ResizeObserver,
      ReactNativeWebView: {postMessage: onMessage},
    });
  };

  return (
    <iframe
      key={html}
      title="Email body"
      srcDoc={html}
      onLoad={event => injectScript(event.currentTarget)}
      style={{width: '100%', height, border: 0}}
    />
  );
};

export default WebHtmlView;
