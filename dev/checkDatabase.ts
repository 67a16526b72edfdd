import { createTemporaryDatabase } from './api/database';

// Runs before the tests, so an unreachable database gives one line instead of a failure in every test file.
try {
  const database = await createTemporaryDatabase();
  await database.drop();
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
