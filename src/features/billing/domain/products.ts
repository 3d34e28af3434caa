/** The same in App Store Connect and Play Console. Each unlocks every line. */
export const PRODUCT_IDS = {
  oneTime: 'app.hitoeki.all_lines',
  subscription: 'app.hitoeki.all_lines_subscription',
} as const;
