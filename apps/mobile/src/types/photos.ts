/** A photo in a form: either already attached on the server, or a file on this phone. */
export type DraftPhoto = { key: string } | { storedName: string };
