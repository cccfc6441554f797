/** Vite's proxy forwards this prefix to the API. */
export const API_URL = '/api';

/** The sessionStorage key of the token. */
export const TOKEN_KEY = 'preview:token';

/** In CSS pixels. The preview maps it to a `fontScale` of 1. */
export const DEFAULT_BROWSER_FONT_SIZE = 16;
