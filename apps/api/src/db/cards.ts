import type { Card } from '@tiebeam/contracts';
import type { Queryable } from './pool';

export const CARD_COLUMNS = `
  template, accent_hex AS "accentHex", shown_fields AS "shownFields", phone, email, website, logo_key AS "logoKey"`;

export async function findCard(client: Queryable, userId: string): Promise<Card | undefined> {
  const { rows } = await client.query<Card>(`SELECT ${CARD_COLUMNS} FROM cards WHERE user_id = $1`, [userId]);
  return rows[0];
}

export async function upsertCard(client: Queryable, userId: string, card: Card): Promise<void> {
  await client.query(
    `INSERT INTO cards (user_id, template, accent_hex, shown_fields, phone, email, website, logo_key)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (user_id) DO UPDATE
     SET template = $2, accent_hex = $3, shown_fields = $4, phone = $5, email = $6, website = $7, logo_key = $8`,
    [userId, card.template, card.accentHex, card.shownFields, card.phone, card.email, card.website, card.logoKey],
  );
}
