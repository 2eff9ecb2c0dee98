/** While a browser sends this, the preview's server keeps it from the API. */
export const AIRPLANE_COOKIE = 'airplane=on';
