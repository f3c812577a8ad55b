// A browser initializes its locale data and IndexedDB on first use.
// This triggers both while the main thread is idle, waiting for the app's bundle.
new Intl.DateTimeFormat(undefined, { weekday: 'long', month: 'long', timeZone: 'UTC' }).format(0);
indexedDB.databases().catch(console.warn);
