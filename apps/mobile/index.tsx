import { registerRootComponent } from "expo";
import { phoneDevice } from "./device/phone-device";
import { storeBilling } from "./device/store-billing";
import { releaseApiUrl } from "./lib/release-api-url";
import { Root } from "./root";

const device = {
  ...phoneDevice,
  billing: storeBilling,
  apiUrl: releaseApiUrl(process.env.EXPO_PUBLIC_API_URL),
};

registerRootComponent(() => <Root device={device} />);
