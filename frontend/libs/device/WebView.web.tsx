import { useEffect, useEffectEvent, useImperativeHandle, useRef, type Ref } from 'react';
import { fontFiles } from '@/styles/fonts.web';

interface Props {
  source: { html: string };
  accessibilityLabel?: string;
  onLoad?: () => void;
  onMessage?: (event: { nativeEvent: { data: unknown } }) => void;
  ref?: Ref<{ postMessage: (message: string) => void }>;
}

const bridge = () =>
  `<script>
    window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, ${JSON.stringify(location.origin)}) };
    addEventListener('message', (event) => {
      if (!event.data.font) return;
      event.stopImmediatePropagation();
      document.fonts.add(new FontFace('Pretendard', event.data.font, { weight: event.data.weight }));
    });
  </script>`;

/** A frame with no origin may not fetch our typeface, so it is handed the bytes. Offline it keeps the system's. */
const lendTypeface = (frame: Window | null) =>
  Promise.allSettled(
    Object.entries({ normal: fontFiles.PretendardRegular, bold: fontFiles.PretendardBold }).map(
      async ([weight, { uri }]) =>
        frame?.postMessage({ weight, font: await (await fetch(uri)).arrayBuffer() }, '*'),
    ),
  );

// The frame inherits the page's content security policy, which runs an inline script only with the page's nonce.
const permitted = (html: string) =>
  html.replaceAll(
    '<script>',
    `<script nonce="${document.querySelector<HTMLElement>('script[nonce]')?.nonce}">`,
  );

/**
 * What Metro gives the post editor for `react-native-webview` in a browser. The frame has no origin, so
 * nothing in it can reach the app's page or its tokens.
 */
export function WebView({ source, accessibilityLabel, onLoad, onMessage, ref }: Props) {
  const frame = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    postMessage: (message) => frame.current?.contentWindow?.postMessage(message, '*'),
  }));

  const receive = useEffectEvent(({ source: sender, data }: MessageEvent<unknown>) => {
    if (sender === frame.current?.contentWindow) onMessage?.({ nativeEvent: { data } });
  });
  useEffect(() => {
    const listener = (event: MessageEvent<unknown>) => receive(event);
    addEventListener('message', listener);
    return () => removeEventListener('message', listener);
  }, []);

  return (
    <iframe
      ref={frame}
      title={accessibilityLabel}
      sandbox="allow-scripts"
      srcDoc={permitted(source.html.replace('<head>', `<head>${bridge()}`))}
      onLoad={({ currentTarget }) => {
        void lendTypeface(currentTarget.contentWindow);
        onLoad?.();
      }}
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  );
}
