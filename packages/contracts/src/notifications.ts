export {}; // STUB(notifications)
