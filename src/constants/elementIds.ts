/** The browser finds a RecyclingList and its rows by these, to correct their tab order. */
export const LIST_ID_PREFIX = 'recycling-list';
export const LIST_ROW_ID_PREFIX = 'recycled-row';
