export interface Movement {
  amountCents: number;
  jobId: string;
  /** The same key again must give the first outcome, and move no more money. */
  key: string;
}

export type Outcome =
  { message: string; status: 'declined' } | { ref: string; status: 'succeeded' };

/** A rejection means that the outcome is unknown. A definite "no" is a `declined` outcome. */
export interface PaymentProcessor {
  /** Takes money from the payer's card, to be held by the platform. */
  charge(account: string, movement: Movement): Promise<Outcome>;
  /** The account's card or bank account in words, such as "Visa ending 4242". Null if it has none. */
  connectedMethod(account: string): Promise<null | string>;
  /** What became of the charge, transfer or refund with this key. Null if it never arrived. */
  lookUp(key: string): Promise<null | Outcome>;
  /** Resolves to the account's reference, which is the same for the same key. */
  openAccount(key: string, kind: 'payee' | 'payer'): Promise<string>;
  refund(chargeRef: string, movement: Movement): Promise<Outcome>;
  /** The address of the processor's own page, where card or bank details are typed. */
  setupPage(account: string): Promise<string>;
  transfer(account: string, movement: Movement): Promise<Outcome>;
}
