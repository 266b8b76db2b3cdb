import type { Role } from '@veteran-fitness/core/contract';

export type StaffRole = Exclude<Role, 'member'>;

/** The role only chooses the menu. The server checks it on every request. */
export interface Account {
  token: string;
  email: string;
  role: StaffRole;
}

const KEY = 'staff-account';

export function storedAccount(): Account | null {
  return JSON.parse(localStorage.getItem(KEY) ?? 'null');
}

export function storeAccount(account: Account | null): void {
  localStorage.setItem(KEY, JSON.stringify(account));
}
