export interface PurchaseTables {
  /** The ids that apps gave their purchases, so that one which is sent again is not sold again. */
  purchases: { user_id: string; id: string };
}
