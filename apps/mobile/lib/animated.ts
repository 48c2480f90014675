// Phones have the native animation driver; only the web twin has work to do.
export {};
