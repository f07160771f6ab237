/** Who answers for this server, as the privacy, terms and contact pages name them. */
interface Operator {
  name: string;
  email: string;
  postalAddress?: string;
}

/** Where the server stands, as the operator has set it up. */
export interface Site {
  publicUrl: string;
  /** How many proxies stand in front. `X-Forwarded-For` is believed that far and no further. */
  trustedProxies: number;
  operator: Operator;
}
