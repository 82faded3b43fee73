import type { Role } from '@kwian/core/contract/common/route';

interface SignedIn<R extends Role> {
  readonly role: R;
  readonly userId: string;
  readonly sessionId: string;
}

export type Buyer = SignedIn<'buyer'>;
export type Admin = SignedIn<'admin'>;
export type Seller = SignedIn<'seller'> & { readonly cooperativeId: string };

/** Whoever a verified access token speaks for. */
export type Actor = Buyer | Admin | Seller;
