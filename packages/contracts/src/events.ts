export {}; // STUB(chapters)
