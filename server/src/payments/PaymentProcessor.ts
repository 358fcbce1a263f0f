export interface PaymentProcessor {
  /** The processor's own page, where an organization's card is typed. */
  cardPage(orgId: string): Promise<{ url: string }>;
}
