import type { SignInViewProps } from "@isego/mobile/device/device";
import { useEffect, useRef, type ReactNode } from "react";

/** An iframe in place of the WebView. The dev server lets the pages be framed, and post to it. */
export function SignInFrame({ url, title, onMessage }: SignInViewProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  useEffect(() => {
    function hear({ source, origin, data }: MessageEvent<unknown>): void {
      if (source === frame.current?.contentWindow && typeof data === "string")
        onMessage(origin, data);
    }
    window.addEventListener("message", hear);
    return () => window.removeEventListener("message", hear);
  }, [onMessage]);

  return <iframe ref={frame} src={url} title={title} style={{ flex: 1, border: 0 }} />;
}
