/** Screenshots other than confirmations, and the steps of scheduled checks. */
export const DETAIL_RETENTION_DAYS = 30;
/** Audit events, checks and their runs. Spending is summed from them, and can go back a year. */
export const LOG_RETENTION_MONTHS = 13;
