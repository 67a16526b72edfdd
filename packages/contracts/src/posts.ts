export {}; // STUB(feed)
