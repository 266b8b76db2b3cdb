export interface Entitlements {
  isActive(): boolean;
}

/** Nothing is sold, so every member has everything. */
export const entitlements: Entitlements = { isActive: () => true };
