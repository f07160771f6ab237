import type { ReactNode } from "react";
import { WebView } from "react-native-webview";
import { isSameOrigin } from "../lib/same-origin";
import type { SignInViewProps } from "./device";

// These come from a proxy with no server behind it. Our own refusals are pages that explain.
const GATEWAY_ERRORS = [502, 504];

export function SignInWebView({ url, title, onMessage, onFailure }: SignInViewProps): ReactNode {
  return (
    <WebView
      aria-label={title}
      source={{ uri: url }}
      style={{ backgroundColor: "transparent" }}
      // `originWhitelist` matches by prefix, so it can't be the check.
      onShouldStartLoadWithRequest={(request) => isSameOrigin(request.url, url)}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.url, nativeEvent.data)}
      allowsBackForwardNavigationGestures
      // The system may end the page while its reader fetches the code, and leave the view blank.
      onContentProcessDidTerminate={onFailure}
      onRenderProcessGone={onFailure}
      onError={onFailure}
      onHttpError={({ nativeEvent }) =>
        GATEWAY_ERRORS.includes(nativeEvent.statusCode) && onFailure()
      }
    />
  );
}
