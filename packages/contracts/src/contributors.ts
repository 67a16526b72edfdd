export {}; // STUB(trade)
