export type HtmlViewProps = {
  /** A complete document. The view never navigates away from it. */
  html: string;
  /** Runs after the document loads, exempt from its Content-Security-Policy. */
  script: string;
  height: number;
  /** Receives what `script` passes to `window.ReactNativeWebView.postMessage`. */
  onMessage: (data: string) => void;
};
