declare namespace NodeJS {
  interface ProcessEnv {
    QUOTE_API_URL?: string;
    DATA_SOURCE_NOTES_URL?: string;
    FALLBACK_SYMBOL?: string;
    FALLBACK_NAME?: string;
    CHROMIUM_PATH?: string;
  }
}
